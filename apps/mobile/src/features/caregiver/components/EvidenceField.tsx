import type { Attachment } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Field,
  IconButton,
  IconTile,
  ItemRow,
  Picture,
  Row,
  RowGroup,
  Tappable,
} from '@/components';
import { PhotoViewer, pickDocument, pickPhotos, pickSelfie, UploadStatus } from '@/features/media';
import { corners, TOUCH_TARGET } from '@/theme';
import type { Evidence } from '../hooks/useEvidence';

const SOURCES = [
  { label: 'File', spokenLabel: 'Choose a file', icon: 'document-outline', pick: pickDocument },
  {
    label: 'Photo',
    spokenLabel: 'Choose a photo',
    icon: 'images-outline',
    pick: () => pickPhotos('library'),
  },
  {
    label: 'Camera',
    spokenLabel: 'Use the camera',
    icon: 'camera-outline',
    pick: () => pickPhotos('camera'),
  },
] as const;

const SELFIE_SOURCES = [
  { label: 'Take a selfie', icon: 'camera-outline', pick: pickSelfie },
] as const;

function Preview({ kind, url, label }: Attachment & { label: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (kind !== 'photo') return <IconTile icon="document-text-outline" size={TOUCH_TARGET} />;
  return (
    <>
      <Tappable aria-label={label} onPress={() => setOpen(true)}>
        <Picture url={url} isPrivate style={styles.thumbnail} />
      </Tappable>
      {isOpen && <PhotoViewer photos={[{ url }]} isPrivate onClose={() => setOpen(false)} />}
    </>
  );
}

interface Props extends Evidence {
  label: string;
  hint: string;
}

export function EvidenceField({ file, uploads, ...field }: Props): ReactElement {
  const isSelfie = field.name === 'selfieId';
  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <>
          <UploadStatus transfers={uploads.transfers} />
          {value && file ? (
            <RowGroup>
              <ItemRow
                leading={
                  <Preview {...file} label={isSelfie ? 'View the selfie' : 'View the photo'} />
                }
                title={file.kind === 'photo' ? 'Photo attached' : 'PDF attached'}
                subtitle={file.name}
                trailing={
                  <IconButton
                    icon="close"
                    colour="secondary"
                    label={isSelfie ? 'Remove the selfie' : 'Remove the file'}
                    onPress={() => onChange(null)}
                  />
                }
              />
            </RowGroup>
          ) : (
            !uploads.isBusy && (
              <Row wrap>
                {(isSelfie ? SELFIE_SOURCES : SOURCES).map(({ pick, ...words }) => (
                  <Button
                    key={words.label}
                    {...words}
                    variant="secondary"
                    compact
                    grow
                    onPress={async () => uploads.start(await pick())}
                  />
                ))}
              </Row>
            )
          )}
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: corners.control },
});

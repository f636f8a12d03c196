import { SIZE_LIMIT_MB, type Attachment } from '@tendnest/shared';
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
import {
  PhotoViewer,
  pickDocument,
  pickPhotos,
  UploadStatus,
  type Uploads,
} from '@/features/media';
import { corners, TOUCH_TARGET } from '@/theme';
import type { ClaimForm } from './ClaimFields';

export type Evidence = Attachment & { name?: string };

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

function Preview({ kind, url }: Evidence): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (kind !== 'photo') return <IconTile icon="document-text-outline" size={TOUCH_TARGET} />;
  return (
    <>
      <Tappable aria-label="View the photo" onPress={() => setOpen(true)}>
        <Picture url={url} isPrivate style={styles.thumbnail} />
      </Tappable>
      {isOpen && <PhotoViewer photos={[{ url }]} isPrivate onClose={() => setOpen(false)} />}
    </>
  );
}

interface Props {
  form: ClaimForm;
  label: string;
  /** The file that the form's `evidenceId` names. */
  evidence: Evidence | null | undefined;
  uploads: Uploads;
}

export function EvidenceField({ form, label, evidence, uploads }: Props): ReactElement {
  return (
    <Field
      form={form}
      name="evidenceId"
      label={label}
      hint={`A PDF or photo of up to ${SIZE_LIMIT_MB.document} MB that shows your name. Only our team sees it.`}
    >
      {({ value, onChange }) => (
        <>
          <UploadStatus transfers={uploads.transfers} />
          {value && evidence ? (
            <RowGroup>
              <ItemRow
                leading={<Preview {...evidence} />}
                title={evidence.kind === 'photo' ? 'Photo attached' : 'PDF attached'}
                subtitle={evidence.name}
                trailing={
                  <IconButton
                    icon="close"
                    colour="secondary"
                    label="Remove the file"
                    onPress={() => onChange(null)}
                  />
                }
              />
            </RowGroup>
          ) : (
            !uploads.isBusy && (
              <Row wrap>
                {SOURCES.map(({ pick, ...words }) => (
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

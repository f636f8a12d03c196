import { EXTRA_NOTE_LENGTH, extraRoutes } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Labelled,
  MoneyField,
  Picture,
  Row,
  Sheet,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '@/components';
import { pickPhotos, UploadStatus, useUploads } from '@/features/media';
import { useMoney } from '@/services';
import { useAskForExtra } from '@/services/api/endpoints/extras';
import { corners } from '@/theme';
import type { ExtrasProps } from '../types';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', label: 'Take a photo' },
  { source: 'library', icon: 'image-outline', label: 'Choose one' },
] as const;

export function ExpenseSheet({
  sessionId,
  extras,
  onClose,
}: ExtrasProps & { onClose: () => void }): ReactElement {
  const { money } = useMoney();
  const asking = useAskForExtra();
  const [photo, setPhoto] = useState<{ id: string; uri: string }>();
  const uploads = useUploads('expense_photo', ({ id }, { uri }) => setPhoto({ id, uri }));
  const form = useSchemaForm(extraRoutes.ask.body, {
    defaultValues: { kind: 'expense', amount: '', note: '' },
    onSubmit: (body) =>
      asking
        .mutateAsync({ params: { id: sessionId }, body: { ...body, photoId: photo?.id } })
        .then(onClose),
  });
  return (
    <Sheet
      visible
      title="Expense"
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Ask to be repaid" disabled={uploads.isBusy} />}
    >
      <MoneyField
        form={form}
        name="amount"
        label="What you spent"
        hint={`Up to ${money(extras.allowance)}. There's no fee on expenses.`}
      />
      <TextField form={form} name="note" label="What it was for" limit={EXTRA_NOTE_LENGTH} />
      <Labelled label="Photo of the receipt (optional)">
        <Row wrap>
          {photo ? (
            <>
              <Picture url={photo.uri} label="Your receipt" style={styles.photo} />
              <Button
                variant="quiet"
                compact
                label="Remove photo"
                onPress={() => setPhoto(undefined)}
              />
            </>
          ) : (
            SOURCES.map(({ source, ...button }) => (
              <Button
                key={source}
                {...button}
                variant="secondary"
                compact
                grow
                disabled={uploads.isBusy}
                onPress={() => pickPhotos(source).then(uploads.start)}
              />
            ))
          )}
        </Row>
      </Labelled>
      <UploadStatus transfers={uploads.transfers} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 72, borderRadius: corners.control },
});

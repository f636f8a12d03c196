import {
  mediaPath,
  VISIT_NOTE_LENGTH,
  VISIT_PHOTOS,
  visitChipNames,
  visitReportInput,
  visitTopics,
  visitTopicsFor,
  type CareType,
  type VisitChip,
  type VisitTopic,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Chips,
  Column,
  Fact,
  Field,
  Labelled,
  Row,
  Screen,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSchemaForm,
} from '@/components';
import { pickPhotos, UploadStatus, useUploads } from '@/features/media';
import { useStack } from '@/navigation';
import { useSendVisitReport } from '@/services/api/endpoints/visitReports';
import { VisitPhotos } from './VisitPhotos';

interface TopicProps {
  topic: VisitTopic;
  /** The chips of every topic. */
  chosen: VisitChip[];
  onChange: (chosen: VisitChip[]) => void;
}

/** A tap replaces the topic's answer, and a second tap takes it back. */
function TopicChips({ topic, chosen, onChange }: TopicProps): ReactElement {
  const { name, chips }: { name: string; chips: VisitChip[] } = visitTopics[topic];
  const elsewhere = chosen.filter((chip) => !chips.includes(chip));
  return (
    <Labelled label={name}>
      <Chips<VisitChip>
        multiple
        label={name}
        options={chips.map((value) => ({ value, label: visitChipNames[value] }))}
        value={chosen.filter((chip) => chips.includes(chip))}
        onChange={(ticked) => onChange([...elsewhere, ...ticked.slice(-1)])}
      />
    </Labelled>
  );
}

export function VisitReportForm({
  sessionId,
  careType,
}: {
  sessionId: string;
  careType: CareType;
}): ReactElement {
  const stack = useStack();
  const sending = useSendVisitReport();
  const form = useSchemaForm(visitReportInput, {
    defaultValues: { chips: [], note: '', photoIds: [] },
    async onSubmit(body) {
      await sending.mutateAsync({ params: { id: sessionId }, body });
      toast.success('Report sent to the family');
      stack.goBack();
    },
  });
  const uploads = useUploads('visit_photo', ({ id }) =>
    form.setValue('photoIds', [...(form.getValues('photoIds') ?? []), id], { shouldDirty: true })
  );

  return (
    <Screen
      title="Visit report"
      footer={<SubmitButton form={form} label="Send to the family" disabled={uploads.isBusy} />}
    >
      <Text colour="secondary">Tap what applies and skip the rest.</Text>
      <Field form={form} name="chips">
        {({ value = [], onChange }) => (
          <Column>
            {visitTopicsFor[careType].map((topic) => (
              <TopicChips key={topic} topic={topic} chosen={value} onChange={onChange} />
            ))}
          </Column>
        )}
      </Field>
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="What you did together, and anything they should know"
        multiline
        limit={VISIT_NOTE_LENGTH}
      />
      <Field form={form} name="photoIds" label={`Photos (up to ${VISIT_PHOTOS})`}>
        {({ value: ids = [], onChange }) => {
          const room = VISIT_PHOTOS - ids.length - uploads.transfers.length;
          return (
            <Column gap={8}>
              <VisitPhotos
                photos={ids.map((id) => ({
                  id,
                  url: mediaPath(id),
                  cardUrl: mediaPath(id, 'card'),
                }))}
                onRemove={(unwanted) => onChange(ids.filter((id) => id !== unwanted))}
              />
              <UploadStatus transfers={uploads.transfers} />
              {room > 0 && (
                <Row wrap>
                  <Button
                    variant="secondary"
                    compact
                    grow
                    icon="images-outline"
                    label="Choose photos"
                    onPress={() => pickPhotos('library', room).then(uploads.start)}
                  />
                  <Button
                    variant="secondary"
                    compact
                    grow
                    icon="camera-outline"
                    label="Take one"
                    onPress={() => pickPhotos('camera').then(uploads.start)}
                  />
                </Row>
              )}
            </Column>
          );
        }}
      </Field>
      <Fact icon="lock-closed-outline">
        Only the family sees it, and our team if a problem is reported. It can't be changed once
        sent.
      </Fact>
    </Screen>
  );
}

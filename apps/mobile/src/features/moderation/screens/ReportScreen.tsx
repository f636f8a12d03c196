import {
  REPORT_DETAILS_LIMIT,
  reportReasonField,
  reportReasonNames,
  reportRoutes,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Chips,
  Empty,
  Field,
  Notice,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useSchemaForm,
} from '@/components';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { useFileReport } from '@/services/api/endpoints/reports';

const REASONS = reportReasonField.options.map((value) => ({
  value,
  label: reportReasonNames[value],
}));

export function ReportScreen({ route, navigation }: PropsOf<'Report'>): ReactElement {
  const { kind, subjectId, personId } = route.params;
  const feltUnsafe = useMe().role === 'caregiver' && kind === 'session';
  const filing = useFileReport();
  const form = useSchemaForm(reportRoutes.file.body, {
    defaultValues: { kind, subjectId, reason: feltUnsafe ? 'unsafe' : undefined, details: '' },
    onSubmit: (body) => filing.mutateAsync({ body }),
  });
  const title = feltUnsafe
    ? 'I felt unsafe'
    : `Report this ${kind === 'profile' ? 'person' : kind}`;

  if (filing.isSuccess) {
    const footer = (
      <>
        {personId && (
          <Button
            variant="secondary"
            label="Block this person too"
            onPress={() => navigation.replace('BlockPerson', { personId })}
          />
        )}
        <Button label="Done" onPress={navigation.goBack} />
      </>
    );
    return (
      <Screen title={title} footer={footer}>
        <Empty
          icon="shield-checkmark-outline"
          tone="success"
          title="Report sent"
          message="Our team will look at it, and you'll get a notification once they have decided."
        />
      </Screen>
    );
  }

  return (
    <Screen title={title} footer={<SubmitButton form={form} label="Send report" />}>
      <Text colour="secondary">
        Only our team sees your report. We never say who sent it.
        {feltUnsafe && ' It goes to the front of our queue.'}
        {kind === 'review' && " We don't remove a review only because its rating is low."}
      </Text>
      <Field form={form} name="reason" label={feltUnsafe ? undefined : "What's wrong?"}>
        {({ value, onChange }) => (
          <>
            {!feltUnsafe && (
              <Chips label="What's wrong?" options={REASONS} value={value} onChange={onChange} />
            )}
            {value === 'unsafe' && (
              <Notice tone="urgent" icon="call">
                If someone is in danger now, call the emergency services first.
              </Notice>
            )}
          </>
        )}
      </Field>
      <TextField
        form={form}
        name="details"
        label="What happened?"
        multiline
        limit={REPORT_DETAILS_LIMIT}
      />
    </Screen>
  );
}

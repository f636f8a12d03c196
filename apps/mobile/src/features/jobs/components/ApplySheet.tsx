import { APPLICATION_NOTE_LENGTH, applicationInput, type JobOffer } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { MoneyField, Sheet, SubmitButton, TextField, toast, useSchemaForm } from '@/components';
import { useMoney } from '@/services';
import { useApply } from '@/services/api/endpoints/jobs';
import { CalendarWarnings } from './CalendarWarnings';

export function ApplySheet({
  offer,
  onClose,
}: {
  offer: JobOffer;
  onClose: () => void;
}): ReactElement {
  const apply = useApply();
  const { rate } = useMoney();
  const isInvited = offer.application?.invited || offer.application?.askedAgain;
  const form = useSchemaForm(applicationInput, {
    defaultValues: {
      note: offer.application?.note ?? '',
      rate: offer.rate,
      termsVersion: offer.termsVersion,
    },
    askBeforeLeaving: false,
    onSubmit: async (body) => {
      await apply.mutateAsync({ params: { id: offer.id }, body });
      onClose();
      toast.success(isInvited ? 'Your answer is sent.' : 'Your application is sent.');
    },
  });
  return (
    <Sheet
      visible
      title={isInvited ? 'Accept the invitation' : 'Apply for this job'}
      form={form}
      onClose={onClose}
      footer={
        <SubmitButton form={form} label={isInvited ? 'Send my answer' : 'Send application'} />
      }
    >
      <CalendarWarnings offer={offer} />
      <MoneyField
        form={form}
        name="rate"
        label="Your rate"
        suffix="an hour"
        hint={`The family offers ${rate(offer.rate)}. You are booked at the rate that you name.`}
      />
      <TextField
        form={form}
        name="note"
        label="Note to the family"
        placeholder="Why you suit this job, and anything they should know"
        hint="Optional. The job is yours once the family confirms and pays."
        multiline
        limit={APPLICATION_NOTE_LENGTH}
      />
    </Sheet>
  );
}

import { APPLICATION_NOTE_LENGTH, applicationNoteInput, type JobOffer } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Sheet, SubmitButton, TextField, toast, useSchemaForm } from '@/components';
import { useApply } from '@/services/api/endpoints/jobs';

export function ApplySheet({
  offer,
  onClose,
}: {
  offer: JobOffer;
  onClose: () => void;
}): ReactElement {
  const apply = useApply();
  const isInvited = offer.application?.invited;
  const form = useSchemaForm(applicationNoteInput, {
    defaultValues: { note: offer.application?.note ?? '' },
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
      <TextField
        form={form}
        name="note"
        label="Note to the family"
        placeholder="Why you suit this job, and anything they should know"
        hint="Optional. The job is yours once the family confirms and pays."
        multiline
        autoFocus
        limit={APPLICATION_NOTE_LENGTH}
      />
    </Sheet>
  );
}

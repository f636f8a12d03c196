import { SUPPORT_TEXT_LIMIT, supportRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Sheet, SubmitButton, TextField, toast, useSchemaForm } from '@/components';
import { useWriteToSupport } from '@/services/api/endpoints/support';

interface Props {
  replyTo?: string;
  onClose: () => void;
}

export function SupportSheet({ replyTo, onClose }: Props): ReactElement {
  const writing = useWriteToSupport();
  const form = useSchemaForm(supportRoutes.write.body, {
    defaultValues: { text: '', replyTo },
    onSubmit: async (body) => {
      await writing.mutateAsync({ body });
      onClose();
      toast.success("Sent. You'll get a notification when we answer.");
    },
  });
  return (
    <Sheet
      visible
      title={replyTo ? 'Reply to Tendnest' : 'New message'}
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Send" />}
    >
      <TextField
        form={form}
        name="text"
        label={replyTo ? 'Your reply' : 'How can we help?'}
        hint="Never send a password or a card number."
        multiline
        autoFocus
        limit={SUPPORT_TEXT_LIMIT}
      />
    </Sheet>
  );
}

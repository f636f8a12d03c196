import { contactDetailRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Sheet, SubmitButton, Text, toast, useSchemaForm } from '@/components';
import { useRemovePhone } from '@/services/api/endpoints/accounts';
import { CurrentPassword } from './CurrentPassword';

interface Props {
  phone: string;
  /** From the screen beneath, so that nobody types it twice. */
  typedPassword?: string;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemovePhoneSheet({
  phone,
  typedPassword,
  onRemoved,
  onClose,
}: Props): ReactElement {
  const removal = useRemovePhone();
  const form = useSchemaForm(contactDetailRoutes.removePhone.body, {
    defaultValues: { currentPassword: typedPassword },
    askBeforeLeaving: false,
    onSubmit: async (body) => {
      await removal.mutateAsync({ body });
      toast.success('Your number is removed.');
      onRemoved();
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title="Remove your number?"
      onClose={onClose}
      footer={<SubmitButton form={form} variant="danger" label="Remove it" />}
    >
      <Text colour="secondary">
        {`You won't be able to sign in with ${phone.replaceAll(' ', '\u00a0')}, or get urgent updates by text.`}
      </Text>
      <CurrentPassword form={form} name="currentPassword" />
    </Sheet>
  );
}

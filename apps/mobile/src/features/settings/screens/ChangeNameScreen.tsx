import { meRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice, Screen, SubmitButton, toast, useSchemaForm } from '@/components';
import { NameField } from '@/features/auth';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { useChangeAccount } from '@/services/api/endpoints/accounts';

export function ChangeNameScreen({ navigation }: PropsOf<'ChangeName'>): ReactElement {
  const { displayName, role } = useMe();
  const change = useChangeAccount();
  const form = useSchemaForm(meRoutes.change.body, {
    defaultValues: { displayName },
    onSubmit: async (body) => {
      await change.mutateAsync({ body });
      toast.success('Your name is saved.');
      navigation.goBack();
    },
  });
  return (
    <Screen title="Your name" footer={<SubmitButton form={form} label="Save name" />}>
      <NameField form={form} name="displayName" label="Full name" autoFocus />
      {role === 'caregiver' && (
        <Notice tone="warning" title="A new name is checked again">
          Your experience and certifications were checked against this name. If you change it, they
          show “Pending verification” until we have looked at them again.
        </Notice>
      )}
    </Screen>
  );
}

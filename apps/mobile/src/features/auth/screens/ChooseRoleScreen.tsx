import { meRoutes, PLATFORM_FEE_PERCENT } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Field, RadioCards, Screen, SubmitButton, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { useChooseRole } from '@/services/api/endpoints/accounts';
import { EmailReminder } from '../components/EmailReminder';
import { Greeting } from '../components/Greeting';
import { NewcomerMenu } from '../components/NewcomerMenu';

const QUESTION = 'What brings you here?';

const SIDES = [
  {
    value: 'client',
    icon: 'home-outline',
    label: 'Client',
    description: 'I need care for a child, a pet or an older person.',
    points: [
      'Compare profiles, videos and reviews',
      'Post a job, or ask for quick care',
      'Pay by card in the app',
    ],
  },
  {
    value: 'caregiver',
    icon: 'heart-outline',
    label: 'Caregiver',
    description: 'I give care, and I am looking for work.',
    points: [
      'Set your own rate, hours and area',
      'Have your experience verified',
      `Keep ${100 - PLATFORM_FEE_PERCENT}% of what families pay`,
    ],
  },
] as const;

export function ChooseRoleScreen({ navigation }: PropsOf<'ChooseRole'>): ReactElement {
  const choose = useChooseRole();
  const form = useSchemaForm(meRoutes.chooseRole.body, {
    defaultValues: {},
    askBeforeLeaving: false,
    onSubmit: (body) => choose.mutateAsync({ body }),
  });
  return (
    <Screen
      actions={<NewcomerMenu onDelete={() => navigation.navigate('CloseAccount')} />}
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <EmailReminder />
      <Greeting title={QUESTION}>You can't change this later.</Greeting>
      <Field form={form} name="role">
        {({ value, onChange }) => (
          <RadioCards label={QUESTION} options={SIDES} value={value} onChange={onChange} />
        )}
      </Field>
    </Screen>
  );
}

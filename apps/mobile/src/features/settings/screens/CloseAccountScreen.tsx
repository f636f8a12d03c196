import { closureRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Card,
  Empty,
  Fact,
  Loaded,
  RowGroup,
  Screen,
  SubmitButton,
  SwitchField,
  Text,
  confirm,
  toast,
  useSchemaForm,
} from '@/components';
import { openTab } from '@/navigation';
import { forgetSignIn, useMe, useMoney } from '@/services';
import { useCloseAccount, useClosurePreview } from '@/services/api/endpoints/accounts';
import { CancelledSessions } from '../components/CancelledSessions';
import { CurrentPassword } from '../components/CurrentPassword';
import { OpenMoney } from '../components/OpenMoney';

const ERASED = {
  newcomer: 'name and contact details',
  client: 'name, contact details, address, family details and photos',
  caregiver: 'name, contact details, profile, photos, video and documents',
};

const LAST_QUESTION = {
  title: 'Delete your account for good?',
  message: "This can't be undone.",
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  destructive: true,
};

export function CloseAccountScreen(): ReactElement {
  const { role } = useMe();
  const { money } = useMoney();
  const preview = useClosurePreview();
  const close = useCloseAccount();
  const { cost = '0', inProgress } = preview.data ?? {};
  const form = useSchemaForm(closureRoutes.deleteAccount.body, {
    defaultValues: { currentPassword: '', dropReviewWords: false },
    askBeforeLeaving: false,
    onSubmit: async (choices) => {
      if (!(await confirm(LAST_QUESTION))) return;
      await close.mutateAsync(
        { body: { ...choices, agreedCost: cost } },
        { onError: () => preview.refetch() }
      );
      await forgetSignIn();
      toast.success('Your account has been deleted.');
    },
  });

  if (inProgress) {
    return (
      <Screen title="Delete account">
        <Empty
          icon="time-outline"
          tone="warning"
          title="A session is under way"
          message="You can delete your account once it has ended."
          action={{ label: 'See my schedule', onPress: () => openTab('Schedule') }}
        />
      </Screen>
    );
  }
  const label = Number(cost) > 0 ? `Pay ${money(cost)} and delete` : 'Delete my account';
  return (
    <Screen
      title="Delete account"
      footer={preview.data && <SubmitButton form={form} variant="danger" label={label} />}
    >
      <Loaded query={preview}>
        {(facts) => (
          <>
            <OpenMoney preview={facts} />
            <CancelledSessions quote={facts} />
            <Card>
              <Text variant="strong">What happens to your data</Text>
              <Fact icon="trash-outline">Your {ERASED[role]} are erased at once.</Fact>
              {role === 'client' && (
                <Fact icon="star-outline">
                  Your reviews stay, signed “Former member”. If one or its reply names your family,
                  only its stars and tags stay.
                </Fact>
              )}
              <Fact icon="card-outline">
                Payment details and anything reported go once open payments, disputes and reports
                have closed.
              </Fact>
              <Fact icon="receipt-outline">
                Our books keep the amounts paid, without your name.
              </Fact>
            </Card>
            {role === 'client' && (
              <RowGroup>
                <SwitchField
                  form={form}
                  name="dropReviewWords"
                  label="Drop the words of all my reviews"
                  hint="Replies go too. Choose this if a nickname or a story could give you away."
                />
              </RowGroup>
            )}
            <CurrentPassword form={form} name="currentPassword" />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

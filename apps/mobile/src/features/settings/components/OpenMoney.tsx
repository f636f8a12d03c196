import type { closureRoutes, RouteReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { useStack } from '@/navigation';
import { useMoney } from '@/services';

/** What is still owed, either way, to someone who is about to leave. */
export function OpenMoney({
  preview,
}: {
  preview: RouteReply<typeof closureRoutes.preview>;
}): ReactElement | null {
  const { owedToMember, owedByMember, needsPayoutAccount } = preview;
  const { money } = useMoney();
  const stack = useStack();
  if (needsPayoutAccount) {
    return (
      <Notice
        tone="warning"
        title={`You are owed ${money(owedToMember)}`}
        action={{ label: 'Set up payouts', onPress: () => stack.navigate('Earnings') }}
      >
        We can only pay you if you set up payouts before you delete your account.
      </Notice>
    );
  }
  if (Number(owedToMember) > 0) {
    return (
      <Notice title={`You are owed ${money(owedToMember)}`}>
        It is still paid to your bank account when it falls due.
      </Notice>
    );
  }
  if (Number(owedByMember) > 0) {
    return (
      <Notice tone="warning" title={`You owe ${money(owedByMember)}`}>
        Deleting your account doesn't clear this.
      </Notice>
    );
  }
  return null;
}

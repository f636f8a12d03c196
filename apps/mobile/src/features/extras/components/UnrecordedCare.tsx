import { firstNameOf } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, confirm, Text, toast } from '@/components';
import { useMe, useMoney } from '@/services';
import { useAskForExtra } from '@/services/api/endpoints/extras';
import type { ExtrasProps } from '../types';

/** For a session that went ahead with no check-in. */
export function UnrecordedCare({ sessionId, extras, isCharged }: ExtrasProps): ReactElement {
  const isClient = useMe().role === 'client';
  const price = useMoney().money(extras.price);
  const asking = useAskForExtra();
  const name = firstNameOf({ displayName: extras.personName });
  const inAll = `You pay ${price} in all, counting what your card was already charged.`;

  async function send(): Promise<void> {
    const question = {
      title: `Did ${name} work this session?`,
      message: isCharged ? inAll : `${price} is charged to ${extras.cardLabel ?? 'your card'} now.`,
      confirmLabel: isCharged ? 'Yes, it took place' : `Yes, pay ${price}`,
    };
    if (isClient && !(await confirm(question))) return;
    const body = { kind: 'care', expectedCost: extras.price } as const;
    await asking.mutateAsync({ params: { id: sessionId }, body }).catch(toast.error);
  }

  if (extras.items.some(({ status }) => status === 'pending')) {
    return (
      <Text variant="small">
        {isClient
          ? `${name} says that it went ahead with no check-in. ${isCharged ? inAll : 'You pay only if you confirm it.'}`
          : `Once ${name} confirms it, you're paid and it leaves no mark.`}
      </Text>
    );
  }
  return (
    <>
      <Text variant="small">
        {isClient
          ? `If ${name} came and couldn't check in, you can confirm it and pay as booked.`
          : `If you were there and couldn't check in, ${name} can confirm it. You're then paid, and it leaves no mark.`}
      </Text>
      <Button
        variant="secondary"
        compact
        label={isClient ? 'It took place' : `Ask ${name} to confirm`}
        busy={asking.isPending}
        onPress={send}
      />
    </>
  );
}

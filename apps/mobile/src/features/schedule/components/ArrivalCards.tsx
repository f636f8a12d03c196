import { firstNameOf, timeText, type SessionDetail } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Card, confirm, Text, toast } from '@/components';
import { useMe, useMoney } from '@/services';
import { useConfirmArrival } from '@/services/api/endpoints/sessions';
import { ArrivalSheet } from './ArrivalSheet';

/** Lets the family start a session that has no check-in. */
export function AwaitedArrival({ session }: { session: SessionDetail }): ReactElement {
  const { id, person, amount, priceSince } = session;
  const arrival = useConfirmArrival();
  const [isAsking, setAsking] = useState(false);
  const name = firstNameOf(person);
  const prices = priceSince?.now && { start: priceSince.start, now: priceSince.now };
  const vouch = async (): Promise<void> => {
    const isThere = await confirm({
      title: `Is ${name} with you?`,
      message: "This starts the session now, and it can't be cancelled afterwards.",
      confirmLabel: 'Yes, start the session',
    });
    const body = { expectedCost: amount };
    if (isThere) await arrival.mutateAsync({ params: { id }, body }).catch(toast.error);
  };
  return (
    <Card>
      <Text variant="strong">Not checked in yet</Text>
      <Text variant="small">If {name} is with you, you can check them in.</Text>
      <Button
        variant="secondary"
        compact
        label="Confirm arrival"
        busy={arrival.isPending}
        onPress={prices ? () => setAsking(true) : vouch}
      />
      {isAsking && prices && (
        <ArrivalSheet session={session} prices={prices} onClose={() => setAsking(false)} />
      )}
    </Card>
  );
}

/** Lets the family put a late check-in right, and tells the caregiver that they can. */
export function LateArrival({ session }: { session: SessionDetail }): ReactElement | null {
  const { id, person, amount, start, timeZone, priceSince } = session;
  const { role } = useMe();
  const { money } = useMoney();
  const arrival = useConfirmArrival();
  if (!priceSince) return null;
  if (role === 'caregiver') {
    return (
      <Text variant="small">
        If you were here from the start, ask the family to confirm that before you check out.
      </Text>
    );
  }
  const name = firstNameOf(person);
  const expectedCost = priceSince.start;
  const vouch = async (): Promise<void> => {
    const wasThere = await confirm({
      title: `Has ${name} been here since ${timeText(start, timeZone)}?`,
      message: `${name} will count as on time, and you ${expectedCost === amount ? `still pay ${money(amount)}` : `pay ${money(expectedCost)} instead of ${money(amount)}`}.`,
      confirmLabel: `Yes, pay ${money(expectedCost)}`,
    });
    const body = { since: 'start', expectedCost } as const;
    if (wasThere) await arrival.mutateAsync({ params: { id }, body }).catch(toast.error);
  };
  return (
    <Card>
      <Text variant="strong">Was {name} on time?</Text>
      <Text variant="small">If only the check-in was late, you can say so until check-out.</Text>
      <Button
        variant="secondary"
        compact
        label="Here since the start"
        busy={arrival.isPending}
        onPress={vouch}
      />
    </Card>
  );
}

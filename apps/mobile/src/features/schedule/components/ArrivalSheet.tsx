import { firstNameOf, timeText, type Arrival, type SessionDetail } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, RadioCards, Sheet, Text, toast } from '@/components';
import { useMoney } from '@/services';
import { useConfirmArrival } from '@/services/api/endpoints/sessions';

interface Props {
  session: SessionDetail;
  prices: Record<Arrival['since'], string>;
  onClose: () => void;
}

/** Asks the family whether the caregiver is late, or only forgot to check in. */
export function ArrivalSheet({ session, prices, onClose }: Props): ReactElement {
  const { id, person, start, timeZone } = session;
  const { money } = useMoney();
  const arrival = useConfirmArrival();
  const [since, setSince] = useState<Arrival['since']>();
  const name = firstNameOf(person);
  const send = (chosen: Arrival['since']): Promise<void> =>
    arrival
      .mutateAsync({ params: { id }, body: { since: chosen, expectedCost: prices[chosen] } })
      .then(onClose, toast.error);
  return (
    <Sheet
      visible
      title={`When did ${name} arrive?`}
      onClose={onClose}
      footer={
        <Button
          label={since ? `Start the session at ${money(prices[since])}` : 'Start the session'}
          disabled={!since}
          busy={arrival.isPending}
          onPress={() => since && send(since)}
        />
      }
    >
      <RadioCards<Arrival['since']>
        label="Arrival"
        value={since}
        onChange={setSince}
        options={[
          {
            value: 'start',
            label: 'Here since the start',
            description: `You pay ${money(prices.start)}, from ${timeText(start, timeZone)}. ${name} counts as on time.`,
          },
          {
            value: 'now',
            label: 'Just arrived',
            description: `You pay ${money(prices.now)}${prices.now === prices.start ? '' : ', from now'}. ${name} counts as late.`,
          },
        ]}
      />
      <Text variant="small">Once it has started, the session can't be cancelled.</Text>
    </Sheet>
  );
}

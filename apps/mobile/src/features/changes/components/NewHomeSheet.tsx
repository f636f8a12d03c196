import {
  calendarDayOf,
  dayField,
  dayText,
  hoursText,
  PROPOSAL_LASTS_MS,
  type Address,
  type BookingElsewhere,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  DateField,
  Loaded,
  Notice,
  RowGroup,
  Sheet,
  Skeleton,
  SubmitButton,
  SwitchRow,
  Text,
  toast,
  useSchemaForm,
} from '@/components';
import { useNow } from '@/services';
import { useBookingsElsewhere, usePropose } from '@/services/api/endpoints/proposals';
import { addressText, isSameAddress } from '../changeWords';

const moveSchema = z.object({ from: dayField });

interface Props {
  oldHome: Address;
  newHome: Address;
  onClose: () => void;
}

/** Offers to propose a home address that has just been saved for the care that is booked. */
export function NewHomeSheet({ oldHome, newHome, onClose }: Props): ReactElement {
  const now = useNow();
  const propose = usePropose();
  const [switched, setSwitched] = useState<Record<string, boolean>>({});
  const form = useSchemaForm(moveSchema, {
    defaultValues: { from: calendarDayOf(now) },
    askBeforeLeaving: false,
    onSubmit: send,
  });
  const from = useWatch({ control: form.control, name: 'from' });
  const elsewhere = useBookingsElsewhere({ query: { from } });
  // Care that was booked somewhere else on purpose starts switched off.
  const isChosen = ({ bookingId, address }: BookingElsewhere): boolean =>
    switched[bookingId] ?? isSameAddress(address, oldHome);
  const chosen = elsewhere.data?.items.filter(isChosen) ?? [];

  async function send(): Promise<void> {
    for (const { sessionId, amount } of chosen) {
      await propose.mutateAsync({
        params: { id: sessionId },
        body: { scope: 'rest', address: newHome, expectedCost: amount },
      });
    }
    onClose();
    toast.success('Your new address is proposed');
  }

  return (
    <Sheet
      visible
      title="Move your booked care too?"
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            form={form}
            label="Propose the new address"
            disabled={chosen.length === 0}
          />
          <Button variant="quiet" label="Not now" onPress={onClose} />
        </>
      }
    >
      <Text colour="secondary">
        {`Your home is now ${addressText(newHome)}. Booked sessions keep their address unless the caregiver accepts the new one within ${hoursText(PROPOSAL_LASTS_MS)}, and before the first of them starts. Prices stay the same.`}
      </Text>
      <DateField form={form} name="from" label="Moving day" minimumDate={now} />
      <Loaded query={elsewhere} placeholder={<Skeleton cards={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice tone="neutral">Nothing is on your schedule from that day on.</Notice>
          ) : (
            <RowGroup>
              {items.map((item) => (
                <SwitchRow
                  key={item.bookingId}
                  title={`${item.title} with ${item.caregiver.displayName}`}
                  subtitle={`From ${dayText(item.start, item.timeZone)}. Booked at ${item.address.street}.${item.hasProposal ? ' This replaces its open proposal.' : ''}`}
                  value={isChosen(item)}
                  onChange={(isOn) => setSwitched({ ...switched, [item.bookingId]: isOn })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Sheet>
  );
}

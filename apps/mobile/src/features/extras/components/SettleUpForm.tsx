import {
  centsToDecimal,
  extraRoutes,
  firstNameOf,
  moneyField,
  type SessionAccount,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Chips, MoneyField, SubmitButton, Text, toast, useSchemaForm } from '@/components';
import { FirstCardButton } from '@/features/payments';
import { haptics, useMoney } from '@/services';
import { useSettleUp } from '@/services/api/endpoints/extras';
import { timePrice } from '../timePrice';
import type { ExtrasProps } from '../types';
import { MinutesStepper } from './MinutesStepper';

const tipSchema = extraRoutes.settleUp.body.pick({ tip: true });
const USUAL_TIPS = ['5', '10', '20'];

function announce({ stage }: SessionAccount): void {
  if (stage === 'owed')
    return toast.error("Your card couldn't be charged. See the receipt to pay.");
  if (stage === 'paused') return toast.info('Agreed. It is charged once the dispute is decided.');
  haptics.success();
  toast.success(stage === 'collecting' ? "Agreed. We're charging your card." : 'Paid. Thank you.');
}

function OpenForm({
  sessionId,
  extras,
  onPaid,
}: ExtrasProps & { onPaid: () => void }): ReactElement {
  const { money } = useMoney();
  const settling = useSettleUp();
  const [chosenMinutes, setMinutes] = useState<number>();
  const waiting = extras.items.filter(({ status }) => status === 'pending');
  const isTimeAsked = waiting.some(({ kind }) => kind === 'time');
  const minutes = isTimeAsked ? 0 : (chosenMinutes ?? extras.lateMinutes);
  const costWith = (tip?: string | null): string =>
    centsToDecimal(
      waiting.reduce(
        (sum, { amount }) => sum + moneyField.decode(amount),
        timePrice(extras, minutes) + (moneyField.safeParse(tip).data ?? 0)
      )
    );
  const form = useSchemaForm(tipSchema, {
    defaultValues: { tip: null },
    askBeforeLeaving: false,
    onSubmit: async ({ tip }) => {
      const approve = waiting.map(({ id }) => id);
      const body = { approve, minutes: minutes || undefined, tip, expectedCost: costWith(tip) };
      announce((await settling.mutateAsync({ params: { id: sessionId }, body })).account);
      onPaid();
    },
  });
  const tip = useWatch({ control: form.control, name: 'tip' });
  const cost = costWith(tip);
  return (
    <>
      {!isTimeAsked && (
        <MinutesStepper extras={extras} min={0} value={minutes} onChange={setMinutes} />
      )}
      {extras.rated && (
        <>
          <MoneyField
            form={form}
            name="tip"
            label="Tip (optional)"
            hint={`All of it goes to ${firstNameOf({ displayName: extras.personName })}.`}
            nullable
          />
          <Chips
            label="Usual tips"
            options={USUAL_TIPS.map((value) => ({ value, label: money(value) }))}
            value={tip}
            onChange={(value) => form.setValue('tip', value === tip ? null : value)}
          />
        </>
      )}
      {extras.cardLabel ? (
        <>
          <SubmitButton
            form={form}
            label={`Pay ${money(cost)}`}
            disabled={Number(cost) === 0 && !tip}
          />
          <Text variant="caption" align="center">{`One payment, from ${extras.cardLabel}`}</Text>
        </>
      ) : (
        <FirstCardButton />
      )}
    </>
  );
}

/** The caregiver's requests, more time and a tip, as one payment. It stays shut unless one is due. */
export function SettleUpForm({ sessionId, extras }: ExtrasProps): ReactElement {
  const [isOpened, setOpened] = useState(false);
  const [payments, setPayments] = useState(0);
  const isDue = extras.lateMinutes > 0 || extras.items.some(({ status }) => status === 'pending');
  const startAfresh = (): void => {
    setOpened(false);
    setPayments(payments + 1);
  };
  return isDue || isOpened ? (
    <OpenForm key={payments} sessionId={sessionId} extras={extras} onPaid={startAfresh} />
  ) : (
    <Button
      variant="secondary"
      compact
      icon="add"
      label={extras.rated ? 'Add a tip or extra time' : 'Add extra time'}
      onPress={() => setOpened(true)}
    />
  );
}

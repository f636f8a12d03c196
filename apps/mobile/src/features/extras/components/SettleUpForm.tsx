import {
  AGREED_SINCE_SEEN,
  ALREADY_SAVED,
  centsToDecimal,
  durationText,
  extraRoutes,
  firstNameOf,
  moneyField,
  WENT_THROUGH,
  type AccountStage,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Chips, MoneyField, SubmitButton, Text, toast, useSchemaForm } from '@/components';
import { FirstCardButton } from '@/features/payments';
import { haptics, RequestFailure, useMoney } from '@/services';
import { useSettleUp } from '@/services/api/endpoints/extras';
import { agreedIds } from '../agreedIds';
import { timePrice } from '../timePrice';
import type { ExtrasProps } from '../types';
import { MinutesStepper } from './MinutesStepper';

const additionsSchema = extraRoutes.settleUp.body.pick({ minutes: true, tip: true });
const PAID_EARLIER = [AGREED_SINCE_SEEN, ALREADY_SAVED, WENT_THROUGH];
const USUAL_TIPS = ['5', '10', '20'];

function announce(stage: AccountStage): void {
  if (stage === 'owed')
    return toast.error("Your card couldn't be charged. See the receipt to pay.");
  if (stage === 'needs_approval')
    return toast.info('Agreed. Your bank needs you to approve it, from the receipt.');
  if (stage === 'paused') return toast.info('Agreed. It is charged once the dispute is decided.');
  haptics.success();
  toast.success(stage === 'collecting' ? "Agreed. We're charging your card." : 'Paid. Thank you.');
}

/** The form starts afresh once it sees that payment, and would take its own error with it. */
function announceRepeat(error: unknown): void {
  if (!(error instanceof RequestFailure) || !PAID_EARLIER.includes(error.code)) throw error;
  toast.info(error.message);
}

function HowToTip(): ReactElement {
  return <Text variant="caption">You can add a tip once you have rated the session.</Text>;
}

function OpenForm({
  sessionId,
  extras,
  onPaid,
}: ExtrasProps & { onPaid: () => void }): ReactElement {
  const { money } = useMoney();
  const settling = useSettleUp();
  const waiting = extras.items.filter(({ status }) => status === 'pending');
  const isTimeAsked = waiting.some(({ kind }) => kind === 'time');
  const costWith = (minutes = 0, tip?: string | null): string =>
    centsToDecimal(
      waiting.reduce(
        (sum, { amount }) => sum + moneyField.decode(amount),
        timePrice(extras, minutes) + (moneyField.safeParse(tip).data ?? 0)
      )
    );
  const form = useSchemaForm(additionsSchema, {
    defaultValues: { minutes: undefined, tip: null },
    onSubmit: async ({ tip, ...chosen }) => {
      const minutes = isTimeAsked ? undefined : chosen.minutes;
      const body = {
        approve: waiting.map(({ id }) => id),
        minutes,
        tip,
        expectedCost: costWith(minutes, tip),
        seenAgreed: agreedIds(extras),
      };
      await settling
        .mutateAsync({ params: { id: sessionId }, body })
        .then(({ paymentStage }) => announce(paymentStage), announceRepeat);
      onPaid();
    },
  });
  const { minutes = 0, tip } = useWatch({ control: form.control });
  const setMinutes = (value: number): void =>
    form.setValue('minutes', value || undefined, { shouldDirty: true });
  const cost = costWith(isTimeAsked ? 0 : minutes, tip);
  return (
    <>
      {!isTimeAsked && (
        <MinutesStepper extras={extras} min={0} value={minutes} onChange={setMinutes} />
      )}
      {extras.lateMinutes > 0 && minutes === 0 && (
        <Button
          variant="secondary"
          compact
          icon="time-outline"
          label={`Add the ${durationText(extras.lateMinutes)}`}
          onPress={() => setMinutes(extras.lateMinutes)}
        />
      )}
      {extras.rated ? (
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
            onChange={(value) =>
              form.setValue('tip', value === tip ? null : value, { shouldDirty: true })
            }
          />
        </>
      ) : (
        <HowToTip />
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

/** Stays shut unless something is due. */
function NextPayment({ sessionId, extras }: ExtrasProps): ReactElement {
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
    <>
      <Button
        variant="secondary"
        compact
        icon="add"
        label={extras.rated ? 'Add a tip or extra time' : 'Add extra time'}
        onPress={() => setOpened(true)}
      />
      {!extras.rated && <HowToTip />}
    </>
  );
}

/** The caregiver's requests, more time and a tip, as one payment. Any payment starts it afresh. */
export function SettleUpForm(props: ExtrasProps): ReactElement {
  return <NextPayment key={agreedIds(props.extras).length} {...props} />;
}

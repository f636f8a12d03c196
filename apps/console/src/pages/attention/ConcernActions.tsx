import {
  moneyOperatorRoutes,
  transferOperatorRoutes,
  transferOutcomeNames,
} from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { ReasonButton, useMoney, type ItemOf } from '@/kit';
import { PayoutVerdict } from '../payouts/PayoutVerdict';
import { CapturedAmountButton } from './CapturedAmountButton';
import { RetryButton } from './RetryButton';

export type Concern = ItemOf<typeof moneyOperatorRoutes.concerns>;

const CLOSINGS = {
  debt: {
    route: moneyOperatorRoutes.writeOff,
    label: 'Write off',
    done: 'Debt written off',
    title: 'Write off this debt?',
    hint: 'The client can book again, unless they have another debt. The caregiver loses their share of this amount, keeps whatever was paid, and is told.',
    submitLabel: 'Write off debt',
  },
  unexpectedCapture: {
    route: moneyOperatorRoutes.keep,
    label: 'Keep it',
    done: 'Payment kept',
    title: 'Keep this payment?',
    hint: 'It becomes what the client pays for the session, and the caregiver gets their share. Any no-show is lifted, and a missed session paid in full is completed. Both are told, and the client can dispute it.',
    submitLabel: 'Keep payment',
  },
  unclaimed: {
    route: moneyOperatorRoutes.settle,
    label: 'Record as paid',
    done: 'Recorded as paid',
    title: 'Record this as paid?',
    hint: "This sends no money, and can't be undone. Say where the money went. Your words stay in the books, so give a reference, not a name.",
    submitLabel: 'Record payment',
  },
  unknown: {
    route: moneyOperatorRoutes.settle,
    label: 'Settled by hand',
    done: 'Recorded as settled',
    title: 'Record this as settled?',
    hint: "This moves no money and books nothing, and can't be undone. Say where the money went.",
    submitLabel: 'Record it',
  },
};

const REFUND_VERDICTS = {
  arrived: {
    label: 'Arrived',
    hint: 'It is booked as refunded, and both sides are told. This sends no money.',
  },
  never_left: {
    label: 'Never left',
    hint: 'It becomes a failed refund, which you can send again or make by hand.',
  },
};

function RefundVerdict({
  id,
  outcome,
}: {
  id: string;
  outcome: keyof typeof REFUND_VERDICTS;
}): ReactElement {
  const verdict = `refund ${transferOutcomeNames[outcome]}`;
  return (
    <ReasonButton
      {...REFUND_VERDICTS[outcome]}
      route={transferOperatorRoutes.closeRefund}
      id={id}
      fields={{ outcome }}
      title={`Record that this ${verdict}?`}
      submitLabel="Record it"
      done={`Recorded that the ${verdict}`}
    />
  );
}

function ByHand({ concern }: { concern: Concern }): ReactNode {
  const { id, kind, amount, payoutId, refundId } = concern;
  const money = useMoney();
  if (kind === 'debt') return <ReasonButton {...CLOSINGS.debt} id={id} danger />;
  if (kind === 'unclaimed') return <ReasonButton {...CLOSINGS.unclaimed} id={id} danger />;
  if (kind === 'unexpected_capture')
    return <ReasonButton {...CLOSINGS.unexpectedCapture} id={id} />;
  if (kind === 'unknown_amount') return <CapturedAmountButton id={id} />;
  if (kind === 'unknown_payment' || kind === 'unknown_payout')
    return <ReasonButton {...CLOSINGS.unknown} id={id} />;
  if (kind === 'withheld') {
    return (
      <ReasonButton
        route={transferOperatorRoutes.release}
        id={id}
        fields={{ amount }}
        label="Release"
        title={`Release ${money(amount)}?`}
        hint="It goes to their bank account. If they have no working one, reinstate them first. Until they are reinstated, whatever falls due later waits here again."
        submitLabel="Release earnings"
        done="Earnings released"
      />
    );
  }
  if (kind === 'doubtful_payout' && payoutId) {
    return (['arrived', 'returned', 'never_left'] as const).map((outcome) => (
      <PayoutVerdict key={outcome} id={payoutId} outcome={outcome} />
    ));
  }
  if (!refundId || kind === 'difference') return null;
  return (
    <>
      <RefundVerdict id={refundId} outcome="arrived" />
      {kind === 'stuck' && <RefundVerdict id={refundId} outcome="never_left" />}
    </>
  );
}

export function ConcernActions({ concern }: { concern: Concern }): ReactElement {
  return (
    <>
      <RetryButton {...concern} />
      <ByHand concern={concern} />
    </>
  );
}

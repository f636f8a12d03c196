import { accountStatus, dayText, type SessionEarning, type Tone } from '@tendnest/shared';

/** `isHeldUp`: her payouts have stopped, for her bank details or for an operator. */
export function earningStatus(
  { stage, secured, paidOut, paidOutPart, sending, account }: SessionEarning,
  isHeldUp: boolean
): { label: string; tone: Tone } {
  if (stage === 'released' && !paidOut && isHeldUp) return { label: 'Delayed', tone: 'warning' };
  if (paidOutPart && (stage === 'pending' || stage === 'released'))
    return { label: 'Partly sent', tone: 'info' };
  switch (stage) {
    case 'upcoming':
      return secured
        ? { label: 'Payment secured', tone: 'success' }
        : { label: 'Booked', tone: 'neutral' };
    case 'collecting':
      return account.unpaidPart
        ? accountStatus(account)
        : { label: 'Not collected yet', tone: 'warning' };
    case 'pending':
      return { label: 'Pending', tone: 'info' };
    case 'released':
      if (sending) return { label: 'On its way', tone: 'info' };
      return { label: paidOut ? 'Paid' : 'Ready to send', tone: 'success' };
    default:
      return accountStatus(account);
  }
}

function dueText({ payoutDueAt, nextPayoutAt, account }: SessionEarning): string | undefined {
  if (!payoutDueAt) return undefined;
  if (Number(account.refundDue) > 0) return 'goes out after the refund';
  const [next, last] = [dayText(nextPayoutAt ?? payoutDueAt), dayText(payoutDueAt)];
  return next === last ? `goes out on ${last}` : `goes out in parts, from ${next} to ${last}`;
}

function progressText(earning: SessionEarning, isHeldUp: boolean): string | undefined {
  const { stage, sending, account } = earning;
  if (account.stage === 'paused') return 'waits for a decision';
  if (stage === 'pending') return dueText(earning);
  if (stage !== 'released') return undefined;
  if (isHeldUp) return 'waits until payouts work again';
  return sending ? "is in a payout that hasn't arrived yet" : 'goes with your next payout';
}

/** Where a session's pay is on its way to the bank. */
export function payoutText(
  earning: SessionEarning,
  isHeldUp: boolean,
  money: (amount: string) => string
): string | undefined {
  const { stage, paidOut, paidOutPart, account } = earning;
  if (stage === 'released' && paidOut) return 'Sent to your bank';
  const progress = progressText(earning, isHeldUp);
  if (paidOutPart)
    return `${money(paidOutPart)} was sent to your bank.${progress ? ` The rest ${progress}.` : ''}`;
  if (progress) return `Your pay ${progress}`;
  return account.unpaidPart && 'The rest is paid out as usual';
}

import { centsToDecimal } from '@tendnest/shared';
import type { Chargeback, ProviderPayment } from '../provider/payment-provider';
import { reducedBy } from '../session-account/price.rules';
import type { ChargeRecords } from './charge-plan.rules';
import type { Hold } from './hold.entity';

function expectedCapture({ state, captureAmount }: Hold): number {
  return state === 'held' || state === 'captured' ? captureAmount : 0;
}

/** Takes the provider's figure, and sees that no money moves by itself to make up a difference. */
export function adoptCapture({ charge }: ChargeRecords, hold: Hold, seen: ProviderPayment): void {
  const beyond = seen.capturedAmount - expectedCapture(hold);
  if (beyond > 0) charge.unexpectedAmount += beyond;
  // No more than this hold fell short by, since another may have paid the rest.
  const shortfall = Math.min(-beyond, (charge.dueAmount ?? 0) - seen.capturedAmount);
  if (shortfall > 0) Object.assign(charge, reducedBy(charge, 'written_off', shortfall));
  hold.captureAmount = seen.capturedAmount;
  hold.refundedElsewhere = Math.max(hold.refundedElsewhere, seen.refundedElsewhere);
}

/** A slow answer must not undo a later one, and only a new stage reopens a closed chargeback. */
export function isNews(seen: Chargeback, known: Chargeback): boolean {
  if (seen.stage !== known.stage) return seen.stage > known.stage;
  return seen.state !== known.state && seen.state !== 'open';
}

/** How the provider's account of a payment departs from what we asked for and recorded. */
export function differenceOf(hold: Hold, seen: ProviderPayment, asked: Hold): string | undefined {
  if (seen.state !== 'captured') {
    if (hold.state === 'held' && hold.wanted === 'hold' && seen.wasReleased)
      return 'This hold was released at the provider, not from here. That cancels no care, so the card may be asked again.';
    if (asked.state !== 'captured') return undefined;
    return `Our books have this as captured, but the provider reports "${seen.providerStatus}".`;
  }
  const expected = expectedCapture(hold);
  if (seen.capturedAmount !== expected) {
    const [theirs, ours] = [seen.capturedAmount, expected].map(centsToDecimal);
    return `The provider captured ${theirs} where we expected ${ours}. The ledger now follows it.`;
  }
  if (seen.refundedElsewhere <= hold.refundedElsewhere) return undefined;
  return `${centsToDecimal(seen.refundedElsewhere)} was refunded at the provider, not from here. The ledger now follows it.`;
}

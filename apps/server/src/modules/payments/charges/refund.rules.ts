import { centsToDecimal } from '@tendnest/shared';
import { Refusal } from '#platform';
import type { OfSession } from '../session-account/session-account.sql';
import { stateOf } from './charge-state.rules';
import type { Charge } from './charge.entity';

export function assertRefundable(charges: OfSession<Charge>, amount: number): void {
  const { capturedAmount, refundableAmount, refundFailed } = stateOf(...charges);
  if (refundableAmount === 0 && charges.some(({ chargebackOpen }) => chargebackOpen)) {
    throw Refusal.conflict(
      'chargeback_open',
      "This payment has an open chargeback, so it can't be refunded."
    );
  }
  if (capturedAmount === 0) {
    throw Refusal.conflict(
      'not_captured',
      'Nothing has been charged, so there is nothing to refund.'
    );
  }
  // Asking again after a refusal would give the money back twice once the first goes through.
  if (refundFailed) {
    throw Refusal.conflict(
      'refund_outstanding',
      'An earlier refund of this session is still owed. Send it again from Needs attention first.'
    );
  }
  if (amount < 1 || amount > refundableAmount) {
    throw Refusal.invalid({
      amount:
        refundableAmount === 0
          ? 'This payment has been refunded in full'
          : `Enter an amount from 0.01 to ${centsToDecimal(refundableAmount)}`,
    });
  }
}

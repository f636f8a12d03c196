import { DomainEvent } from '#platform';

/** A try at confirming an order has ended: every hold is placed, or all are being released. */
export const attemptSettled = new DomainEvent<{
  orderId: string;
  payerId: string;
  authorised: boolean;
}>();

/** No hold could be placed in time, so the care should not go ahead. */
export const chargeUnsecured = new DomainEvent<{ reference: string; orderId: string }>();

export const chargeChanged = new DomainEvent<{
  reference: string;
  orderId: string;
  payerId: string;
  payeeId: string | null;
}>();

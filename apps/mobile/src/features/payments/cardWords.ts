import type { CardOnFile } from '@tendnest/shared';

export const CARD_PRIVACY =
  "You enter a card on our payment provider's page. Tendnest never sees its number.";

export const DEFAULT_FALLBACK = 'If a later hold or charge is declined, we try your default card';

export function failureText({ failure }: Pick<CardOnFile, 'failure'>): string | undefined {
  return failure ? `Its last payment failed. ${failure}` : undefined;
}

export function expiryText({ expiry, expired }: CardOnFile): string | undefined {
  return expiry ? `${expired ? 'Expired' : 'Expires'} ${expiry}` : undefined;
}

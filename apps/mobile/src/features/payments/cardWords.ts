import type { CardOnFile } from '@tendnest/shared';

export const CARD_PRIVACY =
  "You enter a card on our payment provider's page. Tendnest never sees its number.";

export function expiryText({ expiry, expired }: CardOnFile): string | undefined {
  return expiry ? `${expired ? 'Expired' : 'Expires'} ${expiry}` : undefined;
}

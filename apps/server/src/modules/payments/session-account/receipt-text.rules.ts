import {
  accountLineText,
  accountNote,
  receiptTotalText,
  signedMoneyField,
  sessionAccountSchema,
  type SessionAccountInCents,
} from '@tendnest/shared';

/** An account as the lines of a mail, in the words of the Receipt screen. */
export function accountAsText(
  account: SessionAccountInCents,
  write: (cents: number) => string
): string[] {
  const money = (amount: string): string => write(signedMoneyField.decode(amount));
  const shown = sessionAccountSchema.encode(account);
  const note = accountNote(shown, 'client', money);
  const isPartPaid = account.paid > 0 && account.paid < account.total;
  return [
    ...shown.lines.map((line) => `${accountLineText(line, money)}: ${money(line.amount)}`),
    `${receiptTotalText(shown)}: ${money(shown.total)}`,
    ...(isPartPaid ? [`Paid so far: ${money(shown.paid)}`] : []),
    ...(note ? [note] : []),
  ];
}

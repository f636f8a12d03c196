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
  return [
    ...shown.lines.map((line) => `${accountLineText(line, money)}: ${money(line.amount)}`),
    `${receiptTotalText(shown)}: ${money(shown.total)}`,
    ...(note ? [note] : []),
  ];
}

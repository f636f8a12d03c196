import { referenceEmailIn } from '@tendnest/shared';
import type { User } from '#modules/accounts';

/** Enough of a number's end to know it, with or without its country code. */
const TELLING_DIGITS = 9;

/** Most mail services ignore a "+tag", and Gmail ignores dots too. */
function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+[^@]*/, '').split('@');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

/** Whether a reference's contact details would reach the member who gave them. */
export function isOwnContact(contact: string, own: Pick<User, 'email' | 'phone'>): boolean {
  const email = referenceEmailIn(contact);
  if (email && own.email && mailboxOf(email) === mailboxOf(own.email)) return true;
  return (
    own.phone !== null && contact.replace(/\D/g, '').includes(own.phone.slice(-TELLING_DIGITS))
  );
}

import punycode from 'punycode.js';
import { z } from 'zod';
import { plainCharacters, withoutStrayMarks } from '../basics';
import { textField } from '../contract';

export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 200;
const LONGEST_EMAIL = 254;

/** An accented domain is kept as mail servers know it, so that both spellings are one account. */
function canonicalEmail(typed: string): string {
  const email = plainCharacters(typed).trim().toLowerCase().normalize();
  if (email.length > LONGEST_EMAIL) return email;
  return email.replace(/[^@]*$/, (domain) => punycode.toASCII(domain));
}

/** An email as its owner would write it. */
export function emailText(email: string): string {
  try {
    return punycode.toUnicode(email);
  } catch {
    return email;
  }
}

export const emailField = z
  .string('Enter your email')
  .overwrite(canonicalEmail)
  .min(1, 'Enter your email')
  .max(LONGEST_EMAIL, `Use ${LONGEST_EMAIL} characters or fewer`)
  .pipe(z.email('Enter an email like name@example.com'));

/** A password being checked. Only a new one has to meet the length rule. */
export const passwordField = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(LONGEST_PASSWORD, `Use ${LONGEST_PASSWORD} characters or fewer`);

export const newPasswordField = z
  .string('Choose a password')
  .min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters`)
  .max(LONGEST_PASSWORD, `Use ${LONGEST_PASSWORD} characters or fewer`);

export const displayNameField = textField(60, 'Enter your name').overwrite((name) =>
  withoutStrayMarks(name).replace(/\s+/g, ' ').trim()
);

export const memberSideField = z.enum(['client', 'caregiver'], 'Choose how you will use Tendnest');
export type MemberSide = z.output<typeof memberSideField>;

/** Asked again before a sensitive change. Empty for someone who signs in by phone alone. */
export const currentPasswordField = z
  .string()
  .max(LONGEST_PASSWORD, "That password isn't right")
  .default('');

/** As typed. The server, which knows the deployment's country, works out the number. */
export const phoneField = textField(40, 'Enter your mobile number').overwrite(plainCharacters);

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
const ENTER_THE_CODE = `Enter the ${CODE_DIGITS}-digit code`;

export const oneTimeCodeField = z
  .string(ENTER_THE_CODE)
  .overwrite((code) => plainCharacters(code).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), ENTER_THE_CODE);

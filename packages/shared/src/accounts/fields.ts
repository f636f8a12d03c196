import { z } from 'zod';
import { textField } from '../contract';

export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 200;

export const emailField = z
  .string('Enter your email')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email')
  .max(254, 'Use 254 characters or fewer')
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
  name.replace(/\s+/g, ' ')
);

export const memberSideField = z.enum(['client', 'caregiver'], 'Choose how you will use Tendnest');
export type MemberSide = z.output<typeof memberSideField>;

/** Asked again before a sensitive change. Empty for someone who signs in by phone alone. */
export const currentPasswordField = z
  .string()
  .max(LONGEST_PASSWORD, "That password isn't right")
  .default('');

/** As typed. The server, which knows the deployment's country, works out the number. */
export const phoneField = textField(40, 'Enter your mobile number');

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
const ENTER_THE_CODE = `Enter the ${CODE_DIGITS}-digit code`;

export const oneTimeCodeField = z
  .string(ENTER_THE_CODE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), ENTER_THE_CODE);

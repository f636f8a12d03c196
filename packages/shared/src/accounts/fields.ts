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

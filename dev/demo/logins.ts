import { CAST_PASSWORD } from '../cast';

const login = (
  label: string,
  name: string
): { label: string; email: string; password: string } => ({
  label,
  email: emailOf(name),
  password: CAST_PASSWORD,
});

/** Everyone in the demo town signs in with their first name: Lucía as lucia@example.com. */
export function emailOf(name: string): string {
  const firstName = name.normalize('NFD').replace(/\p{Mark}| .*/gu, '');
  return `${firstName.toLowerCase()}@example.com`;
}

export const MEMBER_LOGINS = [
  login('Dana, a parent', 'Dana'),
  login('Maya, a babysitter', 'Maya'),
  login('Victor, with an elderly father', 'Victor'),
  login('Grace, a nanny', 'Grace'),
  login('Meredith, with a baby', 'Meredith'),
];

export const OPERATOR_LOGIN = login('Olive, an operator', 'Operator');

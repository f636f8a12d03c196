import { textField } from '@tendnest/shared';
import { isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import type { BankAccount } from '../provider/payout-provider';

export interface BankForm {
  fields: { name: string; label: string; hint: string; numeric?: boolean }[];
  schema: z.ZodType<BankAccount>;
}

/** People copy these from statements, with the spaces, dashes and letter case found there. */
function code(message: string, isValid: (text: string) => boolean): z.ZodType<string> {
  return z
    .string(message)
    .transform((text) =>
      text
        .normalize('NFKC')
        .replace(/[\s.\p{Dash}]/gu, '')
        .toUpperCase()
    )
    .refine(isValid, message);
}

function isRoutingNumber(text: string): boolean {
  const checksum = [...text].reduce(
    (sum, digit, place) => sum + Number(digit) * ([3, 7, 1][place % 3] ?? 0),
    0
  );
  return /^\d{9}$/.test(text) && checksum > 0 && checksum % 10 === 0;
}

const HOLDER = { name: 'holder', label: 'Name on the account', hint: 'As your bank has it' };
const holder = textField(100, 'Enter the name on the account');

const ach: BankForm = {
  fields: [
    HOLDER,
    { name: 'routingNumber', label: 'Routing number', hint: '9 digits', numeric: true },
    { name: 'accountNumber', label: 'Account number', hint: '4 to 17 digits', numeric: true },
  ],
  schema: z.object({
    scheme: z.literal('ach').catch('ach'),
    holder,
    routingNumber: code(
      'Check the routing number: a digit is missing or mistyped',
      isRoutingNumber
    ),
    accountNumber: code('Enter an account number of 4 to 17 digits', (text) =>
      /^\d{4,17}$/.test(text)
    ),
  }),
};

const bacs: BankForm = {
  fields: [
    HOLDER,
    { name: 'sortCode', label: 'Sort code', hint: '6 digits', numeric: true },
    { name: 'accountNumber', label: 'Account number', hint: '8 digits', numeric: true },
  ],
  schema: z.object({
    scheme: z.literal('bacs').catch('bacs'),
    holder,
    sortCode: code('Enter a sort code of 6 digits', (text) => /^\d{6}$/.test(text)),
    accountNumber: code('Enter an account number of 8 digits', (text) => /^\d{8}$/.test(text)),
  }),
};

const sepa: BankForm = {
  fields: [
    HOLDER,
    { name: 'accountNumber', label: 'IBAN', hint: 'Starts with two letters' },
    { name: 'bic', label: 'BIC', hint: '8 or 11 letters and digits' },
  ],
  schema: z.object({
    scheme: z.literal('sepa').catch('sepa'),
    holder,
    accountNumber: code('Check the IBAN: a character is missing or mistyped', (text) =>
      isValidIBAN(text)
    ),
    bic: code('Enter a BIC of 8 or 11 letters and digits', isValidBIC),
  }),
};

export function bankFormFor(currency: string): BankForm {
  return { USD: ach, GBP: bacs }[currency] ?? sepa;
}

import { plainCharacters } from '@tendnest/shared';
import { isSEPACountry, isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { SetupError } from '#platform';
import type { BankAccount } from '../provider/payout-provider';

export interface BankForm {
  /** Where nearly everyone with such an account lives. */
  usualCountry?: string;
  fields: { name: string; label: string; hint: string; numeric?: boolean }[];
  schema: z.ZodType<BankAccount>;
}

/** People copy these from statements, with the spaces, dashes and letter case found there. */
function code(message: string, isValid: (text: string) => boolean): z.ZodType<string> {
  return z
    .string(message)
    .transform((text) =>
      plainCharacters(text)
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

const ach: BankForm = {
  usualCountry: 'US',
  fields: [
    { name: 'routingNumber', label: 'Routing number', hint: '9 digits', numeric: true },
    { name: 'accountNumber', label: 'Account number', hint: '4 to 17 digits', numeric: true },
  ],
  schema: z
    .object({
      routingNumber: code(
        'Check the routing number: a digit is missing or mistyped',
        isRoutingNumber
      ),
      accountNumber: code('Enter an account number of 4 to 17 digits', (text) =>
        /^\d{4,17}$/.test(text)
      ),
    })
    .transform((account) => ({ ...account, scheme: 'ach' as const, country: 'US' })),
};

const bacs: BankForm = {
  usualCountry: 'GB',
  fields: [
    { name: 'sortCode', label: 'Sort code', hint: '6 digits', numeric: true },
    { name: 'accountNumber', label: 'Account number', hint: '8 digits', numeric: true },
  ],
  schema: z
    .object({
      sortCode: code('Enter a sort code of 6 digits', (text) => /^\d{6}$/.test(text)),
      accountNumber: code('Enter an account number of 8 digits', (text) => /^\d{8}$/.test(text)),
    })
    .transform((account) => ({ ...account, scheme: 'bacs' as const, country: 'GB' })),
};

const sepa: BankForm = {
  fields: [
    { name: 'accountNumber', label: 'IBAN', hint: 'Starts with two letters' },
    { name: 'bic', label: 'BIC', hint: '8 or 11 letters and digits' },
  ],
  schema: z
    .object({
      accountNumber: code('Check the IBAN: a character is missing or mistyped', (text) =>
        isValidIBAN(text)
      ).refine(
        (iban) => !isValidIBAN(iban) || isSEPACountry(iban.slice(0, 2)),
        'Enter an account in a country that takes SEPA transfers'
      ),
      bic: code('Enter a BIC of 8 or 11 letters and digits', isValidBIC),
    })
    .transform((account) => ({
      ...account,
      scheme: 'sepa' as const,
      country: account.accountNumber.slice(0, 2),
    })),
};

/** SEPA carries only euros, so an IBAN is no way to pay in another currency. */
const BANK_FORMS: Partial<Record<string, BankForm>> = { USD: ach, GBP: bacs, EUR: sepa };

export function bankFormFor(currency: string): BankForm {
  const form = BANK_FORMS[currency];
  if (form) return form;
  const payable = Object.keys(BANK_FORMS).join(', ');
  throw new SetupError(`CURRENCY: caregivers can't be paid in ${currency}. Use one of ${payable}.`);
}

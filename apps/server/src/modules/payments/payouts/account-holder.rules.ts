import { emailField, textField } from '@tendnest/shared';
import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';
import type { AccountHolder } from '../provider/payout-provider';

// These have dialling codes, but no ISO code for the provider to take.
const NOT_IN_ISO_3166 = ['AC', 'TA', 'XK'];
const NEEDS_REGION = ['US', 'CA'];

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRIES = getCountries()
  .filter((code) => !NOT_IN_ISO_3166.includes(code))
  .map((value) => ({ value, label: countryNames.of(value) ?? value }))
  .sort((a, b) => a.label.localeCompare(b.label, 'en'));

export const HOLDER_FIELDS = [
  {
    name: 'firstName',
    label: 'Legal first name',
    hint: 'As your bank has it',
    autocomplete: 'given-name',
  },
  { name: 'lastName', label: 'Legal last name', autocomplete: 'family-name' },
  { name: 'email', label: 'Email', type: 'email' as const, autocomplete: 'email' },
  { name: 'country', label: 'Country', options: COUNTRIES, autocomplete: 'country' },
  {
    name: 'line1',
    label: 'Home address',
    hint: 'Number and street',
    autocomplete: 'address-line1',
  },
  {
    name: 'line2',
    label: 'Apartment or unit',
    hint: 'Optional',
    optional: true,
    autocomplete: 'address-line2',
  },
  { name: 'city', label: 'Town or city', autocomplete: 'address-level2' },
  {
    name: 'region',
    label: 'State or province',
    hint: 'Two letters in the US and Canada; optional elsewhere',
    optional: true,
    autocomplete: 'address-level1',
  },
  { name: 'postcode', label: 'ZIP or postal code', autocomplete: 'postal-code' },
];

const optionalText = z.preprocess(
  (typed: string | undefined) => typed?.trim() || undefined,
  textField(50, 'Check this line').optional()
);

/** The lengths are the provider's limits. */
export const holderSchema: z.ZodType<AccountHolder> = z
  .object({
    firstName: textField(100, 'Enter your first name'),
    lastName: textField(100, 'Enter your last name'),
    email: emailField,
    country: z.enum(
      COUNTRIES.map(({ value }) => value),
      'Choose the country that you live in'
    ),
    line1: textField(200, 'Enter your number and street'),
    line2: optionalText,
    city: textField(50, 'Enter your town or city'),
    region: optionalText,
    postcode: textField(50, 'Enter your ZIP or postal code').transform((text) =>
      text.toUpperCase()
    ),
  })
  .transform((holder) =>
    NEEDS_REGION.includes(holder.country)
      ? { ...holder, region: holder.region?.replace(/[\s.]/g, '').toUpperCase() }
      : holder
  )
  .refine(
    ({ country, region = '' }) => !NEEDS_REGION.includes(country) || /^[A-Z]{2}$/.test(region),
    {
      path: ['region'],
      error: 'Enter the two letters of your state or province, such as NY',
    }
  );

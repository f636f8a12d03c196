import { expect, test } from 'vitest';
import { bankFormFor } from './bank-forms.rules';

const read = (currency, typed) => bankFormFor(currency).schema.safeParse(typed);

test.each([
  [
    'USD',
    { routingNumber: '0210 0002 1', accountNumber: '１２３４-5678' },
    { scheme: 'ach', country: 'US', routingNumber: '021000021', accountNumber: '12345678' },
  ],
  [
    'GBP',
    { sortCode: '20–00–00', accountNumber: '5577 9911' },
    { scheme: 'bacs', country: 'GB', sortCode: '200000', accountNumber: '55779911' },
  ],
  [
    'EUR',
    { accountNumber: 'de89 3704 0044 0532 0130 00', bic: 'cobadeff xxx' },
    { scheme: 'sepa', country: 'DE', accountNumber: 'DE89370400440532013000', bic: 'COBADEFFXXX' },
  ],
])('%s details are read as statements print them', (currency, typed, clean) => {
  expect(read(currency, typed).data).toEqual(clean);
});

test.each([
  ['USD', { routingNumber: '021000012', accountNumber: '12345678' }, 'routingNumber'],
  ['GBP', { sortCode: '200000', accountNumber: '5577991' }, 'accountNumber'],
  ['EUR', { accountNumber: 'DE89370400440532013001', bic: 'COBADEFF' }, 'accountNumber'],
  ['EUR', { accountNumber: 'SA0380000000608010167519', bic: 'RJHISARI' }, 'accountNumber'],
])('a slip in %s details is pointed at', (currency, typed, field) => {
  expect(read(currency, typed).error.issues.map(({ path }) => path)).toEqual([[field]]);
});

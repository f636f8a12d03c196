import { expect, test } from 'vitest';
import { Settings } from './settings';

test('with nothing set, the server listens on loopback and offers no outside service', () => {
  const { values } = new Settings({ DATABASE_URL: '' });
  expect(values).toMatchObject({ PORT: 4000, HOST: '127.0.0.1', MINIMUM_RATE: 500 });
  expect(Object.keys(values).filter((name) => /KEY|TOKEN|URL/.test(name))).toEqual([]);
});

test('settings are read as people type them', () => {
  const { values } = new Settings({
    CURRENCY: 'eur',
    MINIMUM_RATE: '12,50',
    PUBLIC_URL: 'https://care.example/',
  });
  expect(values).toMatchObject({
    CURRENCY: 'EUR',
    MINIMUM_RATE: 1250,
    PUBLIC_URL: 'https://care.example',
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ CURRENCY: 'JPY' }, 'CURRENCY'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
  [{ TRUSTED_PROXIES: 'all' }, 'TRUSTED_PROXIES'],
  [{ PAYMENTS_URL: 'https://pay.example' }, 'PAYMENTS_API_KEY'],
  [{ S3_SECRET_KEY: 'x' }, 'S3_BUCKET'],
])('%o is refused, naming %s', (environment, name) => {
  expect(() => new Settings(environment)).toThrow(`${name}: `);
});

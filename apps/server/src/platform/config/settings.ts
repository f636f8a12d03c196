import { hourlyRateField } from '@tendnest/shared';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { SetupError } from './setup-error';

const port = z.coerce.number('must be a port number').int().min(0).max(65_535);
const count = z.coerce.number('must be a whole number').int().min(1);
const seconds = z.coerce.number('must be a number of seconds').min(0).max(3600);
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const baseAddress = webAddress.transform((address) => address.replace(/\/$/, ''));
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or ranges, separated by commas',
});

function hasTwoDecimals(currency: string): boolean {
  if (!Intl.supportedValuesOf('currency').includes(currency)) return false;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits === 2;
}

const settingsSchema = z.object({
  PORT: port.default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: baseAddress.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(network))
    .default(['127.0.0.1', '::1']),
  REQUESTS_PER_MINUTE: count.default(1200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  SHUTDOWN_GRACE_SECONDS: seconds.default(20),

  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional(),
  DATABASE_POOL_SIZE: count.min(2).default(10),
  DATABASE_TIMEOUT_SECONDS: seconds.default(10),

  CURRENCY: z
    .string()
    .toUpperCase()
    .refine(hasTwoDecimals, 'must be the ISO code of a currency with two decimals')
    .default('USD'),
  MINIMUM_RATE: hourlyRateField.default(500),
  PAYMENTS_URL: baseAddress.optional(),
  PAYMENTS_API_KEY: z.string().optional(),
  PAYMENTS_WEBHOOK_KEY: z.string().optional(),
  PAYMENTS_PROFILE_ID: z.string().optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  SMS_URL: webAddress.optional(),
  SMS_TOKEN: z.string().optional(),
  SMS_FROM: z.string().optional(),
  PHONE_COUNTRY: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'must be a two-letter country code')
    .transform((country) => country as CountryCode)
    .default('US'),

  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: baseAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),

  OLDEST_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version like 1.2.0')
    .default('1.0.0'),
  APP_STORE_URL: webAddress.optional(),
  PLAY_STORE_URL: webAddress.optional(),
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  SUPPORT_URL: z
    .url({ protocol: /^(https?|mailto)$/, error: 'must be a web or mailto: address' })
    .optional(),
});
type SettingValues = z.output<typeof settingsSchema>;
type SettingName = keyof SettingValues;

/** Setting any name on the left makes all of them, and those on the right, required. */
const SET_TOGETHER: [SettingName[], SettingName[]][] = [
  [['PAYMENTS_URL', 'PAYMENTS_API_KEY', 'PAYMENTS_WEBHOOK_KEY'], ['PUBLIC_URL']],
  [['SMTP_URL', 'MAIL_FROM'], ['PUBLIC_URL']],
  [['S3_BUCKET', 'S3_ENDPOINT', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'], []],
];

function missingCompanions(values: SettingValues): string[] {
  return SET_TOGETHER.flatMap(([group, alsoNeeded]) => {
    const given = group.find((name) => values[name] !== undefined);
    if (!given) return [];
    return [...group, ...alsoNeeded]
      .filter((name) => values[name] === undefined)
      .map((name) => `${name}: must be set when ${given} is`);
  });
}

export class Settings {
  readonly values: Readonly<SettingValues>;

  constructor(environment: Record<string, string | undefined>) {
    const given = Object.entries(environment).filter(([, value]) => value !== '');
    const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
    const faults = data
      ? missingCompanions(data)
      : error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    if (!data || faults.length > 0) {
      throw new SetupError(['Check these settings:', ...faults].join('\n  '));
    }
    this.values = data;
  }
}

import { createInterface } from 'node:readline';
import { SECOND_MS } from '@tendnest/shared';
import { Command, InvalidArgumentError } from 'commander';
import { bankFormFor, ProviderCheckService, type BankAccount } from '#modules/payments';
import { Settings, SetupError } from '#platform';
import { say, withServices } from './support';

function readSeconds(text: string): number {
  if (/^\d{1,4}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number of seconds, up to 9999.');
}

async function askForBankAccount(currency: string): Promise<BankAccount> {
  const { fields, schema } = bankFormFor(currency);
  const input = createInterface({ input: process.stdin });
  const lines = input[Symbol.asyncIterator]();
  const typed: Record<string, string> = {};
  say("Enter one of your payout processor's test bank accounts.");
  for (const { name, label } of fields) {
    say(`${label}:`);
    typed[name] = (await lines.next()).value;
  }
  input.close();
  const { data, error } = schema.safeParse(typed);
  if (error) throw new SetupError(error.issues.map(({ message }) => message).join('\n'));
  return data;
}

const check = new Command('check')
  .description('try every kind of payment call on a provider that is in test mode')
  .option('--wait <seconds>', 'how long each step may stay unfinished', readSeconds, 60)
  .action(async ({ wait }: { wait: number }) => {
    const { PAYMENTS_URL, CURRENCY } = new Settings(process.env).values;
    if (!PAYMENTS_URL) throw new SetupError('PAYMENTS_URL: must be set to check payments.');
    say(`This moves real money unless the processors behind ${PAYMENTS_URL} are in test mode.`);
    const bank = await askForBankAccount(CURRENCY);
    await withServices(async (server) => {
      const passed = await server
        .get(ProviderCheckService)
        .run({ bank, waitMs: wait * SECOND_MS, say });
      if (!passed)
        throw new SetupError('The check failed. Steps that need a failed one were not tried.');
      say('Every step passed.');
    });
  });

export const paymentsCommand = new Command('payments')
  .description('work with the payment provider')
  .addCommand(check);

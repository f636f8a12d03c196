import { createInterface } from 'node:readline';
import { countText, SECOND_MS } from '@tendnest/shared';
import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import {
  bankFormFor,
  OutcomeUnknown,
  ProviderCheckService,
  ReconciliationService,
  type BankAccount,
} from '#modules/payments';
import {
  Clock,
  DatabaseService,
  pauseMoney,
  Settings,
  SetupError,
  unreconciledTime,
} from '#platform';
import { say, withServices } from './support';

function readSeconds(text: string): number {
  if (/^\d{1,4}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number of seconds, up to 9999.');
}

function readPastTime(text: string): Date {
  const time = new Date(text);
  if (z.iso.datetime({ offset: true }).safeParse(text).success && time <= new Clock().now())
    return time;
  throw new InvalidArgumentError('Give a past time with its zone, as 2027-03-01T15:00:00Z.');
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

function explainSilence(error: unknown): never {
  if (!(error instanceof OutcomeUnknown)) throw error;
  throw new SetupError(`${error.message}\nMoney is still paused. Mend that, and run this again.`);
}

const reconcile = new Command('reconcile')
  .description('after a restore, catch up with the provider and let money move again')
  .option(
    '--since <time>',
    'the time to which the database was rewound by its own tools',
    readPastTime
  )
  .addOption(
    new Option(
      '--nothing-lost',
      'no server has run since the backup, so members need not check their sessions'
    ).conflicts('since')
  )
  .action(({ since, nothingLost }: { since?: Date; nothingLost?: boolean }) =>
    withServices(async (server) => {
      const database = server.get(DatabaseService);
      if (since) await database.transaction((tx) => pauseMoney(tx, since));
      const lost = await unreconciledTime(database);
      if (!lost) return say('Money is not paused, so there is nothing to reconcile.');
      say(`Comparing with what the provider has done since ${lost.start.toISOString()}.`);
      const counts = { adopted: 0, listed: 0 };
      await server
        .get(ReconciliationService)
        .run(
          lost,
          (verdict, line) => {
            if (verdict !== 'told') counts[verdict] += 1;
            say(`${verdict.padEnd(9)}${line}`);
          },
          { nothingLost }
        )
        .catch(explainSilence);
      say(
        `Adopted ${countText(counts.adopted, 'change')}, and listed ${counts.listed} under Needs attention. Money moves again.`
      );
    })
  );

export const paymentsCommand = new Command('payments')
  .description('work with the payment provider')
  .addCommand(check)
  .addCommand(reconcile);

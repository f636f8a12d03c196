import { text } from 'node:stream/consumers';
import { styleText } from 'node:util';
import askPassword from '@inquirer/password';
import { inGroupsOfFour, newOperatorSchema, type SecondFactorKey } from '@tendnest/shared';
import { Command } from 'commander';
import { renderUnicodeCompact } from 'uqr';
import { OperatorsService } from '#modules/operators';
import { readInput, Refusal, SetupError } from '#platform';
import { say, withServices } from './support';

/** Never an argument, which other users of the machine and the shell's history could read. */
async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const password = await askPassword({ message: 'Password:', mask: true });
  if (password === (await askPassword({ message: 'Once more:', mask: true }))) return password;
  throw new SetupError('The two passwords differ.');
}

async function explainingRefusals(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const faults = Object.entries(error.fields ?? {}).map((fault) => fault.join(': '));
    throw new SetupError(faults.join('\n') || error.message);
  }
}

function showKey(email: string, { secret, uri }: SecondFactorKey): void {
  say(`${email} can now sign in at /console, with the password and a code.`);
  say('Add this key to their authenticator app now. It is shown only once.\n');
  if (process.stdout.isTTY)
    say(`${styleText(['whiteBright', 'bgBlack'], renderUnicodeCompact(uri, { border: 2 }))}\n`);
  say(`Key:  ${inGroupsOfFour(secret)}\nLink: ${uri}`);
}

const add = new Command('add')
  .description(
    'make an operator and show their authenticator key; asks for the password, or reads it from standard input'
  )
  .argument('<email>', 'what they sign in to the console with')
  .option('--name <name>', 'how the audit log names them (default: the part before the @)')
  .action((email: string, { name = email.split('@')[0] }: { name?: string }) =>
    explainingRefusals(async () => {
      const operator = readInput(newOperatorSchema, {
        email,
        name,
        password: await readPassword(),
      });
      await withServices(async (server) =>
        showKey(operator.email, await server.get(OperatorsService).add(operator))
      );
    })
  );

const remove = new Command('remove')
  .description('end their access at once; to change a password, remove and add again')
  .argument('<email>')
  .action((email: string) =>
    explainingRefusals(async () => {
      await withServices((server) => server.get(OperatorsService).remove(email.toLowerCase()));
      say(`${email} can no longer sign in.`);
    })
  );

export const operatorCommand = new Command('operator')
  .description("manage the console's accounts")
  .addCommand(add)
  .addCommand(remove);

import { once } from 'node:events';
import { join } from 'node:path';
import { Settings } from '@tendnest/server/platform';
import getPort from 'get-port';
import { CAST_PASSWORD, CLIENT_ADDRESS, metresNorthOf } from '../cast';
import { MEMBER_LOGINS, OPERATOR_LOGIN } from '../demo';
import { startPreview } from '../preview';
import { REPOSITORY } from '../programs';
import { TEST_BANK_ACCOUNTS, TEST_ROUTING_NUMBER } from '../sandbox';
import { chosenHost } from './host';
import { openTown } from './open-town';

const { PORT, DATA_DIR } = new Settings({
  PORT: process.env.PORT,
  DATA_DIR: process.env.DATA_DIR ?? join(REPOSITORY, 'dev/.data'),
}).values;
const ports = { server: PORT, preview: PORT + 1, inbox: PORT + 2, sandbox: PORT + 3 };

for (const port of Object.values(ports)) {
  if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
    console.error(`Port ${port} is in use. Free it, or set PORT to the first of four free ports.`);
    process.exit(1);
  }
}

console.log('Starting the server…');
const stack = await openTown(DATA_DIR, { host: chosenHost(), ports });
const consoleUrl = process.env.CONSOLE_URL ?? `${stack.url}/console`;
const preview = await startPreview({
  stack,
  port: ports.preview,
  logins: MEMBER_LOGINS,
  places: [
    { label: "At Dana's door", ...metresNorthOf(CLIENT_ADDRESS, 15) },
    { label: "500 m from Dana's", ...metresNorthOf(CLIENT_ADDRESS, 500) },
  ],
  links: [
    { label: 'Operator console', url: consoleUrl },
    { label: 'Mail and SMS inbox', url: stack.inbox.url },
  ],
});

const logins = [...MEMBER_LOGINS, OPERATOR_LOGIN].map(
  ({ email, label }) => `  ${email.padEnd(22)}${label}`
);
console.log(`
Tendnest is running.

  App preview           ${preview.url}
  Operator console      ${consoleUrl}
  API                   ${stack.url}/openapi.json
  Mail and SMS inbox    ${stack.inbox.url}
  Payment sandbox       port ${ports.sandbox}; the app opens its page of test cards
  Test bank account     routing number ${TEST_ROUTING_NUMBER}, account ${TEST_BANK_ACCOUNTS.works}

Test logins, all with the password ${CAST_PASSWORD}

${logins.join('\n')}

Data is kept in ${DATA_DIR}; delete that folder to start afresh. Ctrl+C stops everything.`);

await once(process, 'SIGINT');
await preview.stop();
await stack.stop();

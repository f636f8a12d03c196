import { once } from 'node:events';
import { createServer } from 'node:http';
import { confirmationLinkSentTo, newMember, newOperator } from '@tendnest/dev/cast';
import { MovableClock } from '@tendnest/dev/clock';
import { startInbox } from '@tendnest/dev/inbox';
import { freePort } from '@tendnest/dev/ports';
import { Stack } from '@tendnest/dev/stack';
import { serviceRoutes } from '@tendnest/shared';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { scratchDatabase, scratchFolder, serve } from '../support/command';
import { nginxForFile } from '../support/nginx';

// nginx speaks TLS and takes the login, asks the doorman about it, and passes the mail to the inbox.

const [USER, PASSWORD] = ['app@care.example', 'p@ss/w:rd#1'];
const inbox = await startInbox({ clock: new MovableClock(new Date()) });
afterAll(() => inbox.stop());

const logins = [];
beforeEach(() => void logins.splice(0));
const doorman = createServer(({ headers }, response) => {
  logins.push([headers['auth-user'], headers['auth-pass'], headers['auth-ssl']]);
  response.writeHead(200, {
    'Auth-Status': headers['auth-pass'] === PASSWORD ? 'OK' : 'Wrong password',
    'Auth-Server': '127.0.0.1',
    'Auth-Port': new URL(inbox.settings.SMTP_URL).port,
  });
  response.end();
});
await once(doorman.listen(0, '127.0.0.1'), 'listening');
afterAll(() => doorman.close());

const ports = { starttls: await freePort(), tls: await freePort(), clear: await freePort() };
const certificate = await nginxForFile(`mail {
  auth_http 127.0.0.1:${doorman.address().port}; xclient off;
  ssl_certificate tls.pem; ssl_certificate_key tls.key;
  server { listen 127.0.0.1:${ports.starttls}; protocol smtp; starttls on; }
  server { listen 127.0.0.1:${ports.tls} ssl; protocol smtp; }
  server { listen 127.0.0.1:${ports.clear}; protocol smtp; }
}`);

const addressOf = (scheme, listener) =>
  `${scheme}://${[USER, PASSWORD].map(encodeURIComponent).join(':')}@127.0.0.1:${ports[listener]}`;

test.each([
  ['smtp', 'starttls'],
  ['smtps', 'tls'],
])('%s:// logs in over %s, and the mail arrives', async (scheme, listener) => {
  const server = await serve({
    DATABASE_URL: await scratchDatabase(),
    DATA_DIR: await scratchFolder(),
    PUBLIC_URL: 'https://care.example',
    MAIL_FROM: USER,
    SMTP_URL: addressOf(scheme, listener),
    NODE_EXTRA_CA_CERTS: certificate,
  });
  const { email } = await newMember(server);
  expect(await confirmationLinkSentTo({ inbox }, email)).toContain('https://care.example/');
  expect(logins).toEqual([[USER, PASSWORD, 'on']]);
});

test.each([
  ['has no STARTTLS', addressOf('smtp', 'clear'), 'STARTTLS'],
  ['is asked to skip TLS', `${addressOf('smtp', 'clear')}?ignoreTLS=true`, 'STARTTLS'],
  ['has a certificate that is not trusted', addressOf('smtp', 'starttls'), 'certificate'],
])('a server that %s never gets the password, and the operator is told', async (_, url, cause) => {
  const stack = await Stack.start({ settings: { SMTP_URL: url } });
  onTestFinished(() => stack.stop());
  const [operator] = await Promise.all([newOperator(stack), newMember(stack)]);
  await stack.settle();
  expect(logins).toEqual([]);
  expect((await operator.call(serviceRoutes.deliveryFaults)).items).toMatchObject([
    { channel: 'mail', fault: expect.stringContaining(cause), messages: 1 },
  ]);
});

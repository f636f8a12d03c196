import { newMember } from '@tendnest/dev/cast';
import { Log } from '@tendnest/server/platform';
import { meRoutes, MINUTE_MS, placeRoutes } from '@tendnest/shared';
import { beforeEach, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const logged = [];
const stack = await stackForFile({
  settings: { REQUESTS_PER_MINUTE: '200' },
  log: new Log('info', { write: (line) => logged.push(line) }),
});
beforeEach(() => stack.advance(MINUTE_MS));

test.each([
  ['too large', JSON.stringify({ email: 'a'.repeat(300_000) }), 413, '256 KB at most'],
  ['nested too deep', `{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400, '16 levels'],
  ['cut short', '{"email":', 400, 'could not be read'],
])('a body that is %s is refused with the cause', async (_, body, status, cause) => {
  const headers = { 'content-type': 'application/json' };
  const response = await stack.nobody.fetch('/auth/sign-up', { method: 'POST', headers, body });
  expect(response.status).toBe(status);
  expect((await response.json()).message).toContain(cause);
});

test('a caller past the request limit waits for the next minute, and others do not', async () => {
  const [busy, other] = [await newMember(stack), await newMember(stack)];
  await stack.advance(MINUTE_MS);
  for (let sent = 0; sent < 200; sent += 1) await busy.call(meRoutes.read);

  const refused = await busy.fetch('/me');
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60']);
  expect((await refused.json()).message).toBe(
    'The limit is 200 requests a minute. Try again in 1 minute.'
  );
  expect((await other.fetch('/me')).status).toBe(200);
  await stack.advance(MINUTE_MS);
  expect((await busy.fetch('/me')).status).toBe(200);
});

test('the log is JSON, and holds no password, token, email or search', async () => {
  const member = await newMember(stack);
  await member.call(placeRoutes.search, { query: { q: 'Alder Lane' } });
  await stack.settle();

  expect(logged.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: 'GET /places', status: 200, caller: member.id })
  );
  const secrets = [member.password, member.accessToken, member.email, 'Alder'];
  expect(secrets.filter((secret) => logged.join().includes(secret))).toEqual([]);
});

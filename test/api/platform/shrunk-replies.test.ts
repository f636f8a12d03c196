import { gzipSync } from 'node:zlib';
import * as cast from '@tendnest/dev/cast';
import { familyRoutes, serviceRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const client = await cast.newClient(stack);
const child = {
  name: 'Zoë',
  kind: 'child',
  ageYears: 2,
  notes: 'Naps at noon. '.repeat(60).trim(),
};
await client.call(familyRoutes.addDependant, { body: child });

const readFamily = (headers, as = client) => as.fetch(familyRoutes.mine.path, { headers });
const encodingOf = ({ headers }) => headers.get('content-encoding');
const lengthOf = ({ headers }) => Number(headers.get('content-length'));
const holding = ({ headers }) => ({ 'if-none-match': headers.get('etag') });

test('JSON of a kilobyte or more is compressed, for those who ask alone', async () => {
  const plain = await readFamily({ 'accept-encoding': 'identity' });
  const packed = await readFamily({ 'accept-encoding': 'gzip, deflate, br' });
  expect([encodingOf(plain), encodingOf(packed)]).toEqual([null, 'gzip']);
  expect(lengthOf(packed)).toBeLessThan(lengthOf(plain) / 2);
  expect(packed.headers.get('vary')).toBe('accept-encoding');
  expect(holding(packed)).toEqual(holding(plain));
  expect(await packed.json()).toEqual(await plain.json());
  expect(encodingOf(await readFamily({ 'accept-encoding': 'gzip;q=0' }))).toBeNull();
  expect(encodingOf(await client.fetch('/health'))).toBeNull();
});

test('an unchanged read is answered 304, and neither answer may be stored', async () => {
  const first = await readFamily();
  const again = await readFamily(holding(first));
  expect([again.status, await again.text(), encodingOf(again)]).toEqual([304, '', null]);
  for (const { headers } of [first, again]) expect(headers.get('cache-control')).toBe('no-store');

  await client.call(familyRoutes.addDependant, { body: { ...child, name: 'Otto' } });
  const changed = await readFamily(holding(first));
  expect([changed.status, await changed.text()]).toEqual([200, expect.stringContaining('Otto')]);
});

test("a tag opens nothing, and hides neither a refusal nor a write's answer", async () => {
  const refused = await readFamily(holding(await readFamily()), stack.nobody);
  expect(refused.status).toBe(401);
  expect((await readFamily(holding(refused), stack.nobody)).status).toBe(401);

  const rename = (headers) =>
    client.fetch('/me', {
      method: 'PATCH',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify({ displayName: 'Dana Reyes' }),
    });
  expect((await rename(holding(await rename()))).status).toBe(200);
});

test('files, pages and exports go as they are', async () => {
  const [caregiver, operator] = [await cast.newCaregiver(stack), await cast.newOperator(stack)];
  const { url } = await cast.upload(
    caregiver,
    'intro_video',
    await cast.sampleVideo({ bytes: 50_000 })
  );
  const paths = [
    url,
    '/delete-account',
    '/operator/money/ledger.csv?from=2027-01-01&to=2027-04-01',
  ];
  for (const path of paths) {
    const response = await (path === url ? caregiver : operator).fetch(path);
    expect([path, response.status, encodingOf(response)]).toEqual([path, 200, null]);
    await response.arrayBuffer();
  }
  const headers = { range: 'bytes=0-1499', 'accept-encoding': 'gzip' };
  const part = await caregiver.fetch(url, { headers });
  expect([part.status, encodingOf(part), lengthOf(part)]).toEqual([206, null, 1500]);
});

test('no reply with a token or a secret in it is compressed', async () => {
  const { paths } = await client.call(serviceRoutes.openApi);
  const secrets = Object.values(paths)
    .flatMap(Object.values)
    .filter(({ responses }) => /(token|secret)":/i.test(JSON.stringify(responses[200]?.content)));
  expect(secrets.map(({ operationId }) => operationId)).toContain('postAuthRefresh');
  expect(secrets.filter(({ responses }) => responses[200].headers['Content-Encoding'])).toEqual([]);
});

test('a compressed request is not unpacked', async () => {
  const response = await client.fetch(familyRoutes.addDependant.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: gzipSync(JSON.stringify(child)),
  });
  expect(response.status).toBe(400);
});

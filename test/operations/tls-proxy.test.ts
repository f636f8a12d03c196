import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import * as cast from '@tendnest/dev/cast';
import { freePort } from '@tendnest/dev/ports';
import { REPOSITORY } from '@tendnest/dev/programs';
import { MEGABYTE, newMessageEvent, sendMessageRequest } from '@tendnest/shared';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { nginxForFile } from '../support/nginx';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const host = `127.0.0.1:${await freePort()}`;

/** The manual's own lines, with only addresses and paths changed. */
async function documentedSetUp() {
  const manual = await readFile(join(REPOSITORY, 'docs/deployment.md'), 'utf8');
  let [, lines] = /```nginx\n(.*?)```/s.exec(manual);
  for (const [documented, here] of Object.entries({
    '127.0.0.1:4000': new URL(stack.url).host,
    'listen 443': `listen ${host}`,
    '/etc/ssl/care.example.com': 'tls',
  })) {
    expect(lines).toContain(documented);
    lines = lines.replaceAll(documented, here);
  }
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`
  );
  return `http { access_log off; ${tempPaths.join('')} ${lines} }`;
}

const ca = await readFile(await nginxForFile(await documentedSetUp()));
const [client, caregiver] = await Promise.all([cast.newClient(stack), cast.newCaregiver(stack)]);

async function throughProxy(method, path, headers, body) {
  const authorization = `Bearer ${caregiver.accessToken}`;
  const options = { ca, method, headers: { ...headers, authorization } };
  const [response] = await once(request(`https://${host}${path}`, options).end(body), 'response');
  return response;
}

test('the documented nginx set-up carries a socket both ways', async () => {
  await cast.invite(client, await cast.postJob(client, { start: '2027-03-05T18:00' }), caregiver);
  const socket = io(`https://${host}`, {
    ca,
    auth: { token: client.accessToken },
    transports: ['websocket'],
  });
  onTestFinished(() => socket.close());
  const draft = { localId: randomUUID(), recipientId: caregiver.id, text: 'Are you free?' };
  expect(await socket.emitWithAck(sendMessageRequest.name, draft)).toMatchObject({ ok: true });

  const heard = [];
  socket.on(newMessageEvent.name, ({ text }) => heard.push(text));
  await cast.sendMessage(caregiver, client, 'I am');
  await expect.poll(() => heard, { timeout: 10_000 }).toContain('I am');
});

test('it carries a 100 MB upload, and a range of it back', async () => {
  const video = await cast.sampleVideo({
    seconds: 90,
    framesPerSecond: 30,
    bytes: 99.9 * MEGABYTE,
  });
  const fields = new FormData();
  fields.append('file', new Blob([video]), 'hello.mp4');
  const form = new Response(fields);
  const uploaded = await throughProxy(
    'POST',
    '/media?purpose=intro_video',
    Object.fromEntries(form.headers),
    Buffer.from(await form.arrayBuffer())
  );
  expect(uploaded.statusCode).toBe(200);

  const part = await throughProxy('GET', (await json(uploaded)).url, { range: 'bytes=0-0' });
  expect(part.resume().statusCode).toBe(206);
  expect(part.headers['content-range'].split('/')[1] / MEGABYTE).toBeCloseTo(100, 0);
  expect(part.headers['strict-transport-security']).toBe('max-age=31536000');
});

test('it passes on a compressed reply, and a 304', async () => {
  const first = await throughProxy('GET', '/openapi.json', { 'accept-encoding': 'gzip' });
  expect(await json(first.pipe(createGunzip()))).toHaveProperty('paths');
  const again = await throughProxy('GET', '/openapi.json', { 'if-none-match': first.headers.etag });
  expect(again.resume().statusCode).toBe(304);
});

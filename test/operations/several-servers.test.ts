import { once } from 'node:events';
import { request } from 'node:http';
import * as cast from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import { freePort } from '@tendnest/dev/ports';
import { startObjectStore } from '@tendnest/dev/s3';
import { authRoutes, newMessageEvent } from '@tendnest/shared';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase, scratchFolder, serve, tendnest } from '../support/command';
import { download } from '../support/stored-files';
import { Stack } from '@tendnest/dev/stack';

test('servers started together share migrations, files, sockets and sign-outs', async () => {
  const store = await startObjectStore();
  onTestFinished(() => store.stop());
  const shared = { ...store.settings, DATABASE_URL: await scratchDatabase() };
  const [east, west] = await Promise.all(
    [1, 2].map(async () => serve({ ...shared, DATA_DIR: await scratchFolder() }))
  );

  const client = await cast.newClient(east);
  const caregiver = await cast.newCaregiver(west);
  const photo = await cast.upload(caregiver, 'profile_photo', cast.samplePhoto());
  expect(await download(client, photo.url)).toEqual(await download(caregiver, photo.url));

  const job = await cast.postJob(client, { start: new Date(Date.now() + 1e8) });
  await cast.invite(client, job, caregiver);
  const socket = io(west.url, {
    auth: { token: caregiver.accessToken },
    transports: ['websocket'],
  });
  await once(socket, 'connect');
  const heard = once(socket, newMessageEvent.name);
  await cast.sendMessage(client, caregiver, 'Across the servers');
  expect(JSON.stringify(await heard)).toContain('Across the servers');

  const closed = once(socket, 'disconnect');
  await new Visitor(east.url, caregiver.accessToken).call(authRoutes.signOut);
  expect((await closed)[0]).toBe('io server disconnect');
});

test('servers share their limits, and fire each deadline once between them', async () => {
  const settings = { DATABASE_URL: await scratchDatabase(), REQUESTS_PER_MINUTE: '300' };
  const east = await Stack.start({ settings });
  const west = await Stack.start({ settings, clock: east.clock });
  onTestFinished(() => Promise.all([east.stop(), west.stop()]));
  const client = await cast.newClient(east);

  const jobs = 15;
  for (let posted = 0; posted < jobs; posted += 1)
    await cast.postJob(client, { start: '2027-03-01T18:00' });
  east.clock.set(new Date('2027-03-03T00:00:00Z'));
  await Promise.all([east.settle(), west.settle()]);
  const { items } = await (await client.fetch('/notifications?limit=100')).json();
  expect(items.filter(({ subject }) => subject?.type === 'job')).toHaveLength(jobs);

  const [atEast, atWest] = [east, west].map(({ url }) => new Visitor(url, client.accessToken));
  while ((await atEast.fetch('/me')).ok);
  // Polling sends far fewer requests than the limit, so only the other server's count can end it.
  await expect
    .poll(async () => (await atWest.fetch('/me')).status, { interval: 500, timeout: 30_000 })
    .toBe(429);

  const guess = (stack) =>
    stack.nobody
      .call(authRoutes.signIn, { body: { email: client.email, password: 'a wrong guess' } })
      .catch(({ status }) => status);
  while ((await guess(east)) === 401);
  expect(await guess(west)).toBe(429);
});

test('metrics stay off the public port, and a stopping server finishes its requests', async () => {
  const METRICS_PORT = String(await freePort());
  const server = await serve({
    METRICS_PORT,
    DATA_DIR: await scratchFolder(),
    DATABASE_URL: await scratchDatabase(),
  });
  const metrics = `http://127.0.0.1:${METRICS_PORT}/metrics`;
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  expect(await (await fetch(metrics)).text()).toContain(
    'tendnest_request_duration_seconds_count{route="GET /ready",status="200"} 1'
  );

  const signUp = request(`${server.url}/auth/sign-up`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signUp, 'continue');
  const stopped = server.stop();
  await expect.poll(() => fetch(metrics).catch(() => 'closed'), { timeout: 10_000 }).toBe('closed');
  signUp.end(
    JSON.stringify({ displayName: 'Sam', email: 'sam@example.com', password: cast.CAST_PASSWORD })
  );
  const [response] = await once(signUp, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).exitCode).toBe(0);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a port number'],
  [
    { DATABASE_URL: `postgres://tendnest:hunter2@127.0.0.1:${await freePort()}/tendnest` },
    'DATABASE_URL: the database did not open',
  ],
  [
    {
      PAYMENTS_URL: 'https://pay.example',
      PAYMENTS_API_KEY: 'hunter2',
      PAYMENTS_WEBHOOK_KEY: 'hunter2',
      PUBLIC_URL: 'https://care.example',
    },
    'DATABASE_URL: must be set when PAYMENTS_URL is',
  ],
])('a wrong setting stops start-up: %# ', async (settings, message) => {
  const { exitCode, all } = await tendnest(['serve'], settings);
  expect(exitCode).toBe(1);
  expect(all).toContain(message);
  expect(all).not.toMatch(/hunter2|\n\s+at /);
});

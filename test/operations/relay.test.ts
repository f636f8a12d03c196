import * as cast from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import { startPostgres } from '@tendnest/dev/postgres';
import { Stack } from '@tendnest/dev/stack';
import { RealtimeService } from '@tendnest/server/platform';
import { newMessageEvent } from '@tendnest/shared';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

const cluster = await startPostgres({ fsync: 'off' });
const settings = { DATABASE_URL: cluster.url, LOG_LEVEL: 'silent' };
const east = await Stack.start({ settings });
const west = await Stack.start({ settings, clock: east.clock });
afterAll(() => Promise.all([east.stop(), west.stop()]).finally(() => cluster.stop()));

const [client, caregiver] = await Promise.all([cast.newClient(east), cast.newCaregiver(east)]);
await cast.invite(client, await cast.postJob(client, { start: '2027-03-05T18:00' }), caregiver);
const sockets = await Promise.all(
  [east, west].map(({ url }) => cast.openSocket(new Visitor(url, caregiver.accessToken)))
);

const eventually = (read) => expect.poll(read, { timeout: 20_000 });
const readiness = () =>
  Promise.all([east, west].map(async ({ nobody }) => (await nobody.fetch('/ready')).status));
const timesHeard = (words) =>
  sockets.map(
    (socket) => socket.heard(newMessageEvent).filter(({ text }) => text === words).length
  );

test('events of every size around 8,000 bytes reach both servers, in order', async () => {
  const event = { name: 'sized', payload: z.string() };
  const lengths = [200_000, ...Array.from({ length: 300 }, (_, more) => 7750 + more), 1];
  for (const length of lengths) {
    await east.database.transaction(async (tx) =>
      east.server.get(RealtimeService).send(tx, [caregiver.id], event, 'a'.repeat(length))
    );
  }
  await eventually(() =>
    sockets.map((socket) => socket.heard(event).map(({ length }) => length))
  ).toEqual([lengths, lengths]);
});

test('a server without its LISTEN connection is not ready, and catches up when it is back', async () => {
  const admin = new pg.Client(new URL('template1', cluster.url).href);
  await admin.connect();
  onTestFinished(() => admin.end());
  // Full pools need no new connection, so only the listeners are kept out.
  await Promise.all(
    [east, west].flatMap(({ database }) =>
      Array.from({ length: 10 }, () => database.manager.query('SELECT pg_sleep(0.05)'))
    )
  );
  await admin.query('ALTER DATABASE postgres ALLOW_CONNECTIONS false');
  await admin.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE query LIKE 'LISTEN%'"
  );
  await eventually(readiness).toEqual([503, 503]);
  await cast.sendMessage(client, caregiver, 'Meanwhile');
  await eventually(() => timesHeard('Meanwhile')).toEqual([1, 0]);

  await admin.query('ALTER DATABASE postgres ALLOW_CONNECTIONS true');
  await eventually(() => timesHeard('Meanwhile')).toEqual([1, 1]);
  await eventually(readiness).toEqual([200, 200]);
});

test.each(['first', 'second', 'third'])(
  'after a %s crash of PostgreSQL, a message reaches the same sockets on both servers',
  async (words) => {
    await cluster.crashAndRestart();
    await cast.sendMessage(client, caregiver, words);
    await eventually(() => timesHeard(words)).toEqual([1, 1]);
    await eventually(readiness).toEqual([200, 200]);
  }
);

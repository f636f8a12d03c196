import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newMember, openSocket, renameMember } from '@tendnest/dev/cast';
import { Visitor } from '@tendnest/dev/http';
import { cableTo, createDatabase } from '@tendnest/dev/postgres';
import { authRoutes, meRoutes } from '@tendnest/shared';
import { afterAll, expect, test } from 'vitest';
import { scratchFolder, serve, tendnest } from '../support/command';
import { stackForFile } from '../support/stack';

const { TEST_POSTGRES_URL, TEST_DATABASE_TEMPLATE } = process.env;
const database = await createDatabase(TEST_POSTGRES_URL, TEST_DATABASE_TEMPLATE);
afterAll(() => database.drop());
const cable = await cableTo(database.url);
afterAll(() => cable.cut());

const DATABASE_TIMEOUT_SECONDS = '1';
const hurried = await stackForFile({
  settings: { DATABASE_URL: cable.url, DATABASE_TIMEOUT_SECONDS, LOG_LEVEL: 'silent' },
});
const patient = await stackForFile({
  settings: { DATABASE_URL: database.url, DATABASE_TIMEOUT_SECONDS: '0' },
  clock: hurried.clock,
});
const member = await newMember(hurried);
const UNAVAILABLE = { status: 503, code: 'database_unavailable' };

test('a slow query is cancelled', async () => {
  await expect(hurried.database.manager.query('SELECT pg_sleep(60)')).rejects.toThrow(
    /statement timeout|no answer/
  );
  const sleepers = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event = 'PgSleep'`;
  await expect
    .poll(() => patient.database.manager.query(sleepers), { timeout: 10_000 })
    .toEqual([]);
});

test('a request that waits too long for a lock gets 503', async () => {
  await patient.database.transaction(async ({ manager }) => {
    await manager.query('SELECT FROM users FOR UPDATE');
    await expect(renameMember(member, 'Sam Reed')).rejects.toMatchObject(UNAVAILABLE);
  });
  await renameMember(member, 'Sam Reed');
});

test('a transaction that is left idle loses its locks', async () => {
  const idle = hurried.database.transaction(async (tx) => {
    await tx.lock('contested');
    await patient.database.transaction((other) => other.lock('contested'));
  });
  await expect(idle).rejects.toThrow(/released|idle-in-transaction/);
});

test('when all connections go silent, one timeout brings back requests and live events', async () => {
  const socket = await openSocket(member);
  const fillPool = () =>
    Promise.all(
      Array.from({ length: 10 }, () => hurried.database.manager.query('SELECT pg_sleep(0.05)'))
    );
  await fillPool();

  cable.silence();
  const unanswered = member.call(meRoutes.read).catch((refusal) => refusal);
  await new Visitor(patient.url, member.accessToken).call(authRoutes.signOut);
  expect(await unanswered).toMatchObject(UNAVAILABLE);
  await expect(fillPool()).resolves.toHaveLength(10);
  expect(await socket.closed).toBe('io server disconnect');
});

test('migration, backup and import outlast the timeouts', async () => {
  const DATA_DIR = await scratchFolder();
  const settings = { DATABASE_URL: database.url, DATABASE_TIMEOUT_SECONDS, DATA_DIR };
  const streets = join(DATA_DIR, 'streets.csv');
  await writeFile(streets, 'LON,LAT,NUMBER,STREET,CITY\n-70.25,43.66,12,Alder Lane,Portland\n');
  const overdue = `SELECT FROM pg_stat_activity WHERE datname = current_database()
    AND wait_event_type = 'Lock' AND query_start < now() - interval '1.5 seconds'`;

  const { commands, serving } = await patient.database.transaction(async ({ manager }) => {
    await manager.query('LOCK migrations');
    const started = {
      serving: serve(settings),
      commands: [
        ['migrate'],
        ['backup', join(DATA_DIR, 'backup')],
        ['addresses', 'import', streets],
      ].map((args) => tendnest(args, settings)),
    };
    await expect
      .poll(() => patient.database.manager.query(overdue), { timeout: 60_000, interval: 200 })
      .toHaveLength(4);
    return started;
  });
  expect((await Promise.all(commands)).map(({ exitCode }) => exitCode)).toEqual([0, 0, 0]);
  await serving;
});

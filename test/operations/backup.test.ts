import { readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import * as cast from '@tendnest/dev/cast';
import { commandTime, MovableClock } from '@tendnest/dev/clock';
import { Stack } from '@tendnest/dev/stack';
import { caregiverRoutes, mediaPath, MINUTE_MS } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase, scratchFolder, tendnest } from '../support/command';
import { download, filesOn } from '../support/stored-files';

const manifestOf = async (folder) =>
  JSON.parse(await readFile(join(folder, 'manifest.json'), 'utf8'));

async function recordsIn(folder) {
  const records = {};
  for (const table of Object.keys((await manifestOf(folder)).rowsByTable)) {
    const lines = gunzipSync(await readFile(join(folder, `${table}.jsonl.gz`))).toString();
    records[table] = lines.split('\n').sort();
  }
  return records;
}

test('a backup carries an embedded database and its files over to PostgreSQL', async () => {
  const scratch = await scratchFolder();
  const [first, second] = [join(scratch, 'first'), join(scratch, 'second')];
  const embedded = { DATA_DIR: await scratchFolder() };
  const postgres = { DATA_DIR: await scratchFolder(), DATABASE_URL: await scratchDatabase() };

  const before = await Stack.start({ keepIn: embedded.DATA_DIR });
  const client = await cast.newClient(before, { displayName: 'Zoë "Z" O\'Neil \\ 🌿' });
  const caregiver = await cast.newCaregiver(before);
  await cast.setUsualWeek(caregiver);
  const past = await cast.bookSession(client, caregiver, { start: '2027-03-01T18:00' });
  await cast.completeSession(before, caregiver, past);
  await cast.reviewSession(client, past, { stars: 4, text: 'One line,\r\nand\u2028another.' });
  const held = await cast.bookSession(client, caregiver, { start: '2027-03-02T18:00' });
  const profile = await client.call(caregiverRoutes.profile, { params: caregiver });
  const photo = await download(client, profile.photoUrl);
  expect((await tendnest(['backup', first], embedded)).all).toContain('Stop it first');
  await before.stop();

  expect((await tendnest(['backup', first], embedded)).all).toMatch(
    /^Saved \d+ records and 2 files/
  );
  expect((await tendnest(['backup', first], embedded)).all).toContain('is not empty');
  expect((await tendnest(['restore', first], postgres)).all).toMatch(
    /^Restored \d+ records and 2 files/
  );
  expect((await tendnest(['restore', first], postgres)).all).toContain('already holds data');
  await tendnest(['backup', second], postgres);
  expect(await recordsIn(second)).toEqual({
    ...(await recordsIn(first)),
    restores: ['', expect.stringContaining('"reconciled_at": null')],
  });

  const clock = new MovableClock(before.clock.now());
  const after = await Stack.start({ keepIn: embedded.DATA_DIR, clock, settings: postgres });
  onTestFinished(() => after.stop());
  const withProvider = {
    ...postgres,
    PUBLIC_URL: after.url,
    ...after.sandbox.settings,
    ...commandTime(clock),
  };
  expect((await tendnest(['payments', 'reconcile'], withProvider)).all).toContain(
    'Adopted 0 changes, and listed 0'
  );
  const [sameClient, sameCaregiver] = await Promise.all(
    [client, caregiver].map(({ email }) => cast.signInMember(after, email))
  );
  expect(await sameClient.call(caregiverRoutes.profile, { params: caregiver })).toEqual(profile);
  expect(await download(sameClient, profile.photoUrl)).toEqual(photo);
  await cast.completeSession(after, sameCaregiver, held);
  expect(await cast.readSession(sameClient, held)).toMatchObject({ paymentStatus: 'captured' });

  const fresh = { DATA_DIR: await scratchFolder(), DATABASE_URL: await scratchDatabase() };
  const restoreSecond = async () => (await tendnest(['restore', second], fresh)).all;
  const manifest = await manifestOf(second);
  await truncate(join(second, 'users.jsonl.gz'), 100);
  expect(await restoreSecond()).toContain('nothing was restored: users did not load');
  const migrations = [...manifest.migrations, 'Later1900000000000'];
  await writeFile(join(second, 'manifest.json'), JSON.stringify({ ...manifest, migrations }));
  expect(await restoreSecond()).toContain('A newer release made this backup');
  await rm(join(second, 'files'), { recursive: true });
  expect(await restoreSecond()).toContain('its files are not those');
  expect((await tendnest(['backup', join(scratch, 'third')], fresh)).all).toContain(
    'no Tendnest data'
  );
});

test('a photo replaced during a backup opens after the restore, and is deleted later', async () => {
  const folder = join(await scratchFolder(), 'backup');
  const live = { DATA_DIR: await scratchFolder(), DATABASE_URL: await scratchDatabase() };
  const stack = await Stack.start({ settings: live });
  onTestFinished(() => stack.stop());
  const maya = await cast.newCaregiver(stack);
  const [old] = (await maya.call(caregiverRoutes.mine)).photos;
  const photo = await download(maya, mediaPath(old.id));

  // A locked table stops the backup after its instant, and before it copies any file.
  const { backup, replacement } = await stack.database.transaction(async (tx) => {
    await tx.rows(sql`LOCK ads`);
    const backup = tendnest(['backup', folder], live);
    const waiting = sql`SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
    await expect.poll(() => tx.row(waiting), { timeout: 60_000 }).toBeDefined();
    const replacement = await cast.upload(maya, 'profile_photo', cast.samplePhoto());
    await maya.call(caregiverRoutes.change, { body: { photoIds: [replacement.id] } });
    await stack.settle();
    return { backup, replacement };
  });
  expect(await backup).toMatchObject({ exitCode: 0 });
  expect((await maya.fetch(mediaPath(old.id))).status).toBe(404);
  await stack.advance(10 * MINUTE_MS);
  expect((await filesOn(stack)).join()).not.toContain(old.id);

  const fresh = { DATA_DIR: await scratchFolder(), DATABASE_URL: await scratchDatabase() };
  expect(await tendnest(['restore', folder], fresh)).toMatchObject({ exitCode: 0 });
  const restored = await Stack.start({ settings: fresh });
  onTestFinished(() => restored.stop());
  expect(await download(restored.nobody, mediaPath(old.id))).toEqual(photo);
  expect((await filesOn(restored)).join()).not.toContain(replacement.id);
});

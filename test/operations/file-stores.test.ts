import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { newMember, samplePhoto, upload } from '@tendnest/dev/cast';
import { startObjectStore } from '@tendnest/dev/s3';
import { openFileStore, Settings } from '@tendnest/server/platform';
import { MEGABYTE } from '@tendnest/shared';
import pMap from 'p-map';
import { afterAll, describe, expect, test } from 'vitest';
import { stackForFile } from '../support/stack';
import { download, keysIn } from '../support/stored-files';

const objectStore = await startObjectStore();
afterAll(() => objectStore.stop());
const DATA_DIR = await mkdtemp(join(tmpdir(), 'tendnest-files-'));
afterAll(() => rm(DATA_DIR, { recursive: true }));
const stack = await stackForFile({ settings: { ...objectStore.settings, LOG_LEVEL: 'silent' } });

describe.each([
  ['on disk', await openFileStore(new Settings({ DATA_DIR }))],
  ['on an S3-compatible server', await openFileStore(new Settings(objectStore.settings))],
])('files %s', (_, store) => {
  test('are stored from a stream, read whole or in part, listed and deleted', async () => {
    expect(await keysIn(store)).toEqual([]);
    const content = randomBytes(11 * MEGABYTE);
    await store.put('a/b/large', Readable.from(content));
    expect((await buffer(await store.read('a/b/large'))).equals(content)).toBe(true);
    const range = { start: 5 * MEGABYTE - 3, end: 5 * MEGABYTE + 3 };
    expect(await buffer(await store.read('a/b/large', range))).toEqual(
      content.subarray(range.start, range.end + 1)
    );
    expect(await Readable.from(store.list()).toArray()).toEqual([
      { key: 'a/b/large', bytes: content.length },
    ]);

    await store.delete('a/b/large');
    await store.delete('a/b/large');
    expect(await store.read('a/b/large')).toBeUndefined();
  });

  test('are never left half written', async () => {
    async function* breaksOff() {
      yield Buffer.alloc(6 * MEGABYTE);
      throw new Error('The source broke off');
    }
    await expect(store.put('a/half', Readable.from(breaksOff()))).rejects.toThrow('broke off');
    expect(await store.read('a/half')).toBeUndefined();
    expect(await keysIn(store)).toEqual([]);
  });

  test('are all listed, beyond one page of a thousand', async () => {
    const keys = Array.from({ length: 1010 }, (_, index) => `many/${index % 3}/${index}`).sort();
    await pMap(keys, (key) => store.put(key, Readable.from(Buffer.from(key))), { concurrency: 16 });
    expect(await keysIn(store)).toEqual(keys);
  });
});

test('the server says when its file storage is away, and carries on once it is back', async () => {
  const maya = await newMember(stack, { role: 'caregiver' });
  const { url } = await upload(maya, 'profile_photo', samplePhoto());
  const photo = await download(maya, url);
  await objectStore.restart(async () => {
    await expect(upload(maya, 'profile_photo', samplePhoto())).rejects.toMatchObject({
      status: 503,
      code: 'storage_unavailable',
    });
    const refused = await maya.fetch(url);
    expect([refused.status, refused.headers.get('cache-control')]).toEqual([503, 'no-store']);
  });
  expect(await download(maya, url)).toEqual(photo);
  await expect(upload(maya, 'profile_photo', samplePhoto())).resolves.toMatchObject({
    kind: 'photo',
  });
});

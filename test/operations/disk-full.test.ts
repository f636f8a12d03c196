import { once } from 'node:events';
import { readdir, symlink } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { newMember, renameMember, samplePhoto, sampleVideo, upload } from '@tendnest/dev/cast';
import { REPOSITORY } from '@tendnest/dev/programs';
import { Settings } from '@tendnest/server/platform';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/stack';

/** Linux answers every write to it as a full disk does. */
const FULL_DISK = '/dev/full';
const TRY_LATER = { status: 503, code: 'storage_unavailable' };

const stack = await stackForFile({ settings: { LOG_LEVEL: 'silent' } });
const incoming = join(stack.server.get(Settings).values.DATA_DIR, 'incoming');
const maya = await newMember(stack, { role: 'caregiver' });

/** Sends a file once the named one of its working files has been pointed at the full disk. */
async function uploadWithNoRoomFor(workingFile, purpose, content) {
  const sending = request(`${stack.url}/media?purpose=${purpose}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${maya.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  });
  sending.flushHeaders();
  await expect.poll(() => readdir(incoming), { timeout: 30_000 }).toHaveLength(1);
  await symlink(FULL_DISK, join(incoming, (await readdir(incoming))[0], workingFile));
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  sending.write(content);
  const [response] = await once(sending.end('\r\n--edge--'), 'response');
  return { status: response.statusCode, ...(await json(response)) };
}

test.each([
  ['receiving a file', 'received', 'intro_video', () => sampleVideo({ bytes: 5e6 })],
  ['scaling a small photo', 'received.full', 'chat_image', () => samplePhoto()],
  ['scaling a large one', 'received.card', 'chat_image', () => samplePhoto({ width: 30_000 })],
  ['repacking a video', 'received.mp4', 'intro_video', () => sampleVideo()],
])(
  'a disk that fills while %s gives 503, and a later try works',
  async (_, file, purpose, make) => {
    const content = await make();
    expect(await uploadWithNoRoomFor(file, purpose, content)).toMatchObject(TRY_LATER);
    expect(await readdir(incoming)).toEqual([]);
    expect(await upload(maya, purpose, content)).toHaveProperty('url');
  }
);

test("the database's full disk gives 503", async () => {
  await stack.database.manager.query(`
    CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE disk_full; END $$;
    CREATE TRIGGER no_room BEFORE UPDATE ON users EXECUTE FUNCTION no_room()`);
  await expect(renameMember(maya, 'Maya Obi')).rejects.toMatchObject(TRY_LATER);
});

test('a log on a full disk does not end the process', async () => {
  const script = `
    const { Log } = await import('./apps/server/dist/platform.js');
    new Log('info').info('one line');
    setTimeout(() => console.error('still running'), 50);`;
  const { stderr } = await execa({
    cwd: REPOSITORY,
    input: script,
  })`sh -c ${`"$0" --input-type=module > ${FULL_DISK}`} ${process.execPath}`;
  expect(stderr).toContain('still running');
});

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newCaregiver, newMember, upload } from '@tendnest/dev/cast';
import { requireProgram } from '@tendnest/dev/programs';
import { caregiverRoutes, mediaPath } from '@tendnest/shared';
import { execa } from 'execa';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/command';
import { heicOf } from '../support/heic';
import { stackForFile } from '../support/stack';
import { download } from '../support/stored-files';

const [ffmpeg, ffprobe] = [requireProgram('ffmpeg'), requireProgram('ffprobe')];
const stack = await stackForFile();

/** Red, green, blue, two tones of skin, and grey. */
const COLOURS = [190, 30, 30, 30, 190, 30, 30, 30, 190, 224, 172, 150, 110, 70, 50, 128, 128, 128];
const STRIPES = COLOURS.length / 3;

const stripes = () =>
  sharp(Buffer.from(COLOURS), { raw: { width: STRIPES, height: 1, channels: 3 } })
    .resize(STRIPES * 64, 64, { kernel: 'nearest' })
    .png();

/** How far, out of 255, the middle of any stripe is from its colour. No profile is heeded. */
async function worstError(picture) {
  const middles = await sharp(picture, { ignoreIcc: true })
    .extract({ left: 0, top: 32, width: STRIPES * 64, height: 1 })
    .removeAlpha()
    .raw()
    .toBuffer();
  const seen = (index) => middles[(Math.floor(index / 3) * 64 + 32) * 3 + (index % 3)];
  return Math.max(...COLOURS.map((wanted, index) => Math.abs(seen(index) - wanted)));
}

async function firstFrameOf(input) {
  const run = execa({ input, encoding: 'buffer', stripFinalNewline: false });
  return (await run`${ffmpeg} -i - -frames:v 1 -pix_fmt rgb24 -c:v png -f image2pipe -`).stdout;
}

/** Ten bits of BT.2020, with white at 203 cd/m², as a phone records. */
async function hdrRecording(transfer) {
  const cwd = await scratchFolder();
  const toHdr = `format=gbrp,zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=limited:npl=203`;
  await execa({ cwd, input: await stripes().toBuffer() })`${ffmpeg} -i -
    -vf ${`loop=4:1,${toHdr},format=yuv420p10le`} -c:v libx265 -crf 8 -tag:v hvc1
    -color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc -movflags +faststart hdr.mov`;
  return readFile(join(cwd, 'hdr.mov'));
}

test.each([
  ['HLG', 'arib-std-b67'],
  ['PQ', 'smpte2084'],
])('the copy and the poster of an %s video show its colours in BT.709', async (_, transfer) => {
  const video = await hdrRecording(transfer);
  expect(await worstError(await firstFrameOf(video))).toBeGreaterThan(40);
  const maya = await newCaregiver(stack, { video });
  await stack.settle();

  const { url, posterUrl } = (await maya.call(caregiverRoutes.mine)).video;
  const copy = await download(maya, url);
  const { stdout } = await execa({ input: copy })`${ffprobe} -v error -of json -show_streams -`;
  expect(JSON.parse(stdout).streams).toMatchObject([
    { pix_fmt: 'yuv420p', color_transfer: 'bt709', color_primaries: 'bt709', color_space: 'bt709' },
  ]);
  expect(await worstError(await firstFrameOf(copy))).toBeLessThan(8);
  expect(await worstError(await download(maya, posterUrl))).toBeLessThan(8);
});

test.each([
  ['HEIC', heicOf],
  ['JPEG', (png) => sharp(png).keepIccProfile().jpeg({ quality: 100 }).toBuffer()],
])('a %s in Display P3 comes out in sRGB', async (_, encode) => {
  const inP3 = await stripes().withIccProfile('p3').toBuffer();
  expect(await worstError(inP3)).toBeGreaterThan(40);
  const maya = await newMember(stack, { role: 'caregiver' });
  const { id } = await upload(maya, 'chat_image', await encode(inP3));
  for (const variant of ['full', 'card']) {
    expect(await worstError(await download(maya, mediaPath(id, variant)))).toBeLessThan(8);
  }
});

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newCaregiver, sampleVideo } from '@tendnest/dev/cast';
import { requireProgram } from '@tendnest/dev/programs';
import { caregiverRoutes, mediaPath } from '@tendnest/shared';
import { execa } from 'execa';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/command';
import { stackForFile } from '../support/stack';
import { download } from '../support/stored-files';

const [ffmpeg, ffprobe] = [requireProgram('ffmpeg'), requireProgram('ffprobe')];
const stack = await stackForFile();

async function probe(input) {
  const { stdout } = await execa({
    input,
  })`${ffprobe} -v error -of json -show_streams -show_format -`;
  return JSON.parse(stdout);
}

/** As a phone held upright records: HEVC stored sideways, with sound and a location. */
async function phoneRecording() {
  const cwd = await scratchFolder();
  await execa({ cwd })`${ffmpeg} -f lavfi -i testsrc=size=1920x1080:rate=5 -f lavfi -i sine -t 1
    -c:v libx265 -preset ultrafast -pix_fmt yuv420p -tag:v hvc1 -c:a aac sideways.mov`;
  await execa({
    cwd,
  })`${ffmpeg} -i sideways.mov -c copy -metadata location=+43.6591-070.2568/ tagged.mov`;
  const recording = await readFile(join(cwd, 'tagged.mov'));
  // The first track's display matrix; ffmpeg's own option for it differs between versions.
  const matrix = recording.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((cell, index) => recording.writeInt32BE(cell << 16, matrix + index * 4));
  return recording;
}

async function videoOnceConverted(video) {
  const maya = await newCaregiver(stack, { video });
  await stack.settle();
  return (await maya.call(caregiverRoutes.mine)).video;
}

test('a phone recording gains an upright 720p H.264 copy and a poster, with no location', async () => {
  const recording = await phoneRecording();
  expect(recording.includes('+43.6591')).toBe(true);
  const { id, url, posterUrl, width, height } = await videoOnceConverted(recording);
  expect([url, width, height]).toEqual([mediaPath(id, '720p'), 1080, 1920]);

  const [copy, original] = [
    await download(stack.nobody, url),
    await download(stack.nobody, mediaPath(id)),
  ];
  expect((await probe(copy)).streams).toMatchObject([
    { codec_name: 'h264', pix_fmt: 'yuv420p', width: 720, height: 1280 },
    { codec_name: 'aac' },
  ]);
  expect((await probe(original)).streams).toMatchObject([
    { codec_name: 'hevc', codec_tag_string: 'hvc1' },
    { codec_name: 'aac' },
  ]);
  for (const file of [copy, original]) {
    expect(file.includes('+43.6591')).toBe(false);
    expect(file.subarray(0, file.indexOf('mdat')).includes('moov')).toBe(true);
  }
  const poster = await sharp(await download(stack.nobody, posterUrl)).metadata();
  expect(poster).toMatchObject({ format: 'webp', width: 720, height: 1280 });
});

test('a video that ffmpeg cannot read stays as it was recorded', async () => {
  const video = await sampleVideo();
  const parameterSets = video.indexOf('avcC') + 16;
  const { id, url, posterUrl } = await videoOnceConverted(
    video.fill(0x01, parameterSets, parameterSets + 2)
  );
  expect([url, posterUrl]).toEqual([mediaPath(id), null]);
});

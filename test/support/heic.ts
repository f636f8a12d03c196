import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { requireProgram } from '@tendnest/dev/programs';
import { execa } from 'execa';
import sharp from 'sharp';
import { scratchFolder } from './command';

const uint = (bytes, value) => Buffer.from(value.toString(16).padStart(2 * bytes, '0'), 'hex');
const NO_FLAGS = uint(4, 0);
const [ONE, ZERO] = [uint(2, 1), uint(2, 0)];

function box(name, ...parts) {
  const content = Buffer.concat([name, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([uint(4, content.length + 4), content]);
}

function boxIn(file, name) {
  const start = file.indexOf(name) - 4;
  return file.subarray(start, start + file.readUInt32BE(start));
}

/** A HEIC with a PNG's pixels and colour profile: ffmpeg's one HEVC frame, as item 1 of a HEIF. */
export async function heicOf(png) {
  const { width, height, icc } = await sharp(png).metadata();
  const cwd = await scratchFolder();
  await execa({ cwd, input: png })`${requireProgram('ffmpeg')} -i - -pix_fmt yuvj420p
    -colorspace smpte170m -c:v libx265 -x265-params lossless=1 frame.mp4`;
  const video = await readFile(join(cwd, 'frame.mp4'));
  const frame = boxIn(video, 'mdat');
  const brands = box('ftyp', 'heic', NO_FLAGS, 'mif1heic');
  const extent = [uint(4, brands.length + 8), uint(4, frame.length - 8)];
  const properties = [
    boxIn(video, 'hvcC'),
    box('ispe', NO_FLAGS, uint(4, width), uint(4, height)),
    box('colr', 'prof', icc),
  ];
  const meta = box(
    'meta',
    NO_FLAGS,
    box('hdlr', NO_FLAGS, uint(4, 0), 'pict', Buffer.alloc(13)),
    box('pitm', NO_FLAGS, ONE),
    box('iloc', NO_FLAGS, [0x44, 0], ONE, ONE, ZERO, ONE, ...extent),
    box('iinf', NO_FLAGS, ONE, box('infe', [2, 0, 0, 0], ONE, ZERO, 'hvc1\0')),
    box('iprp', box('ipco', ...properties), box('ipma', NO_FLAGS, uint(4, 1), ONE, [3, 0x81, 2, 3]))
  );
  return Buffer.concat([brands, frame, meta]);
}

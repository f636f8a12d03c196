import { readFile } from 'node:fs/promises';
import { lengthObjection, MEGABYTE } from '@tendnest/shared';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { move } from 'piscina';
import { isCutShort } from './cut-short';

const PHONE_CODECS = ['avc', 'hevc', 'vp9', 'av1'];
const LONGEST_SIDE_PX = 8192;
const ROOM_FOR_INDEX = 16 * MEGABYTE;

// Its remarks on a damaged file would break the log's one JSON object per line.
Logging.level = LogLevel.Silent;

export type Repacked =
  { objection: string } | { width: number; height: number; durationSeconds: number } | 'unplayable';

/** Upright RGBA pixels, handed over without a copy. */
export async function decodeHeic(path: string): Promise<unknown> {
  const { default: decode } = await import('heic-decode');
  const { data } = await decode({ buffer: await readFile(path) });
  return move(data);
}

/** Copies picture and sound into an MP4 that has its index first, and no tags or other tracks. */
export async function repackVideo({ from, to }: { from: string; to: string }): Promise<Repacked> {
  const input = new Input({ source: new FilePathSource(from), formats: [MP4, QTFF] });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track || !PHONE_CODECS.includes((await track.getCodec()) ?? '')) return 'unplayable';
    const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
    if (Math.max(width, height) > LONGEST_SIDE_PX) {
      return {
        objection: `This video is ${width} by ${height} pixels. The limit is ${LONGEST_SIDE_PX} a side.`,
      };
    }
    // Measured from the frames, since a header can state any length.
    const durationSeconds = await input.computeDuration();
    const objection = lengthObjection(durationSeconds);
    if (objection) return { objection };
    if (await isCutShort(from)) throw new Error('The file ends before its last frame');

    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(to, { chunkSize: 2 ** 20 }),
    });
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
    });
    if (!conversion.isValid || conversion.discardedTracks.length > 0) return 'unplayable';
    // An index that names the same bytes many times over would otherwise fill the disk.
    const mostBytes = (await input.source.getSize()) + ROOM_FOR_INDEX;
    output.target.on('write', ({ end }) => end > mostBytes && conversion.cancel());
    await conversion.execute();
    return { width, height, durationSeconds };
  } finally {
    input.dispose();
  }
}

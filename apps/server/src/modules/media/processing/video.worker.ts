import { lengthObjection, MEGABYTE } from '@tendnest/shared';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { isCutShort } from './cut-short';
import type { Verdict } from './prepared';
import { answerServer } from './worker-process';

const PHONE_CODECS = ['avc', 'hevc', 'vp9', 'av1'];
const LONGEST_SIDE_PX = 8192;
const ROOM_FOR_INDEX = 16 * MEGABYTE;

/** Copies picture and sound into an MP4 that has its index first, and no tags or other tracks. */
async function repackVideo({ path }: { path: string }): Promise<Verdict> {
  const full = `${path}.mp4`;
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF] });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track || !PHONE_CODECS.includes((await track.getCodec()) ?? '')) return 'unplayable';
    const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
    if (Math.max(width, height) > LONGEST_SIDE_PX) {
      return {
        overLimit: `This video is ${width} by ${height} pixels. The limit is ${LONGEST_SIDE_PX} a side.`,
      };
    }
    // Measured from the frames, since a header can state any length.
    const durationSeconds = await input.computeDuration();
    const objection = lengthObjection(durationSeconds);
    if (objection) return { overLimit: objection };
    if (await isCutShort(path)) throw new Error('The file ends before its last frame');

    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(full, { chunkSize: 2 ** 20 }),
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
    return { width, height, durationSeconds, variants: { full } };
  } finally {
    input.dispose();
  }
}

await answerServer(repackVideo);

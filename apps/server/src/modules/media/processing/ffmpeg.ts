import which from 'which';
import { runWithinMemoryCap } from './memory-cap';

const CPU_LIMIT_SECONDS = 20 * 60;
const INPUT = '-v error -protocol_whitelist file -f mp4 -i full.mp4';
const SHORT_SIDE = 'trunc(min(720,min(iw,ih))/2)*2';
const TO_720P = `scale='if(gt(iw,ih),-2,${SHORT_SIDE})':'if(gt(iw,ih),${SHORT_SIDE},-2)'`;

/** HLG and PQ, by ffmpeg's names. */
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

/** Both kinds of HDR are defined on BT.2020, and put white paper at 203 cd/m² (ITU-R BT.2408). */
const toneMapFrom = (transfer: string): string =>
  [
    `setparams=color_trc=${transfer}:color_primaries=bt2020:colorspace=bt2020nc`,
    'zscale=transfer=linear:npl=203,format=gbrpf32le,zscale=primaries=bt709',
    // Faces and all else below 80 % of white stay as they are; highlights roll off into the rest.
    'tonemap=mobius:param=0.8:desat=0',
    'zscale=transfer=bt709:matrix=bt709:range=limited,format=yuv420p',
    'sidedata=delete',
  ].join();

function conversionOf(transfer: string): string {
  const isHdr = HDR_TRANSFERS.includes(transfer);
  const picture = isHdr ? `${TO_720P},${toneMapFrom(transfer)}` : TO_720P;
  return [
    `-nostdin -timelimit ${CPU_LIMIT_SECONDS} -filter_threads 2 -threads 2 ${INPUT}`,
    `-map_metadata -1 -vf ${picture} -fpsmax 30 -pix_fmt yuv420p -threads 2`,
    ...(isHdr ? ['-color_primaries bt709 -color_trc bt709 -colorspace bt709'] : []),
    '-c:v libx264 -preset veryfast -crf 24 -maxrate 2500k -bufsize 5000k',
    '-c:a aac -b:a 96k -ac 2 -movflags +faststart 720p.mp4',
    // The most typical of the opening frames, since the very first is often black.
    `-vf trim=end_frame=45,${picture},thumbnail=45 -frames:v 1 poster.png`,
  ].join(' ');
}

export async function isFfmpegInstalled(): Promise<boolean> {
  const paths = ['ffmpeg', 'ffprobe'].map((program) => which(program, { nothrow: true }));
  return (await Promise.all(paths)).every(Boolean);
}

/** Makes `720p.mp4` and `poster.png` from the folder's `full.mp4`. */
export async function convertVideoIn(cwd: string, signal: AbortSignal): Promise<void> {
  const run = (program: string, args: string): Promise<string> =>
    runWithinMemoryCap(program, args.split(' '), { cwd, signal, killSignal: 'SIGKILL' });
  const { streams } = JSON.parse(
    await run('ffprobe', `${INPUT} -select_streams v -show_entries stream=color_transfer -of json`)
  ) as { streams: { color_transfer?: string }[] };
  await run('ffmpeg', conversionOf(streams[0]?.color_transfer ?? ''));
}

import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';
import { decoderRecord, FRAME, keyFrame } from './h264';

interface VideoWishes {
  seconds?: number;
  framesPerSecond?: number;
  /** The frames are padded until the file is about this large. */
  bytes?: number;
  container?: 'mp4' | 'mov';
  rotation?: Rotation;
  /** As a camera writes it: "+43.6591-070.2568/". */
  location?: string;
}

/** A playable H.264 video with its index at the end, as a camera leaves it. */
export async function sampleVideo({
  seconds = 3,
  framesPerSecond = 1,
  bytes = 0,
  container = 'mp4',
  rotation,
  location,
}: VideoWishes = {}): Promise<Buffer> {
  const Format = container === 'mov' ? MovOutputFormat : Mp4OutputFormat;
  const target = new BufferTarget();
  const output = new Output({ format: new Format({ fastStart: false }), target });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation });
  if (location) output.setMetadataTags({ raw: { '©xyz': location } });
  await output.start();

  const decoderConfig = {
    codec: 'avc1.42c01e',
    codedWidth: FRAME.width,
    codedHeight: FRAME.height,
    description: decoderRecord(),
  };
  const frames = Math.ceil(seconds * framesPerSecond);
  const each = seconds / frames;
  for (let index = 0; index < frames; index += 1) {
    const packet = new EncodedPacket(keyFrame(index, bytes / frames), 'key', index * each, each);
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}

import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';

/** The signature and the IHDR chunk. */
const PNG_HEADER_BYTES = 33;

/**
 * Says which colours bare pixels stand for, so that sharp converts them to sRGB. It takes a source
 * profile only from inside a file, so they pass through a PNG that has one.
 */
export async function inProfile(pixels: Sharp, profile: Buffer): Promise<Sharp> {
  const content = Buffer.concat([Buffer.from('source\0\0'), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from('iCCP'), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  const png = await pixels.png({ compressionLevel: 0 }).toBuffer();
  return sharp(
    Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)])
  );
}

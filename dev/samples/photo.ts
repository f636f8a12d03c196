import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = Buffer.of(8, 2, 0, 0, 0);

const uint32 = (value: number): Buffer => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function chunk(name: string, ...content: Buffer[]): Buffer {
  const named = Buffer.concat([Buffer.from(name), ...content]);
  return Buffer.concat([uint32(named.length - name.length), named, uint32(crc32(named))]);
}

/** A PNG of one colour. */
export function samplePhoto({ width = 48, height = 48, colour = '#7FB7AE' } = {}): Buffer {
  const row = Buffer.concat([Buffer.of(0), Buffer.alloc(width * 3, colour.slice(1), 'hex')]);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(width), uint32(height), EIGHT_BIT_RGB),
    chunk('IDAT', deflateSync(Buffer.alloc(row.length * height, row))),
    chunk('IEND'),
  ]);
}

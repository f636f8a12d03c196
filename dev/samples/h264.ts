// The least H.264 that players accept: every frame is a key frame of uncompressed blocks.

const BLOCKS_ACROSS = 3;
const BLOCKS_DOWN = 2;
const BASELINE_PROFILE = [66, 0xc0, 30];
const STOP = 0x80;

export const FRAME = { width: BLOCKS_ACROSS * 16, height: BLOCKS_DOWN * 16 };

function golomb(value: number): string {
  const digits = (value + 1).toString(2);
  return digits.padStart(2 * digits.length - 1, '0');
}

/** Numbers are written as Exp-Golomb codes and strings as they are, padded to whole bytes. */
function packed(...fields: (number | string)[]): number[] {
  const bits = fields.map((field) => (typeof field === 'number' ? golomb(field) : field)).join('');
  return (bits.match(/.{1,8}/g) ?? []).map((byte) => parseInt(byte.padEnd(8, '0'), 2));
}

function withLength(unit: Buffer): Buffer {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(unit.length);
  return Buffer.concat([length, unit]);
}

/** The `avcC` record: one sequence and one picture parameter set. */
export function decoderRecord(): Uint8Array {
  const size = [BLOCKS_ACROSS - 1, BLOCKS_DOWN - 1];
  const sequence = [0x67, ...BASELINE_PROFILE, ...packed(0, 0, 2, 1, '0', ...size, '11001')];
  const picture = [0x68, ...packed(0, 0, '00', 0, 0, 0, '000', 0, 0, 0, '0001')];
  const header = [1, ...BASELINE_PROFILE, 0xff, 0xe1];
  return Uint8Array.of(
    ...header,
    0,
    sequence.length,
    ...sequence,
    1,
    0,
    picture.length,
    ...picture
  );
}

/** A teal frame whose brightness follows its index, filled up to about `bytes`. */
export function keyFrame(index: number, bytes: number): Buffer {
  const UNCOMPRESSED = 25;
  const samples = [
    ...Buffer.alloc(256, 90 + (index % 16) * 5),
    ...Buffer.alloc(64, 138),
    ...Buffer.alloc(64, 84),
  ];
  const blocks = Array.from({ length: BLOCKS_ACROSS * BLOCKS_DOWN }, (_, block) => [
    ...packed(...(block === 0 ? [0, 7, 0, '0000', index % 2, '00', 0] : []), UNCOMPRESSED),
    ...samples,
  ]);
  const slice = withLength(Buffer.from([0x65, ...blocks.flat(), STOP]));
  const spare = Math.floor(bytes) - slice.length - 4;
  if (spare < 2) return slice;
  const filler = Buffer.alloc(spare, 0xff)
    .fill(0x0c, 0, 1)
    .fill(STOP, spare - 1);
  return Buffer.concat([slice, withLength(filler)]);
}

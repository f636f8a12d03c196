import { expect, test } from 'vitest';
import { PayloadReader, toPayloads } from './notify-payloads';

test('a message of any length travels in payloads of under 8,000 bytes, no two alike', () => {
  const reader = new PayloadReader();
  const lengths = [0, 5900, 7980, 11_830, 100_000].flatMap((from) =>
    Array.from({ length: 40 }, (_, more) => from + more)
  );
  for (const message of lengths.map((length) => `${'a'.repeat(length)}🐕`)) {
    const payloads = toPayloads(message);
    expect(Math.max(...payloads.map((payload) => Buffer.byteLength(payload)))).toBeLessThan(8000);
    // PostgreSQL delivers equal payloads of one transaction only once.
    expect([...new Set(payloads)].flatMap((payload) => reader.read(payload) ?? [])).toEqual([
      message,
    ]);
  }
});

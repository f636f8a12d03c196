import { openPeeps } from '@dicebear/collection';
import { createAvatar, type StyleOptions } from '@dicebear/core';
import sharp from 'sharp';

/** A drawn portrait, always the same for a seed. Open Peeps is by Pablo Stanley (CC0). */
export function samplePortrait(
  seed: string,
  looks: StyleOptions<openPeeps.Options> = {}
): Promise<Buffer> {
  const drawing = createAvatar(openPeeps, {
    seed,
    size: 800,
    face: ['smile', 'calm'],
    head: ['bun', 'longAfro', 'longCurly', 'medium2', 'mediumBangs', 'twists'],
    maskProbability: 0,
    accessoriesProbability: 0,
    facialHairProbability: 0,
    backgroundColor: ['cfe8e3', 'fde7c8', 'dbe6fb', 'f6dde3'],
    ...looks,
  });
  return sharp(Buffer.from(drawing.toString())).jpeg().toBuffer();
}

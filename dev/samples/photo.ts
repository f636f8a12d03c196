import sharp from 'sharp';

/** A JPEG of one colour. */
export function samplePhoto({ width = 48, height = 48, colour = '#7FB7AE' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

import sharp from 'sharp';

/** A made-up identity card, as a JPEG. */
export async function sampleIdCard(name: string, portrait: Buffer): Promise<Buffer> {
  const card = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400">
    <rect width="640" height="400" fill="#eef2f7"/><rect width="640" height="76" fill="#334e7a"/>
    <g font-family="Inter, Helvetica, Arial, sans-serif" font-size="26" fill="#0f172a">
      <text x="32" y="48" fill="#fff">SPECIMEN IDENTITY CARD</text>
      <text x="260" y="170" font-weight="700">${name}</text>
      <text x="260" y="225">Born 4 May 1984</text>
    </g>
  </svg>`;
  const face = await sharp(portrait).resize(200, 250).toBuffer();
  return sharp(Buffer.from(card))
    .composite([{ input: face, left: 32, top: 112 }])
    .jpeg()
    .toBuffer();
}

import { basename } from 'node:path';
import sharp from 'sharp';

const SHEET_WIDTH = 2000;
const GAP = 10;
const CAPTION = 24;

const LAYOUTS = {
  phone: { columns: 5, rows: 2, height: 844 },
  desk: { columns: 2, rows: 3, height: 620 },
};

/** Lays pictures out under their names, on as many sheets as they need. Returns the files. */
export async function contactSheets(
  pictures: string[],
  layout: keyof typeof LAYOUTS,
  prefix: string
): Promise<string[]> {
  const { columns, rows, height } = LAYOUTS[layout];
  const width = SHEET_WIDTH / columns - GAP;
  const sheets: string[] = [];
  for (let first = 0; first < pictures.length; first += columns * rows) {
    const group = pictures.slice(first, first + columns * rows);
    const cells = group.map(async (picture, index) => {
      const left = (index % columns) * (width + GAP) + GAP / 2;
      const top = Math.floor(index / columns) * (height + CAPTION);
      const caption = `<svg width="${width}" height="${CAPTION}"><text y="17" fill="white"
        font-family="sans-serif" font-size="14">${basename(picture, '.png')}</text></svg>`;
      const input = await sharp(picture)
        .resize(width, height, { fit: 'inside', withoutEnlargement: true })
        .toBuffer();
      return [
        { input: Buffer.from(caption), left, top },
        { input, left, top: top + CAPTION },
      ];
    });
    const size = {
      width: Math.min(group.length, columns) * (width + GAP),
      height: Math.ceil(group.length / columns) * (height + CAPTION) + GAP,
    };
    const file = `${prefix}.${layout}-${sheets.length + 1}.png`;
    await sharp({ create: { ...size, channels: 3, background: '#52525B' } })
      .composite((await Promise.all(cells)).flat())
      .toFile(file);
    sheets.push(file);
  }
  return sheets;
}

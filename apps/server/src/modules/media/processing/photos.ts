import { readFile, writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { Verdict } from './prepared';
import type { PhotoSizes } from '../uploads/purposes.rules';

const MEGAPIXEL_LIMIT = 210;
/** For HEIC, AVIF and progressive files, which can only be decoded whole, in memory. */
const UNSTREAMED_MEGAPIXEL_LIMIT = 52;
const LIGHT_PIXELS = 1_000_000;
const CARD_QUALITIES = [75, 55, 35];
const LOWEST_QUALITY = 15;

// Every file is read once, so a cache would only hold memory.
sharp.cache(false);

export interface PhotoTask {
  path: string;
  sizes: PhotoSizes;
}

function open(path: string): Sharp {
  // Some cameras write JPEGs with harmless flaws, which the default level would refuse.
  return sharp(path, { limitInputPixels: false, autoOrient: true, failOn: 'truncated' });
}

/** Whether it takes little memory to decode. Only the header is read. */
export async function isLight(path: string): Promise<boolean> {
  const { width, height, format } = await open(path).metadata();
  return format !== 'heif' && width * height <= LIGHT_PIXELS;
}

async function decodeHeic(path: string): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: await readFile(path) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function cardOf(photo: Sharp, sizes: PhotoSizes): Promise<Buffer> {
  const { cardPx, cardFit, cardBudgetKb } = sizes;
  const { width, height } = await photo.metadata();
  if (cardFit === 'cover' && height > width) {
    // In an upright portrait the face is above the middle.
    photo.extract({ left: 0, top: Math.floor((height - width) / 4), width, height: width });
  }
  photo.resize(cardPx, cardPx, { fit: cardFit, withoutEnlargement: true });
  for (const quality of CARD_QUALITIES) {
    const card = await asWebp(photo, quality);
    if (card.length <= cardBudgetKb * 1024) return card;
  }
  return asWebp(photo, LOWEST_QUALITY);
}

function asWebp(photo: Sharp, quality: number): Promise<Buffer> {
  return photo.webp({ quality, effort: 3 }).toBuffer();
}

async function placeholderOf(photo: Sharp): Promise<string> {
  const { data, info } = await photo
    .resize(32, 32, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Every variant is made from bare pixels, so no tag of the original can reach it. */
export async function preparePhoto({ path, sizes }: PhotoTask): Promise<Verdict> {
  const header = await open(path).metadata();
  const isUnstreamed = header.format === 'heif' || header.isProgressive;
  const limit = isUnstreamed ? UNSTREAMED_MEGAPIXEL_LIMIT : MEGAPIXEL_LIMIT;
  const megapixels = Math.ceil((header.width * header.height) / 1e6);
  if (megapixels > limit) {
    return { overLimit: `This photo has ${megapixels} megapixels. The limit is ${limit}.` };
  }

  const original = header.compression === 'hevc' ? await decodeHeic(path) : open(path);
  const { data, info } = await original
    .resize(sizes.fullPx, sizes.fullPx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } });
  const variants = { full: `${path}.full`, card: `${path}.card` };
  await writeFile(variants.full, await asWebp(pixels(), 80));
  await writeFile(variants.card, await cardOf(pixels(), sizes));
  return { width, height, placeholder: await placeholderOf(pixels()), variants };
}

import { readFile, writeFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { inProfile } from './colour-profile';
import type { Verdict } from './prepared';
import type { PhotoSizes } from '../uploads/purposes.rules';

const MEGAPIXEL_LIMIT = 210;
/** For HEIC, WebP and progressive files, which are decoded whole, in memory. */
const UNSTREAMED_MEGAPIXEL_LIMIT = 52;
/** AVIF is too, and takes the most memory for each pixel. */
const AVIF_MEGAPIXEL_LIMIT = 26;
const LIGHT_PIXELS = 1_000_000;
const LIGHT_WIDTH_PX = 4096;
const CARD_QUALITIES = [75, 55, 35, 15];
/** Softens even pure noise to about half the budget. */
const LAST_RESORT = { quality: 15, blurSigma: 3 };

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
  return format !== 'heif' && width * height <= LIGHT_PIXELS && width <= LIGHT_WIDTH_PX;
}

function megapixelLimitOf({ format, compression, isProgressive }: Metadata): number {
  if (compression === 'av1') return AVIF_MEGAPIXEL_LIMIT;
  const isUnstreamed = format === 'heif' || format === 'webp' || isProgressive;
  return isUnstreamed ? UNSTREAMED_MEGAPIXEL_LIMIT : MEGAPIXEL_LIMIT;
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
  return asWebp(photo.blur(LAST_RESORT.blurSigma), LAST_RESORT.quality);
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
  const limit = megapixelLimitOf(header);
  const megapixels = Math.ceil((header.width * header.height) / 1e6);
  if (megapixels > limit) {
    return { overLimit: `This photo has ${megapixels} megapixels. The limit is ${limit}.` };
  }

  const isHeic = header.compression === 'hevc';
  const scaled = (isHeic ? await decodeHeic(path) : open(path))
    .resize(sizes.fullPx, sizes.fullPx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  const photo = isHeic && header.icc ? await inProfile(scaled, header.icc) : scaled;
  const { data, info } = await photo.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } });
  const variants = { full: `${path}.full`, card: `${path}.card` };
  await writeFile(variants.full, await asWebp(pixels(), 80));
  await writeFile(variants.card, await cardOf(pixels(), sizes));
  return { width, height, placeholder: await placeholderOf(pixels()), variants };
}

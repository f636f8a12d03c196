import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { inMemory, overLimit, type Content, type Prepared } from './prepared';
import type { PhotoSizes } from './purposes';

const MEGAPIXEL_LIMIT = 210;
/** For HEIC and progressive files, which can only be decoded whole, in memory. */
const UNSTREAMED_MEGAPIXEL_LIMIT = 52;
const CARD_QUALITIES = [75, 55, 35];
const LOWEST_QUALITY = 15;

// Every file is read once, so a cache would only hold memory.
sharp.cache(false);

async function openUpright(
  path: string,
  decodeHeic: () => Promise<Uint8ClampedArray>
): Promise<Sharp> {
  // Some cameras write JPEGs with harmless flaws, which the default level would refuse.
  const photo = sharp(path, { limitInputPixels: false, autoOrient: true, failOn: 'truncated' });
  const { width, height, compression, isProgressive } = await photo.metadata();
  const isHeic = compression === 'hevc';
  const limit = isHeic || isProgressive ? UNSTREAMED_MEGAPIXEL_LIMIT : MEGAPIXEL_LIMIT;
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels > limit) {
    throw overLimit(`This photo has ${megapixels} megapixels. The limit is ${limit}.`);
  }
  return isHeic ? sharp(await decodeHeic(), { raw: { width, height, channels: 4 } }) : photo;
}

async function cardOf(photo: Sharp, sizes: PhotoSizes): Promise<Content> {
  const { cardPx, cardFit, cardBudgetKb } = sizes;
  const { width, height } = await photo.metadata();
  if (cardFit === 'cover' && height > width) {
    // In an upright portrait the face is above the middle.
    photo.extract({ left: 0, top: Math.floor((height - width) / 4), width, height: width });
  }
  photo.resize(cardPx, cardPx, { fit: cardFit, withoutEnlargement: true });
  for (const quality of CARD_QUALITIES) {
    const card = await asWebp(photo, quality);
    if (card.size <= cardBudgetKb * 1024) return card;
  }
  return asWebp(photo, LOWEST_QUALITY);
}

async function asWebp(photo: Sharp, quality: number): Promise<Content> {
  return inMemory(await photo.webp({ quality, effort: 3 }).toBuffer());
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
export async function preparePhoto(
  path: string,
  sizes: PhotoSizes,
  decodeHeic: () => Promise<Uint8ClampedArray>
): Promise<Prepared> {
  const original = await openUpright(path, decodeHeic);
  const { data, info } = await original
    .resize(sizes.fullPx, sizes.fullPx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } });
  return {
    width,
    height,
    placeholder: await placeholderOf(pixels()),
    variants: { full: await asWebp(pixels(), 80), card: await cardOf(pixels(), sizes) },
  };
}

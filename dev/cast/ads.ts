import { adRoutes, type AdDraft, type ManagedAd } from '@tendnest/shared';
import type { Visitor } from '../http';
import { samplePhoto, upload } from './media';

/** The app shows the picture three times as wide as it is high. */
export async function newAd(
  operator: Visitor,
  { picture, ...overrides }: Partial<AdDraft> & { picture?: Uint8Array } = {}
): Promise<ManagedAd> {
  const image = await upload(
    operator,
    'ad_image',
    picture ?? (await samplePhoto({ width: 1080, height: 360 }))
  );
  return operator.call(adRoutes.create, {
    body: {
      title: 'First aid for parents, in one Saturday',
      link: 'https://first-aid.example/courses',
      imageId: image.id,
      ...overrides,
    },
  });
}

import { any, at, EITHER, MEMBER, open, operators } from '../row';

export default function rows({ things }) {
  const { ad } = things;
  const advert = { title: 'Swim', link: 'https://swim.example', imageId: ad.imageId };
  return {
    'GET /media/:id/:variant': open({ params: { id: things.evidence.id, variant: 'full' } }),
    'POST /media': any(EITHER, { query: { purpose: 'chat_image' } }),
    'GET /ads': any(MEMBER),
    'POST /operator/media': operators(),
    'GET /operator/ads': operators(),
    'POST /operator/ads': operators({ body: advert }),
    'PUT /operator/ads/:id': operators(at(ad, advert)),
    'DELETE /operator/ads/:id': operators(at(ad)),
  };
}

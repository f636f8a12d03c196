import {
  reviewHighlightsFor,
  type CareType,
  type reviewRoutes,
  type RouteRequest,
} from '@tendnest/shared';
import { nth } from '../dice';

const PRAISE: Record<CareType, string[]> = {
  babysitter: [
    'Asleep on time and the dishes done. We were asked at breakfast when NAME is coming back.',
    'NAME sent a photo at bedtime, so we could relax and finish our meal for once.',
    'There were tears when we left and none two minutes later. NAME has the knack.',
    'They built a cardboard boat that we are now not allowed to throw away.',
    'Read our notes before arriving and asked good questions. Completely trustworthy.',
    'Calm, kind and five minutes early.',
    'Our first evening out in months, and we never once checked our phones.',
  ],
  nanny: [
    'NAME kept to the nap times exactly and left a lovely note about the day.',
    'A morning at the library, a proper lunch and a very happy child.',
    'We have learned a few things from watching NAME. Patient, and firm when it matters.',
    'Noticed an earache before we did, and rang straight away.',
  ],
  pet: [
    'Came home to a tired dog and six photos.',
    'Ours is wary of strangers, and NAME won him over in one walk.',
    'Tablet given, paws dried, door locked. Just as asked.',
  ],
  elder: [
    'NAME never rushes and never talks down. That matters more than anything to us.',
    'A hot lunch, a walk to the corner and a clear message to me afterwards.',
    'I have not heard so much laughing in that house for a long time.',
  ],
};

const RESERVATIONS: Record<number, string[]> = {
  4: [
    'All went well. I would have liked a message or two along the way.',
    'Friendly and capable. The kitchen was left a little untidy.',
    'A good first visit, and we would book NAME again.',
  ],
  3: ['Pleasant, but part of our notes was missed and we had to ring to check.'],
};

const STARS = [5, 5, 5, 4, 5, 5, 5, 5, 4, 5, 5, 5, 5, 5, 4, 5, 5, 3, 5];

export function opinionOf(
  name: string,
  careType: CareType,
  turn: number
): RouteRequest<typeof reviewRoutes.submit>['body'] {
  const stars = nth(STARS, turn);
  const words = nth(RESERVATIONS[stars] ?? PRAISE[careType], turn);
  return {
    stars,
    text: turn % 11 === 10 ? '' : words.replace('NAME', name.replace(/ .*/, '')),
    highlights: [0, 2]
      .slice(0, stars - 3)
      .map((step) => nth(reviewHighlightsFor[careType], (turn % 4) + step)),
  };
}

import {
  reviewHighlightsFor,
  type CareType,
  type reviewRoutes,
  type RouteRequest,
} from '@tendnest/shared';
import { nth } from '../dice';
import { REVIEW_TEXTS } from './review-texts';

/** `turn` counts the visits for this type of care. */
export function opinionOf(
  name: string,
  careType: CareType,
  turn: number
): RouteRequest<typeof reviewRoutes.submit>['body'] {
  const written = nth(REVIEW_TEXTS[careType], turn);
  const [stars, words] = typeof written === 'string' ? [5, written] : written;
  return {
    stars,
    text: words.replace('NAME', name.replace(/ .*/, '')),
    highlights: [0, 2]
      .slice(0, stars - 3)
      .map((step) => nth(reviewHighlightsFor[careType], (turn % 4) + step)),
  };
}

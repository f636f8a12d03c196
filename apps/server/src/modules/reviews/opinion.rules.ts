import {
  isPleased,
  reviewHighlightsFor,
  shortcomingsFor,
  type CareType,
  type reviewInput,
} from '@tendnest/shared';
import type { z } from 'zod';
import { Refusal } from '#platform';

export type SentOpinion = z.output<typeof reviewInput>;
type Opinion = Required<SentOpinion>;
type Extras = Pick<Opinion, 'shortcomings' | 'privateNote' | 'wordToOperators'>;

const NO_EXTRAS: Extras = { shortcomings: [], privateNote: '', wordToOperators: '' };

function inOfferedOrder<Tag>(field: string, chosen: Tag[], offered: readonly Tag[]): Tag[] {
  if (chosen.some((tag) => !offered.includes(tag))) {
    throw Refusal.invalid({ [field]: `Choose from the ${field} for this type of care` });
  }
  return offered.filter((tag) => chosen.includes(tag));
}

/** What to store of an opinion. Whatever it leaves out stays as it was. */
export function fitted(sent: SentOpinion, careType: CareType, before = NO_EXTRAS): Opinion {
  const {
    stars,
    text,
    shortcomings = before.shortcomings,
    privateNote = before.privateNote,
  } = sent;
  const wordToOperators = sent.wordToOperators || before.wordToOperators;
  if (before.wordToOperators && wordToOperators !== before.wordToOperators) {
    throw Refusal.invalid({
      wordToOperators:
        'Our team already has your word on this session. To add more, send a report.',
    });
  }
  return {
    stars,
    text,
    privateNote,
    wordToOperators,
    highlights: inOfferedOrder('highlights', sent.highlights, reviewHighlightsFor[careType]),
    shortcomings: isPleased(stars)
      ? []
      : inOfferedOrder('shortcomings', shortcomings, shortcomingsFor[careType]),
  };
}

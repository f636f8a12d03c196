import { z } from 'zod';
import { withFallback, type CareType } from '../basics';

export const reviewHighlightNames = withFallback(
  {
    punctual: 'Punctual',
    communicative: 'Communicative',
    follows_instructions: 'Follows instructions',
    warm: 'Warm and caring',
    playful: 'Playful',
    keeps_routines: 'Keeps routines',
    encourages_learning: 'Encourages learning',
    calm_bedtime: 'Calm at bedtime',
    tidy: 'Leaves it tidy',
    good_with_animals: 'Good with animals',
    good_walks: 'Great walks',
    sends_photos: 'Sends photos',
    patient: 'Patient',
    respectful: 'Respectful',
    good_company: 'Good company',
  },
  'Other praise'
);
export type ReviewHighlight = keyof typeof reviewHighlightNames;

export const reviewHighlightField = z.enum(
  Object.keys(reviewHighlightNames) as ReviewHighlight[],
  'Choose from the highlights offered'
);

const FOR_ANY_CARE = ['punctual', 'communicative', 'warm', 'follows_instructions'] as const;

export const reviewHighlightsFor: Record<CareType, readonly ReviewHighlight[]> = withFallback(
  {
    nanny: [...FOR_ANY_CARE, 'playful', 'keeps_routines', 'encourages_learning'],
    babysitter: [...FOR_ANY_CARE, 'playful', 'calm_bedtime', 'tidy'],
    pet: [...FOR_ANY_CARE, 'good_with_animals', 'good_walks', 'sends_photos'],
    elder: [...FOR_ANY_CARE, 'patient', 'respectful', 'good_company'],
  },
  FOR_ANY_CARE
);

/** What went wrong, in a review of three stars or fewer. */
export const shortcomingNames = withFallback(
  {
    late: 'Arrived late',
    left_early: 'Left early',
    hard_to_reach: 'Hard to reach',
    ignored_instructions: "Didn't follow instructions",
    distracted: 'Distracted',
    unfriendly: 'Unfriendly',
    missed_routine: 'Missed the routine',
    untidy: 'Left a mess',
    short_walk: 'Walk cut short',
    impatient: 'Impatient',
  },
  'Another problem'
);
export type Shortcoming = keyof typeof shortcomingNames;

export const shortcomingField = z.enum(
  Object.keys(shortcomingNames) as Shortcoming[],
  'Choose from the problems offered'
);

const IN_ANY_CARE = [
  'late',
  'left_early',
  'hard_to_reach',
  'ignored_instructions',
  'distracted',
  'unfriendly',
] as const;

export const shortcomingsFor: Record<CareType, readonly Shortcoming[]> = withFallback(
  {
    nanny: [...IN_ANY_CARE, 'missed_routine', 'untidy'],
    babysitter: [...IN_ANY_CARE, 'missed_routine', 'untidy'],
    pet: [...IN_ANY_CARE, 'short_walk', 'untidy'],
    elder: [...IN_ANY_CARE, 'missed_routine', 'impatient'],
  },
  IN_ANY_CARE
);

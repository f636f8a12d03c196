import { z } from 'zod';
import type { CareType } from '../basics';

export const reviewHighlightNames = {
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
};
export type ReviewHighlight = keyof typeof reviewHighlightNames;

export const reviewHighlightField = z.enum(
  Object.keys(reviewHighlightNames) as ReviewHighlight[],
  'Choose from the highlights offered'
);

const FOR_ANY_CARE = ['punctual', 'communicative', 'warm', 'follows_instructions'] as const;

export const reviewHighlightsFor: Record<CareType, readonly ReviewHighlight[]> = {
  nanny: [...FOR_ANY_CARE, 'playful', 'keeps_routines', 'encourages_learning'],
  babysitter: [...FOR_ANY_CARE, 'playful', 'calm_bedtime', 'tidy'],
  pet: [...FOR_ANY_CARE, 'good_with_animals', 'good_walks', 'sends_photos'],
  elder: [...FOR_ANY_CARE, 'patient', 'respectful', 'good_company'],
};

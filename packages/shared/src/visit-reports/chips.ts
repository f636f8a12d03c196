import { z } from 'zod';
import { withFallback, type CareType } from '../basics';

export const visitChipNames = {
  ate_well: 'Ate well',
  ate_little: 'Ate a little',
  did_not_eat: "Didn't eat",
  slept_well: 'Slept well',
  restless: 'Restless',
  did_not_sleep: "Didn't sleep",
  long_walk: 'Long walk',
  short_walk: 'Short walk',
  stayed_in: 'Stayed in',
  medicines_taken: 'All taken',
  medicines_missed: 'Not all taken',
  none_due: 'None due',
  cheerful: 'Cheerful',
  calm: 'Calm',
  unsettled: 'Unsettled',
  unwell: 'Seemed unwell',
};
export type VisitChip = keyof typeof visitChipNames;

export const visitChipField = z.enum(
  Object.keys(visitChipNames) as VisitChip[],
  'Choose from the answers offered'
);

/** A report has at most one chip of each topic. */
export const visitTopics = {
  meals: { name: 'Meals', chips: ['ate_well', 'ate_little', 'did_not_eat'] },
  sleep: { name: 'Sleep', chips: ['slept_well', 'restless', 'did_not_sleep'] },
  walk: { name: 'Walk', chips: ['long_walk', 'short_walk', 'stayed_in'] },
  medicines: { name: 'Medicines', chips: ['medicines_taken', 'medicines_missed', 'none_due'] },
  mood: { name: 'Mood', chips: ['cheerful', 'calm', 'unsettled', 'unwell'] },
} satisfies Record<string, { name: string; chips: VisitChip[] }>;
export type VisitTopic = keyof typeof visitTopics;

export const visitTopicsFor: Record<CareType, readonly VisitTopic[]> = withFallback(
  {
    nanny: ['meals', 'sleep', 'walk', 'medicines', 'mood'],
    babysitter: ['meals', 'sleep', 'medicines', 'mood'],
    pet: ['walk', 'meals', 'medicines', 'mood'],
    elder: ['meals', 'medicines', 'walk', 'sleep', 'mood'],
  },
  ['meals', 'medicines', 'mood']
);

const WORRYING: VisitChip[] = ['did_not_eat', 'medicines_missed', 'unwell'];

interface VisitLine {
  topic: string;
  answer: string;
  isWorrying: boolean;
}

export function visitLines(chosen: VisitChip[]): VisitLine[] {
  return Object.values(visitTopics).flatMap(({ name, chips }) =>
    chips
      .filter((chip) => chosen.includes(chip))
      .map((chip) => ({
        topic: name,
        answer: visitChipNames[chip],
        isWorrying: WORRYING.includes(chip),
      }))
  );
}

import type { CareType, PersonalityTrait } from '@tendnest/shared';

/** What caregivers in one line of work are like, and when they work. */
interface Trade {
  traits: PersonalityTrait[];
  lowestRate: number;
  alsoOffers: CareType;
  hours: [from: number, to: number];
}

export const TRADES: Record<CareType, Trade> = {
  babysitter: {
    traits: ['playful', 'patient', 'creative', 'energetic', 'musical', 'calm'],
    lowestRate: 17,
    alsoOffers: 'nanny',
    hours: [14, 23],
  },
  nanny: {
    traits: ['organised', 'gentle', 'outdoorsy', 'loves_cooking', 'patient', 'creative'],
    lowestRate: 22,
    alsoOffers: 'babysitter',
    hours: [7, 19],
  },
  pet: {
    traits: ['outdoorsy', 'calm', 'energetic', 'gentle', 'organised'],
    lowestRate: 15,
    alsoOffers: 'babysitter',
    hours: [8, 20],
  },
  elder: {
    traits: ['patient', 'good_listener', 'calm', 'loves_cooking', 'chatty', 'gentle'],
    lowestRate: 24,
    alsoOffers: 'pet',
    hours: [8, 18],
  },
};

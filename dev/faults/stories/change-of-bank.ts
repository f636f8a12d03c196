import { giveBankAccount } from '../bank-accounts';
import type { Story } from '../story';
import { somePair } from '../world';

export default {
  timesPerHundredSessions: 3,
  play: (world, dice) => giveBankAccount(world, somePair(world, dice).caregiver, 'alsoWorks'),
} satisfies Story;

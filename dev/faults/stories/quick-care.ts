import { HOUR_MS } from '@tendnest/shared';
import { acceptQuickCare, requestQuickCare } from '../../cast';
import { times } from '../../dice';
import { recordSession } from '../session-acts';
import { beginSessionStory } from '../session-story';
import type { Story } from '../story';
import { somePair } from '../world';

/** Up to three caregivers accept one urgent request at once. */
export default {
  timesPerHundredSessions: 3,
  async play(world, dice): Promise<boolean> {
    const { client } = somePair(world, dice);
    const details = { rate: '25.00', durationMin: 120 };
    const request = await world.tapsOf(client).once(() => requestQuickCare(client, details));
    if (!request) return false;
    // Some answer just as the request expires.
    if (dice.chance(0.2)) await world.timeline.pass(0.5);
    const start = world.timeline.now + HOUR_MS / 2;
    const terms = { heldAs: request.id, start, end: start + 2 * HOUR_MS, rate: 2500 };
    const racers = new Set(times(3).map(() => somePair(world, dice).caregiver));
    const wins = [...racers].map(async (caregiver) => {
      const won = await world
        .tapsOf(caregiver)
        .maybeTwice(() => acceptQuickCare(caregiver, request, 30));
      if (!won) return false;
      const pair = { client, caregiver };
      const session = recordSession(world, pair, {
        ...terms,
        id: won.sessionId,
        bookingId: won.bookingId,
      });
      beginSessionStory(world, pair, session, dice.split());
      return true;
    });
    return (await Promise.all(wins)).includes(true);
  },
} satisfies Story;

import { bookingRequestRoutes, HOUR_MS, REQUEST_WAIT_MS } from '@tendnest/shared';
import { acceptRequest, requestBooking } from '../../cast';
import { recordSession } from '../session-acts';
import { beginSessionStory } from '../session-story';
import type { Story } from '../story';
import { somePair } from '../world';

/** A caregiver's yes to a request meets its withdrawal, its lapse, or both. */
export default {
  timesPerHundredSessions: 8,
  async play(world, dice): Promise<boolean> {
    const { timeline, record } = world;
    const pair = somePair(world, dice);
    const { client, caregiver } = pair;
    const tap = world.tapsOf(client, caregiver);
    const start = timeline.now + dice.pick([3, 30, 60]) * HOUR_MS;
    const details = { start: new Date(start), durationMin: 60, rate: '17.00' };
    const request = await tap.once(() => requestBooking(client, caregiver, details));
    if (request?.state !== 'waiting') return false;

    const lapsesAt = Math.min(start, timeline.now + REQUEST_WAIT_MS);
    await timeline.until(dice.pick([timeline.now, lapsesAt - HOUR_MS, lapsesAt]));
    const params = { id: request.id };
    const [booked, withdrawn] = await Promise.all([
      tap.maybeTwice(() => acceptRequest(caregiver, request)),
      dice.chance(0.6) &&
        tap.succeeds(() => client.call(bookingRequestRoutes.withdraw, { params })),
    ]);
    if (!booked) return true;
    if (withdrawn || timeline.now >= lapsesAt) {
      record.findings.push(['acknowledgedLost', 1, `the end of request ${request.id}`]);
    }
    const session = recordSession(world, pair, {
      id: booked.sessionId,
      bookingId: booked.bookingId,
      heldAs: request.id,
      start,
      end: start + HOUR_MS,
      rate: 1700,
    });
    beginSessionStory(world, pair, session, dice.split());
    return true;
  },
} satisfies Story;

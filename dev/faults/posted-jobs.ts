import {
  bookingRoutes,
  calendarDayOf,
  centsToDecimal,
  DAY_MS,
  HOUR_MS,
  type BookingToConfirm,
  type PaymentOutcome,
} from '@tendnest/shared';
import { answerChallenge, applyTo, postJob, type Client, type JobDetails } from '../cast';
import type { Dice } from '../dice';
import { confirmedSessions, type SessionRecord } from './record';
import { recordSession } from './session-acts';
import { beginSessionStory } from './session-story';
import { somePair, type Pair, type World } from './world';

// On either side of the 24-hour, 48-hour and 108-hour rules.
const HOURS_AHEAD = [0.5, 3, 20, 24, 30, 48, 60, 103, 130];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

type PricedJob = Omit<JobDetails, 'rate'> & { rate: number };

async function pay(
  world: World,
  client: Client,
  id: string,
  dice: Dice
): Promise<BookingToConfirm | undefined> {
  const tap = world.tapsOf(client);
  const params = { id };
  let outcome: PaymentOutcome | undefined;
  for (let patience = dice.between(1, 6); patience > 0; patience -= 1) {
    if (outcome?.challengeUrl) {
      await answerChallenge(outcome.challengeUrl, dice.chance(0.8) ? 'approve' : 'refuse').catch(
        () => 'it had ended'
      );
    }
    const route =
      !outcome || outcome.status === 'failed' ? bookingRoutes.authorise : bookingRoutes.recheck;
    const [reply] = await Promise.all([
      tap.maybeTwice(() => client.call(route, { params })),
      dice.chance(0.03) && tap.once(() => client.call(bookingRoutes.abandon, { params })),
    ]);
    if (reply?.booking.status !== 'pending_payment') return reply?.booking;
    outcome = reply;
  }
  await world.timeline.pass(0.5);
  return tap.once(() => client.call(bookingRoutes.read, { params }));
}

/** Posts, applies, accepts and pays. Resolves to the sessions, or to none if any of that fails. */
export async function bookPostedJob(
  world: World,
  pair: Pair,
  { rate, ...details }: PricedJob,
  dice: Dice
): Promise<SessionRecord[]> {
  const { client, caregiver } = pair;
  const tap = world.tapsOf(client, caregiver);
  const job = await tap.once(() => postJob(client, { ...details, rate: centsToDecimal(rate) }));
  const application = job && (await tap.once(() => applyTo(caregiver, job)));
  if (!application) return [];
  const params = { id: application.id };
  const pending = await tap.maybeTwice(() => client.call(bookingRoutes.accept, { params }));
  if (!pending) return [];
  // A payment can go through after its client has stopped looking.
  const sessions = pending.sessions.map(({ id, start, end }) => {
    const times = { start: Date.parse(start), end: Date.parse(end) };
    return recordSession(world, pair, { id, bookingId: pending.id, rate, ...times });
  });
  return (await pay(world, client, pending.id, dice))?.status === 'confirmed' ? sessions : [];
}

export function someJob(start: number, dice: Dice): PricedJob {
  const until = calendarDayOf(new Date(start + dice.between(1, 3) * DAY_MS), 'America/New_York');
  return {
    start: new Date(start),
    rate: dice.between(1500, 4000),
    durationMin: dice.pick([30, 60, 90, 180]),
    recurrence: dice.chance(0.3) ? { weekdays: EVERY_DAY, until } : undefined,
  };
}

function beginOne(world: World, dice: Dice): void {
  const { timeline } = world;
  const { caregiver } = somePair(world, dice);
  const details = someJob(timeline.now + dice.pick(HOURS_AHEAD) * HOUR_MS, dice);
  // Now and then two families want the same caregiver for the same hours at the same moment.
  for (let rivals = dice.chance(0.15) ? 2 : 1; rivals > 0; rivals -= 1) {
    const [pair, own] = [{ ...somePair(world, dice), caregiver }, dice.split()];
    timeline.begin(async () => {
      for (const session of await bookPostedJob(world, pair, details, own))
        beginSessionStory(world, pair, session, own.split());
    });
  }
}

/** Books at an even pace, and goes on past the span until there are enough. */
export async function bookUntilEnough(
  world: World,
  { sessions, spanHours }: { sessions: number; spanHours: number },
  dice: Dice
): Promise<void> {
  const { timeline, record } = world;
  for (let hour = 1; hour <= 3 * spanHours && confirmedSessions(record) < sessions; hour += 1) {
    const wanted = sessions * Math.min(1, hour / spanHours);
    for (let count = confirmedSessions(record); count < wanted; count += 1)
      beginOne(world, dice.split());
    await timeline.pass(1);
  }
}

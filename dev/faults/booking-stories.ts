import { setTimeout as pause } from 'node:timers/promises';
import {
  bookingRoutes,
  calendarDayOf,
  centsToDecimal,
  DAY_MS,
  HOUR_MS,
  type BookingToConfirm,
  type PaymentOutcome,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import {
  acceptQuickCare,
  addCertification,
  answerChallenge,
  applyTo,
  postJob,
  requestQuickCare,
  type JobDetails,
} from '../cast';
import type { Dice } from '../dice';
import { SessionStory, type Pair } from './session-story';
import type { World } from './world';

// On either side of the 24-hour, 48-hour and 108-hour rules.
const HOURS_AHEAD = [0.5, 3, 20, 24, 30, 48, 60, 103, 130];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Families finding and paying for care. Each session that gets booked then lives its own story. */
export class BookingStories {
  private sessionsBooked = 0;

  constructor(private readonly world: World) {}

  /** Books at an even pace, and goes on past `spanMs` until there are enough. */
  async bookUntil(sessions: number, spanMs: number, dice: Dice): Promise<void> {
    const { timeline } = this.world;
    const began = timeline.now;
    while (this.sessionsBooked < sessions) {
      if (timeline.now > began + 3 * spanMs) throw new Error('Bookings are not going through.');
      const share = Math.min(1, (timeline.now - began + HOUR_MS) / spanMs);
      for (let count = this.sessionsBooked; count < sessions * share; count += 1)
        this.beginOne(dice.split());
      await timeline.pass(1);
    }
  }

  private beginOne(dice: Dice): void {
    const { timeline, clients, caregivers } = this.world;
    const caregiver = dice.pick(caregivers);
    if (dice.chance(0.2)) {
      // A store that is starting keeps an upload waiting, and the clock need not wait with it.
      timeline.begin(() => Promise.race([this.uploadCertificate(caregiver), pause(500)]));
    }
    if (dice.chance(0.05)) return timeline.begin(() => this.quickCare(dice));
    const start = new Date(timeline.now + dice.pick(HOURS_AHEAD) * HOUR_MS);
    const until = calendarDayOf(
      new Date(start.getTime() + dice.between(1, 3) * DAY_MS),
      'America/New_York'
    );
    const details = {
      start,
      rate: centsToDecimal(dice.between(1500, 4000)),
      durationMin: dice.pick([30, 60, 90, 180]),
      recurrence: dice.chance(0.3) ? { weekdays: EVERY_DAY, until } : undefined,
    };
    // Now and then two families want the same caregiver for the same hours at the same moment.
    for (let rivals = dice.chance(0.15) ? 2 : 1; rivals > 0; rivals -= 1) {
      timeline.begin(() =>
        this.book({ client: dice.pick(clients), caregiver }, details, dice.split())
      );
    }
  }

  private async book(pair: Pair, details: JobDetails, dice: Dice): Promise<void> {
    const { tap } = this.world;
    const job = await tap.once(() => postJob(pair.client, details));
    const application = job && (await tap.once(() => applyTo(pair.caregiver, job)));
    if (!application) return;
    const params = { id: application.id };
    const pending = await tap.maybeTwice(() => pair.client.call(bookingRoutes.accept, { params }));
    const booking = pending && (await this.pay(pair, pending.id, dice));
    if (booking?.status !== 'confirmed') return;
    for (const { id } of booking.sessions) this.follow(pair, id, dice.split());
  }

  private async pay(
    { client }: Pair,
    id: string,
    dice: Dice
  ): Promise<BookingToConfirm | undefined> {
    const { tap, timeline } = this.world;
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
    await timeline.pass(0.5);
    return tap.once(() => client.call(bookingRoutes.read, { params }));
  }

  private async quickCare(dice: Dice): Promise<void> {
    const { tap, timeline, clients, caregivers } = this.world;
    const client = dice.pick(clients);
    const request = await tap.once(() => requestQuickCare(client));
    if (!request) return;
    // Some answer just as the request expires.
    if (dice.chance(0.2)) await timeline.pass(0.5);
    const racers = new Set([dice.pick(caregivers), dice.pick(caregivers), dice.pick(caregivers)]);
    await Promise.all(
      [...racers].map(async (caregiver) => {
        const won = await tap.maybeTwice(() => acceptQuickCare(caregiver, request, 30));
        if (won) this.follow({ client, caregiver }, won.sessionId, dice.split());
      })
    );
  }

  /** An upload that fails is not tried again: only one that was acknowledged has to last. */
  private async uploadCertificate(owner: Pair['caregiver']): Promise<void> {
    const claim = await addCertification(owner).catch(() => undefined);
    if (claim?.evidence) this.world.uploads.push({ owner, url: claim.evidence.url });
  }

  private follow(pair: Pair, id: string, dice: Dice): void {
    this.sessionsBooked += 1;
    this.world.acknowledged.push({
      what: `booking of session ${id}`,
      proof: sql`SELECT id FROM sessions WHERE id = ${id} AND caregiver_id = ${pair.caregiver.id} AND status <> 'proposed'`,
    });
    this.world.timeline.begin(() => SessionStory.live(this.world, pair, id, dice));
  }
}

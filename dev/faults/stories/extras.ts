import { centsToDecimal, extraRoutes, HOUR_MS, MINUTE_MS } from '@tendnest/shared';
import { approveExtra, askForExtra, declineExtra, readSession } from '../../cast';
import type { Dice } from '../../dice';
import { bookPostedJob } from '../posted-jobs';
import { SessionActs } from '../session-acts';
import type { Story } from '../story';
import { newPair } from '../world';

const REMINDER_HOUR = 48;
const LAPSE_HOUR = 7 * 24;

function complain({ world, session }: SessionActs, what: string): void {
  world.record.findings.push(['wrongOutcomes', 1, `session ${session.id} ${what}`]);
}

/** Asking races the timer that closes the session, and confirming the one that ends the week. */
async function confirmAfterwards(acts: SessionActs, dice: Dice): Promise<void> {
  const { world, session, tap, pair } = acts;
  await world.timeline.until(session.end + dice.pick([0, 1]) * HOUR_MS);
  const [asked] = await Promise.all([
    tap.maybeTwice(() => askForExtra(pair.caregiver, session, { kind: 'care' })),
    dice.chance(0.3) && acts.cancel('client'),
  ]);
  if (!asked) return;
  await world.timeline.until(session.end + dice.pick([1, REMINDER_HOUR, LAPSE_HOUR]) * HOUR_MS);
  if (await tap.succeeds(() => approveExtra(pair.client, asked)))
    session.checkIn = { at: session.start, accepted: true };
}

/** The caregiver's yes races her check-out, a stale cancellation and the timer that completes. */
async function runLate(acts: SessionActs, dice: Dice): Promise<void> {
  const { world, session, tap, pair } = acts;
  const minutes = dice.pick([15, 30, 60]);
  const asked = await tap.once(() => askForExtra(pair.client, session, { kind: 'time', minutes }));
  if (!asked) return complain(acts, 'refused a family that was running late');
  await world.timeline.until(session.end + dice.pick([0, 0, 2]) * HOUR_MS);
  const [isAgreed] = await Promise.all([
    tap.succeeds(() => approveExtra(pair.caregiver, asked)),
    // A moment's start is enough for either to win.
    tap
      .once(async () => dice.chance(0.7) && readSession(pair.client, session))
      .then(() => acts.checkOut()),
    acts.cancel('client', 'session', '0.00'),
  ]);
  if (!isAgreed) return;
  session.extras.push({ amount: Math.round((session.rate * minutes) / 60), bearsFee: true });
  session.stayedUntil = session.end + minutes * MINUTE_MS;
}

/** Both ways of saying yes race each other, a withdrawal, and the reminder or the lapse. */
async function claimExpense(acts: SessionActs, dice: Dice): Promise<void> {
  const { world, session, tap, pair, params } = acts;
  const amount = dice.between(100, 3000);
  const expense = { kind: 'expense', amount: centsToDecimal(amount), note: 'Tickets' } as const;
  const asked = await tap.once(() => askForExtra(pair.caregiver, session, expense));
  if (!asked) return complain(acts, 'refused an expense');
  const hours = dice.pick([0, 1, REMINDER_HOUR, LAPSE_HOUR]);
  await world.timeline.pass(hours);
  const body = { approve: [asked.id] };
  const [isWithdrawn, ...yeses] = await Promise.all([
    dice.chance(0.3) && tap.succeeds(() => declineExtra(pair.caregiver, asked)),
    tap.succeeds(() => approveExtra(pair.client, asked)),
    tap.succeeds(() => pair.client.call(extraRoutes.settleUp, { params, body })),
  ]);
  const isAgreed = yeses.includes(true);
  if (isAgreed) session.extras.push({ amount, bearsFee: false });
  if (isAgreed && isWithdrawn) complain(acts, 'charged an expense that was withdrawn');
  if (!isAgreed && !isWithdrawn && hours < LAPSE_HOUR) complain(acts, 'refused a yes in time');
}

export default {
  timesPerHundredSessions: 5,
  async play(world, dice): Promise<boolean> {
    // Newcomers would wait in real time for a mail that can't come, and the clock with them.
    if (world.inbox.down) return false;
    const pair = await newPair(world).catch(() => undefined);
    if (!pair) return false;
    const job = {
      start: new Date(world.timeline.now + 3 * HOUR_MS),
      rate: dice.between(1500, 4000),
    };
    const [session] = await bookPostedJob(world, pair, job, dice);
    const shown = session && (await world.tapsOf().once(() => readSession(pair.client, session)));
    if (!shown) return false;
    session.confirmed = true;
    const acts = new SessionActs(world, pair, session, shown);
    if (dice.chance(0.25)) {
      await confirmAfterwards(acts, dice);
      return true;
    }
    await world.timeline.until(session.start);
    await acts.checkIn();
    await runLate(acts, dice);
    await claimExpense(acts, dice);
    return true;
  },
} satisfies Story;

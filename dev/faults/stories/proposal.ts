import {
  centsToDecimal,
  HOUR_MS,
  MINUTE_MS,
  proposalRoutes,
  type MemberSide,
  type SessionProposal,
} from '@tendnest/shared';
import {
  acceptProposal,
  answerChallenge,
  checkIn,
  checkOut,
  proposeChange,
  readSession,
} from '../../cast';
import type { Dice } from '../../dice';
import { bookPostedJob, someJob } from '../posted-jobs';
import type { SessionRecord } from '../record';
import { SessionActs } from '../session-acts';
import { beginSessionStory } from '../session-story';
import type { Story } from '../story';
import { somePair } from '../world';

interface Change {
  by: MemberSide;
  at: number;
  laterByMs: number;
  durationMin: number;
  rate: number;
}

function writeDown(session: SessionRecord, { by, at, laterByMs, durationMin, rate }: Change): void {
  session.movedLate = by === 'client' && laterByMs > 0 && at >= session.start - 24 * HOUR_MS;
  session.start += laterByMs;
  session.end = session.start + durationMin * MINUTE_MS;
  session.rate = rate;
}

/** A later session that went unsecured before the change keeps its old terms. */
async function wasLostBefore({ tap, pair }: SessionActs, session: SessionRecord): Promise<boolean> {
  const shown = await tap.once(() => readSession(pair.client, session));
  return shown?.cancelReason === 'unsecured' && shown.rate === centsToDecimal(session.rate);
}

/** One proposal, whose acceptance meets something else that happens to its session. */
class ProposalRace {
  constructor(
    private readonly acts: SessionActs,
    private readonly params: { id: string },
    private readonly change: Change,
    private readonly dice: Dice
  ) {}

  /** Resolves to whether the change was made, once that can no longer alter. */
  async run(): Promise<boolean> {
    const { acts, params, dice } = this;
    await dice.pick([this.withCancellation, this.withAttendance, this.withTimer]).call(this);
    const { status, payment } = (await this.read()) ?? {};
    if (payment?.challengeUrl)
      await answerChallenge(payment.challengeUrl, 'approve').catch(() => 'it had ended');
    if (status === 'securing' && dice.chance(0.5)) await acts.world.timeline.pass(0.25);
    for (const member of Object.values(acts.pair))
      await acts.tap.once(() => member.call(proposalRoutes.decline, { params }));
    return (await this.read())?.status === 'accepted';
  }

  accept(): Promise<SessionProposal | undefined> {
    const { tap, pair } = this.acts;
    const other = this.change.by === 'client' ? pair.caregiver : pair.client;
    return tap.maybeTwice(() => acceptProposal(other, this.params));
  }

  private async withCancellation(): Promise<void> {
    await Promise.all([this.accept(), this.acts.cancel(this.dice.pick(['client', 'caregiver']))]);
  }

  /** A check-in bars the change, and a check-out before the start undoes the check-in. */
  private async withAttendance(): Promise<void> {
    const { world, session, tap, pair, shown } = this.acts;
    await world.timeline.until(session.start - 15 * MINUTE_MS);
    for (const step of [checkIn, checkOut])
      await Promise.all([tap.once(() => step(pair.caregiver, shown)), this.accept()]);
  }

  /** At the session's own hold, at its deadline for one, or as the proposal lapses. */
  private async withTimer(): Promise<void> {
    const { world, session } = this.acts;
    const due = session.start - this.dice.pick([48, 48, 24, 0]) * HOUR_MS;
    await world.timeline.until(Math.min(due, this.change.at + 48 * HOUR_MS));
    await this.accept();
  }

  /** By either side, since one of them may have been locked out. */
  private async read(): Promise<SessionProposal | undefined> {
    const { tap, pair } = this.acts;
    const readAs = (side: MemberSide): Promise<SessionProposal | undefined> =>
      tap.once(() => pair[side].call(proposalRoutes.read, { params: this.params }));
    return (await readAs('client')) ?? readAs('caregiver');
  }
}

/** A session is moved, or a series repriced, and then lives on whichever terms won. */
export default {
  timesPerHundredSessions: 15,
  async play(world, dice): Promise<boolean> {
    const { timeline, record } = world;
    const pair = somePair(world, dice);
    const tap = world.tapsOf(pair.client, pair.caregiver);
    const job = someJob(timeline.now + dice.pick([3, 20, 24, 30, 60]) * HOUR_MS, dice);
    const sessions = await bookPostedJob(world, pair, job, dice);
    const [first, second] = sessions;
    const shown = first && (await tap.once(() => readSession(pair.client, first)));
    if (!shown) return false;

    const change: Change = {
      by: dice.pick(['client', 'caregiver']),
      at: timeline.now,
      laterByMs: second ? 0 : dice.pick([0, 1, 30, 100]) * HOUR_MS,
      durationMin: dice.pick([30, 120, 240]),
      rate: dice.between(1500, 4000),
    };
    const details = {
      scope: second ? 'rest' : 'session',
      start: change.laterByMs > 0 ? new Date(first.start + change.laterByMs) : undefined,
      durationMin: change.durationMin,
      rate: centsToDecimal(change.rate),
    } as const;
    const proposal = await tap.once(() => proposeChange(pair[change.by], first, details));
    const acts = new SessionActs(world, pair, first, shown);
    const race = proposal && new ProposalRace(acts, proposal, change, dice);
    const isMade = await race?.run();
    for (const session of sessions) {
      if (isMade && !(await wasLostBefore(acts, session))) writeDown(session, change);
      beginSessionStory(world, pair, session, dice.split());
    }
    if (!race) return false;

    // From a screen that was left open, as the caregiver checks out.
    await timeline.until(first.end);
    if ((await race.accept()) && !isMade)
      record.findings.push(['wrongOutcomes', 1, `closed proposal ${proposal.id} was accepted`]);
    return true;
  },
} satisfies Story;

import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  calendarDayOf,
  daysOfWeekText,
  durationText,
  minutesOf,
  type MemberSide,
} from '@tendnest/shared';
import { NotificationsService, type Notice } from '#modules/notifications';
import { CurrencyService, type Tx } from '#platform';
import { BookingNoticesService, type Wording } from '../lifecycle/booking-notices.service';
import type { CareSession } from '../sessions/session.entity';
import { isMoved, type ChangePlan } from './change.rules';
import type { Proposal } from './proposal.entity';
import { SessionChangesService } from './session-changes.service';

const WHY_LAPSED = {
  unanswered: "wasn't answered in time",
  lost: 'may have lost its answer through a fault on our side',
  unpaid: "couldn't be paid for in time",
  taken: 'is for a time that is no longer free',
  cancelled: 'ended with its first session',
};

const STAYS = 'Everything stays as it was booked.';

const otherThan = (side: MemberSide): MemberSide => (side === 'client' ? 'caregiver' : 'client');

function addressed(side: MemberSide, notice: Notice): { toClient?: Notice; toCaregiver?: Notice } {
  return side === 'client' ? { toClient: notice } : { toCaregiver: notice };
}

/** The sessions that a new time reaches, by their days where those tell them from the rest. */
function laterAlike({ job, revisions }: ChangePlan): string {
  const daysOf = (otherHours: boolean): number[] =>
    revisions
      .filter(({ hasOtherHours }) => hasOtherHours === otherHours)
      .map(({ before }) => new Date(calendarDayOf(before.start, job.timeZone)).getUTCDay());
  const [days, otherDays] = [daysOf(false), daysOf(true)];
  return days.some((day) => otherDays.includes(day))
    ? 'later ones with the same hours'
    : `later ones on ${daysOfWeekText(days)} only`;
}

/** What each side is told about a proposal. None of it names an address. */
@Injectable()
export class ProposalNoticesService {
  constructor(
    private readonly notices: BookingNoticesService,
    private readonly notifications: NotificationsService,
    private readonly changes: SessionChangesService,
    private readonly currency: CurrencyService
  ) {}

  proposed(tx: Tx, plan: ChangePlan, { id, proposedBy, lapsesAt }: Proposal): Promise<void> {
    return this.notices.tell(tx, plan.revisions[0].session, (words) =>
      addressed(otherThan(proposedBy), {
        kind: 'change_proposed',
        title: 'A change needs your answer',
        body: `${words[proposedBy]} proposes ${this.changeText(plan, words)}. Answer by ${words.dayAndTime(lapsesAt)}.`,
        alertIfUnseen: true,
        deadline: lapsesAt,
        key: id,
      })
    );
  }

  /** Whoever accepted hears too, since a bank may have kept them waiting. */
  accepted(tx: Tx, plan: ChangePlan): Promise<void> {
    const [{ session, before, after }] = plan.revisions;
    return this.notices.tell(tx, session, (words) => {
      const saying = (side: MemberSide): Notice => ({
        kind: 'change_accepted',
        title: 'Change agreed',
        body: `You and ${words[otherThan(side)]} agreed on ${this.changeText(plan, words)}.`,
        alertIfUnseen: true,
        deadline: before.start < after.start ? before.start : after.start,
      });
      return { toClient: saying('client'), toCaregiver: saying('caregiver') };
    });
  }

  turnedDown(
    tx: Tx,
    session: CareSession,
    by: MemberSide,
    answer: 'declined' | 'withdrawn'
  ): Promise<void> {
    const did = answer === 'declined' ? 'declined your' : 'withdrew their';
    return this.notices.tell(tx, session, (words) =>
      addressed(otherThan(by), {
        kind: `change_${answer}`,
        title: `Change ${answer}`,
        body: `${words[by]} ${did} proposal for the session on ${words.when}. ${STAYS}`,
        alertIfUnseen: answer === 'declined',
        deadline: session.startsAt,
      })
    );
  }

  /** Before it is closed, which makes it forget its address. */
  async lapsed(
    tx: Tx,
    session: CareSession,
    proposal: Proposal,
    why: keyof typeof WHY_LAPSED
  ): Promise<void> {
    const plan = await this.changes.plan(tx, session, proposal);
    const others = why === 'cancelled' ? 'The later ones stay as they were booked.' : STAYS;
    const stays = proposal.address
      ? 'Care stays at the old address unless a move is agreed.'
      : others;
    await this.notices.tell(tx, session, (words) => {
      const notice = {
        kind: 'change_lapsed',
        title: proposal.address ? "The address hasn't changed" : 'A proposal has lapsed',
        body: `The proposal of ${this.changeText(plan, words)} ${WHY_LAPSED[why]}. ${stays}`,
        alertIfUnseen: true,
      };
      return { toClient: notice, toCaregiver: notice };
    });
  }

  /** A caregiver who said yes must not turn up at the new time. */
  cardDeclined(tx: Tx, session: CareSession, proposal: Proposal): Promise<void> {
    const { id: key, proposedBy, lapsesAt: deadline } = proposal;
    const notice = { kind: 'change_unpaid', alertIfUnseen: true, deadline, key };
    return this.notices.tell(tx, session, ({ client, when }) => ({
      toClient: {
        ...notice,
        title: 'Your card was declined',
        body: `We couldn't place the new hold for the session on ${when}. ${STAYS} Use another card to make the change.`,
      },
      ...(proposedBy === 'client' && {
        toCaregiver: {
          ...notice,
          title: "The change hasn't been made",
          body: `${client}'s payment for the change to the session on ${when} couldn't be secured. ${STAYS}`,
        },
      }),
    }));
  }

  needsApproval(tx: Tx, session: CareSession, { id, lapsesAt }: Proposal): Promise<void> {
    return this.notices.tell(tx, session, ({ when }) => ({
      toClient: {
        kind: 'change_challenged',
        title: 'Your bank needs your approval',
        body: `The change to the session on ${when} is agreed, and is made once you approve its new hold.`,
        alertIfUnseen: true,
        deadline: lapsesAt,
        key: id,
      },
    }));
  }

  withdraw(tx: Tx, { id }: Proposal): Promise<void> {
    return this.notifications.withdraw(tx, [id]);
  }

  private changeText(plan: ChangePlan, { when, dayAndTime }: Wording): string {
    const [named] = plan.revisions;
    const { before, after } = named;
    const times = [
      isMoved(named) && `a move to ${dayAndTime(after.start)}`,
      minutesOf(after) !== minutesOf(before) && `a length of ${durationText(minutesOf(after))}`,
    ].filter(Boolean);
    const others = [
      after.rate !== before.rate && `a rate of ${this.currency.text(after.rate)} an hour`,
      !isDeepStrictEqual(after.address, before.address) && 'a new address',
    ].filter(Boolean);
    const session = `for the session on ${when}`;
    if (times.length > 0 && plan.revisions.some(({ hasOtherHours }) => hasOtherHours)) {
      const forAll =
        others.length > 0 ? `, and ${others.join(' and ')} for it and all later ones` : '';
      return `${times.join(' and ')} ${session} and ${laterAlike(plan)}${forAll}`;
    }
    const hasLater = plan.revisions.length > 1 || plan.booking.extendAt !== null;
    const later = plan.change.scope === 'rest' && hasLater ? ' and all later ones' : '';
    return `${[...times, ...others].join(' and ') || 'the same terms'} ${session}${later}`;
  }
}

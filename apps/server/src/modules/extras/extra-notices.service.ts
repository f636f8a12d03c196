import { Injectable } from '@nestjs/common';
import { relativeTimeText, type MemberSide } from '@tendnest/shared';
import { BookingNoticesService, type CareSession } from '#modules/bookings';
import type { Notice } from '#modules/notifications';
import { CurrencyService, type Tx } from '#platform';
import { describe, nameOf } from './extra-words';
import type { Extra } from './extra.entity';
import { openUntil } from './extras.rules';

export const reminderKey = ({ id }: CareSession): string => `extras:${id}`;

/** What each side is told about extras. Notes stay in the app, since they can name a child. */
@Injectable()
export class ExtraNoticesService {
  constructor(
    private readonly notices: BookingNoticesService,
    private readonly currency: CurrencyService
  ) {}

  asked(tx: Tx, session: CareSession, extra: Extra): Promise<void> {
    const { id: key, kind, askedBy, amount, lapsesAt } = extra;
    const cost = this.currency.text(amount);
    return this.tellOther(tx, session, askedBy, (name, when) => {
      if (askedBy === 'client') {
        const body = `${name} asks if you can stay ${nameOf(extra)}, for ${cost}.`;
        const title = 'The family is running late';
        return { kind: 'running_late', title, body, key, urgent: true, deadline: session.endsAt };
      }
      const notice = {
        kind: 'extra_requested',
        key,
        alertIfUnseen: true,
        deadline: lapsesAt ?? undefined,
      };
      return kind === 'care'
        ? {
            ...notice,
            title: 'Did this session take place?',
            body: `${name} says that the session on ${when} went ahead with no check-in. Confirm it to pay ${cost}.`,
          }
        : {
            ...notice,
            title: 'A request to settle up',
            body: `${name} asks for ${describe([extra], this.currency)} for the session on ${when}.`,
          };
    });
  }

  agreed(tx: Tx, session: CareSession, extras: Extra[], by: MemberSide): Promise<void> {
    const isCare = extras.some(({ kind }) => kind === 'care');
    const titles = { client: 'More pay for a session', caregiver: 'Your caregiver can stay' };
    return this.tellOther(tx, session, by, (name, when) => ({
      kind: 'extra_approved',
      title: isCare ? 'Your session was confirmed' : titles[by],
      body: isCare
        ? `${name} confirmed the session on ${when}. You'll be paid for it, and it leaves no mark.`
        : `${name} agreed to ${describe(extras, this.currency)} for the session on ${when}.`,
    }));
  }

  calledOff(tx: Tx, session: CareSession, extra: Extra, by: MemberSide): Promise<void> {
    const verb = extra.status === 'declined' ? 'declined' : 'withdrew';
    const cannotStay = by === 'caregiver' && extra.askedBy === 'client';
    return this.tellOther(tx, session, by, (name, when) => ({
      kind: `extra_${extra.status}`,
      title: cannotStay ? "Your caregiver can't stay" : `A request was ${extra.status}`,
      body: `${name} ${verb} the request for ${describe([extra], this.currency)} for the session on ${when}.`,
      ...(cannotStay && { urgent: true, deadline: session.endsAt }),
    }));
  }

  async remind(tx: Tx, session: CareSession, waiting: Extra[]): Promise<void> {
    const deadline = openUntil(session);
    if (!deadline || deadline <= tx.now) return;
    await this.tellOther(tx, session, 'caregiver', (name, when) => ({
      kind: 'extra_reminder',
      title: 'A request is waiting for you',
      body: `${name} asked for ${describe(waiting, this.currency)} for the session on ${when}. It lapses ${relativeTimeText(deadline, tx.now)}.`,
      key: reminderKey(session),
      alertIfUnseen: true,
      deadline,
    }));
  }

  lapsed(tx: Tx, session: CareSession, extras: Extra[]): Promise<void> {
    const notice = { kind: 'extra_lapsed', title: 'A request has lapsed' };
    return this.notices.tell(tx, session, ({ client, caregiver, when }) => {
      const request = `request for ${describe(extras, this.currency)} for the session on ${when}`;
      return {
        toClient: { ...notice, body: `${caregiver}'s ${request} wasn't answered or charged.` },
        toCaregiver: { ...notice, body: `${client} didn't answer your ${request}.` },
      };
    });
  }

  private tellOther(
    tx: Tx,
    session: CareSession,
    actor: MemberSide,
    write: (actorName: string, when: string) => Notice
  ): Promise<void> {
    return this.notices.tell(tx, session, (wording) => {
      const notice = write(wording[actor], wording.when);
      return actor === 'client' ? { toCaregiver: notice } : { toClient: notice };
    });
  }
}

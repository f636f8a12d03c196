import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS, shifted } from '@tendnest/shared';
import { And, LessThan, MoreThan, Not } from 'typeorm';
import {
  BookingNoticesService,
  CARE_SHEET_CHANGED,
  CareSession,
  sessionsDisplaced,
} from '#modules/bookings';
import { NotificationsService } from '#modules/notifications';
import { lockPayer } from '#modules/payments';
import { DeadlinesService, EventsService, type Tx } from '#platform';
import { reminderAfter } from './reminder.rules';
import { SessionReminder } from './session-reminder.entity';

/** Long enough to hold yesterday's session whatever its hours, and not the one of two days ago. */
const ROUTINE_GAP_MS = 36 * HOUR_MS;

const KIND = 'session_reminder';

const keyOf = ({ id }: CareSession): string => `reminder:${id}`;
const movedMs = ({ startsAt, movedFrom }: CareSession): number =>
  startsAt.getTime() - (movedFrom ?? startsAt).getTime();

/** Reminds both sides a day ahead, and the caregiver an hour ahead. */
@Injectable()
export class SessionRemindersService implements OnModuleInit {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly events: EventsService,
    private readonly notices: BookingNoticesService,
    private readonly notifications: NotificationsService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'session reminder',
      entity: SessionReminder,
      column: 'dueAt',
      // Any change to a session rewrites its reminder, through a trigger.
      lockFirst: async (tx, { id }) => {
        const session = await tx.manager.findOneBy(CareSession, { id });
        if (session) await lockPayer(tx, session.clientId);
      },
      handle: (tx, reminder) => this.attendTo(tx, reminder),
    });
    this.events.on(sessionsDisplaced, (tx, displaced) => this.takeBack(tx, displaced));
  }

  /** Nothing that was said of these sessions may go on giving their old times as true. */
  private async takeBack(tx: Tx, { sessions, how }: typeof sessionsDisplaced.facts): Promise<void> {
    const [first] = sessions;
    if (!first) return;
    const reminded = await this.notifications.outdate(tx, {
      userIds: [first.clientId, first.caregiverId],
      subjectIds: sessions.map(({ id }) => id),
      postscript: `That session has since been ${how}.`,
      hiddenKind: KIND,
      sparedKind: CARE_SHEET_CHANGED,
    });
    if (how === 'cancelled') return;
    // The old time is in their mail, so the new one follows it even where its day's reminder is past.
    for (const { id, startsAt } of sessions) {
      if (reminded.includes(id) && reminderAfter(tx.now, startsAt)?.ahead !== 'day') {
        await tx.manager.update(SessionReminder, id, { ahead: 'day', dueAt: tx.now });
      }
    }
  }

  private async attendTo(tx: Tx, { id, ahead }: SessionReminder): Promise<void> {
    const session = await tx.manager.findOneByOrFail(CareSession, { id });
    const isWanted =
      session.status === 'scheduled' &&
      session.startsAt > tx.now &&
      !(await this.isRoutine(tx, session));
    if (isWanted && ahead) await this.remind(tx, session, ahead);
    else await this.notifications.withdraw(tx, [keyOf(session)]);
    const next = isWanted && reminderAfter(tx.now, session.startsAt);
    if (next) await tx.manager.update(SessionReminder, id, next);
    else await tx.manager.delete(SessionReminder, id);
  }

  /** A session that was moved breaks the routine, unless one just before it moved as far. */
  private async isRoutine(tx: Tx, session: CareSession): Promise<boolean> {
    const { bookingId, startsAt } = session;
    const justBefore = await tx.manager.findBy(CareSession, {
      bookingId,
      startsAt: And(MoreThan(shifted(startsAt, -ROUTINE_GAP_MS)), LessThan(startsAt)),
      status: Not('cancelled'),
    });
    return justBefore.some((earlier) => [0, movedMs(earlier)].includes(movedMs(session)));
  }

  private remind(tx: Tx, session: CareSession, ahead: 'day' | 'hour'): Promise<void> {
    const notice = { kind: KIND, alert: 'reminders', key: keyOf(session) } as const;
    return this.notices.tell(tx, session, ({ client, caregiver, when }) => {
      const expected = `${client} expects you on ${when}.`;
      if (ahead === 'hour') {
        const body = `${expected} Check in when you arrive.`;
        return { toCaregiver: { ...notice, title: 'Your session starts soon', body } };
      }
      const title = 'A session is coming up';
      return {
        toClient: { ...notice, title, body: `${caregiver} is booked for ${when}.` },
        toCaregiver: { ...notice, title, body: expected },
      };
    });
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  countText,
  incidentNames,
  SESSIONS_CHANGED,
  type SuspensionPreview,
} from '@tendnest/shared';
import {
  accountErased,
  EmailConfirmationsService,
  AccountStandingService,
} from '#modules/accounts';
import { lockMemberWithBookings, openSessionsOf } from '#modules/bookings';
import { NotificationsService } from '#modules/notifications';
import { AuditLogService } from '#modules/operators';
import { AttendanceRecordsService } from '#modules/reviews';
import { DatabaseService, EventsService, Refusal, type Queryable } from '#platform';
import { StandingReason } from './standing-reason.entity';

const CHANGES = {
  suspend: {
    needless: 'This member is already suspended.',
    summary: 'Suspended a member',
    notice: { kind: 'account_suspended', title: 'Your account is suspended' },
  },
  restore: {
    needless: "This member isn't suspended.",
    summary: 'Reinstated a member',
    notice: { kind: 'account_reinstated', title: 'You can use your account again' },
  },
};

@Injectable()
export class MemberActionsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly standing: AccountStandingService,
    private readonly confirmations: EmailConfirmationsService,
    private readonly attendance: AttendanceRecordsService,
    private readonly notifications: NotificationsService,
    private readonly auditLog: AuditLogService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId }) =>
      tx.manager.delete(StandingReason, { userId })
    );
  }

  async previewSuspension(
    memberId: string,
    source: Queryable = this.database
  ): Promise<SuspensionPreview> {
    const { toCancel, inProgress } = await openSessionsOf(source, memberId);
    return {
      sessions: toCancel.length,
      unpaid: toCancel.filter(({ status }) => status === 'proposed').length,
      firstStart: toCancel[0]?.startsAt ?? null,
      inProgress: inProgress.length > 0,
    };
  }

  changeStanding(
    operatorId: string,
    memberId: string,
    change: keyof typeof CHANGES,
    { reason, expectedSessions }: { reason: string; expectedSessions?: number }
  ): Promise<void> {
    const { needless, summary, notice } = CHANGES[change];
    return this.database.transaction(async (tx) => {
      await lockMemberWithBookings(tx, memberId);
      const { sessions } = await this.previewSuspension(memberId, tx);
      const hasChanged = await this.standing[change](tx, memberId);
      if (!hasChanged) throw Refusal.conflict('standing_unchanged', needless);
      if (expectedSessions !== undefined && sessions !== expectedSessions) {
        throw Refusal.conflict(
          SESSIONS_CHANGED,
          `This would now cancel ${countText(sessions, 'session')}. They have not been suspended yet.`
        );
      }
      await tx.manager.upsert(StandingReason, { userId: memberId, reason }, ['userId']);
      await this.notifications.send(tx, [memberId], {
        ...notice,
        body: reason,
        subject: { type: 'account' },
        vital: true,
      });
      await this.auditLog.record(tx, operatorId, {
        action: `member.${change}`,
        summary,
        subjectId: memberId,
      });
    });
  }

  confirmEmail(operatorId: string, memberId: string, reason: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.confirmations.vouch(tx, memberId);
      await this.auditLog.record(tx, operatorId, {
        action: 'member.confirm_email',
        summary: `Confirmed a member's email: ${reason}`,
        subjectId: memberId,
      });
    });
  }

  excuse(operatorId: string, incidentId: string, reason: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { caregiverId, kind } = await this.attendance.excuse(tx, incidentId, reason);
      const incident = incidentNames[kind].toLowerCase();
      await this.notifications.send(tx, [caregiverId], {
        kind: 'incident_excused',
        title: `We excused a ${incident}`,
        body: 'It no longer counts on your record.',
        subject: { type: 'my_reviews' },
      });
      await this.auditLog.record(tx, operatorId, {
        action: 'incident.excuse',
        summary: `Excused a ${incident}`,
        subjectId: caregiverId,
        relatedId: incidentId,
      });
    });
  }
}

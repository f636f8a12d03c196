import { Injectable, type OnModuleInit } from '@nestjs/common';
import { incidentNames } from '@tendnest/shared';
import {
  accountErased,
  EmailConfirmationsService,
  AccountStandingService,
} from '#modules/accounts';
import { lockMemberWithBookings } from '#modules/bookings';
import { NotificationsService } from '#modules/notifications';
import { AuditLogService } from '#modules/operators';
import { AttendanceRecordsService } from '#modules/reviews';
import { DatabaseService, EventsService, Refusal } from '#platform';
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

  changeStanding(
    operatorId: string,
    memberId: string,
    change: keyof typeof CHANGES,
    reason: string
  ): Promise<void> {
    const { needless, summary, notice } = CHANGES[change];
    return this.database.transaction(async (tx) => {
      await lockMemberWithBookings(tx, memberId);
      const hasChanged = await this.standing[change](tx, memberId);
      if (!hasChanged) throw Refusal.conflict('standing_unchanged', needless);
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
      });
    });
  }
}

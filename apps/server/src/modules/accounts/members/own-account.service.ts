import { Injectable } from '@nestjs/common';
import type { Me, meRoutes, MemberSide, RouteInput } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Clock, DatabaseService, EventsService, knownZone, Refusal, type Caller } from '#platform';
import { nameChanged, roleChosen } from '../accounts.events';
import { nothingToConfirm } from '../email/email-confirmations.service';
import { Login } from '../sign-in/login.entity';
import { spacedPhoneNumber } from '../sign-in/phone-number.rules';
import { readerZone } from './reader-zone.sql';
import { lockUser, User } from './user.entity';

/** What members read and change about themselves. */
@Injectable()
export class OwnAccountService {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly clock: Clock
  ) {}

  async read(userId: string): Promise<Me> {
    const me = await this.database.one<Me>(
      sql`
        SELECT id, display_name, photo_url, role, setup_finished, users.email, email_confirmed,
          link.email AS pending_email, phone, password_hash IS NOT NULL AS has_password,
          alerts_by_sms, alerts_by_mail, distance_unit, ${readerZone(userId)} AS time_zone
        FROM users
        LEFT JOIN email_confirmations link ON link.user_id = users.id
          AND link.email IS DISTINCT FROM users.email AND link.expires_at > ${this.clock.now()}
        WHERE id = ${userId}`,
      { prepared: true }
    );
    return { ...me, phone: me.phone && spacedPhoneNumber(me.phone) };
  }

  async unconfirmedEmail(userId: string): Promise<string> {
    const { pendingEmail, email, emailConfirmed } = await this.read(userId);
    const unconfirmed = pendingEmail ?? (emailConfirmed ? null : email);
    if (!unconfirmed) throw nothingToConfirm();
    return unconfirmed;
  }

  chooseRole(userId: string, role: MemberSide): Promise<void> {
    return this.database.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      if (user.role === role) return;
      if (user.role !== 'newcomer') {
        throw Refusal.conflict(
          'role_chosen',
          'This account already has a role. To both find and give care, create a second account.'
        );
      }
      await tx.manager.update(User, userId, { role });
      await this.events.emit(tx, roleChosen, { userId, role });
    });
  }

  change(
    { id: userId, loginId }: Caller,
    { pushToken, timeZone, ...changes }: RouteInput<typeof meRoutes.change>['body']
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { role, displayName: before } = await lockUser(tx, userId);
      const { displayName = before } = changes;
      const phoneTimeZone = timeZone === undefined ? undefined : knownZone(timeZone);
      await tx.manager.update(User, userId, { ...changes, displayName, phoneTimeZone });
      if (pushToken) await tx.manager.update(Login, loginId, { pushToken });
      if (displayName !== before) await this.events.emit(tx, nameChanged, { userId, role });
    });
  }
}

import { Injectable } from '@nestjs/common';
import type { Me, MemberSide } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Database, Refusal } from '#platform';
import { User } from './user.entity';

/** What members read and change about themselves. */
@Injectable()
export class OwnAccount {
  constructor(private readonly database: Database) {}

  read(userId: string): Promise<Me> {
    return this.database.one(
      sql`
        SELECT id, display_name, photo_url, role, setup_finished, email, email_confirmed, phone,
          password_hash IS NOT NULL AS has_password, alerts_by_sms, alerts_by_mail
        FROM users WHERE id = ${userId}`,
      { prepared: true }
    );
  }

  async chooseRole(userId: string, role: MemberSide): Promise<Me> {
    await this.database.manager.update(User, { id: userId, role: 'newcomer' }, { role });
    const me = await this.read(userId);
    if (me.role === role) return me;
    throw Refusal.conflict(
      'role_chosen',
      'This account already has a role. To both find and give care, create a second account.'
    );
  }
}

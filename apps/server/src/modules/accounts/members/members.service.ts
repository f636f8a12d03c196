import { Injectable } from '@nestjs/common';
import {
  emailField,
  plainCharacters,
  withoutStrayMarks,
  type MemberRole,
  type Person,
} from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { OutboxService, Refusal, Settings, type Queryable, type Tx } from '#platform';
import { mobileNumberOf } from '../sign-in/phone-number.rules';
import { User } from './user.entity';

interface Member extends Person {
  role: MemberRole;
  active: boolean;
  setupFinished: boolean;
}

/** SQL for a `Person`, from the `users` row that the query calls `alias`. */
export function personJson(alias: string): Sql {
  return raw(
    `json_build_object('id', ${alias}.id, 'displayName', ${alias}.display_name, 'photoUrl', ${alias}.photo_url)`
  );
}

/** Members as other modules see them. */
@Injectable()
export class MembersService {
  constructor(
    private readonly outbox: OutboxService,
    private readonly settings: Settings
  ) {}

  /** Suspended and deleted members are found too. */
  async get(source: Queryable, userId: string): Promise<Member> {
    const member = await source.row<Member>(
      sql`SELECT id, display_name, photo_url, role, active, setup_finished FROM users WHERE id = ${userId}`,
      { prepared: true }
    );
    if (!member) throw Refusal.notFound('person');
    return member;
  }

  /** For operators: a SQL condition on `users u`, from a typed email, phone number or name. */
  matching(typed: string): Sql {
    if (plainCharacters(typed).includes('@'))
      return sql`u.email = ${emailField.safeParse(typed).data}`;
    const phone = mobileNumberOf(typed, this.settings.values.PHONE_COUNTRY);
    if (phone) return sql`u.phone = ${phone}`;
    const parts = withoutStrayMarks(typed).normalize('NFKC').replace(/\s/g, ' ');
    return sql`word_endings(u.display_name) @@ word_beginnings(${parts})`;
  }

  async setPhoto(tx: Tx, userId: string, photoUrl: string | null): Promise<void> {
    await tx.manager.update(User, { id: userId, deletedAt: IsNull() }, { photoUrl });
  }

  async finishSetup(tx: Tx, userId: string): Promise<void> {
    await tx.manager.update(User, { id: userId, setupFinished: false }, { setupFinished: true });
  }

  /** Only to a confirmed address: a mistyped one belongs to a stranger. */
  async mail(
    tx: Tx,
    userId: string,
    {
      aboutId,
      ...letter
    }: { subject: string; text: string; namelessText?: string; aboutId?: string }
  ): Promise<void> {
    const user = await tx.manager.findOneBy(User, { id: userId, emailConfirmed: true });
    if (!user?.email) return;
    await this.outbox.send(tx, [{ channel: 'mail', recipient: user.email, ...letter }], {
      aboutId,
    });
  }
}

import { Injectable } from '@nestjs/common';
import {
  idField,
  type ProfileOnFile,
  type Page,
  type PageQuery,
  type SignedNote,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { ProfileViews } from '#modules/caregivers';
import { dependantOutlinesAt } from '#modules/families';
import { Clock, Cursor, DatabaseService, Refusal } from '#platform';

const byId = new Cursor(idField);

@Injectable()
export class MemberFileViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly profiles: ProfileViews
  ) {}

  async profile(id: string): Promise<ProfileOnFile> {
    const member = await this.database.row<
      Pick<ProfileOnFile, 'family'> & { isCaregiver: boolean }
    >(
      sql`
      SELECT u.role = 'caregiver' AND u.deleted_at IS NULL AS is_caregiver, (
        SELECT json_build_object('careTypes', care_types, 'languages', languages,
          'wantsNonSmoker', wants_non_smoker, 'wantsCar', wants_car, 'budgetPerHour', budget_per_hour,
          'dependants', ${dependantOutlinesAt(this.clock.now(), sql`d.client_id = u.id`)})
        FROM client_profiles WHERE user_id = u.id) AS family
      FROM users u WHERE u.id = ${id}`,
      { prepared: true }
    );
    if (!member) throw Refusal.notFound('member');
    const caregiver = member.isCaregiver ? await this.profiles.own(id) : null;
    return { caregiver, family: member.family };
  }

  async notes(memberId: string, { cursor, limit }: PageQuery): Promise<Page<SignedNote>> {
    const before = byId.read(cursor);
    const rows = await this.database.rows<SignedNote>(sql`
      SELECT n.*, (SELECT name FROM operators WHERE id = n.operator_id) AS operator_name
      FROM member_notes n WHERE member_id = ${memberId} ${before ? sql`AND n.id < ${before}` : empty}
      ORDER BY n.id DESC LIMIT ${limit + 1}`);
    return byId.page(rows, limit, ({ id }) => id);
  }
}

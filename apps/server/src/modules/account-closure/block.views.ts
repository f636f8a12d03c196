import { Injectable } from '@nestjs/common';
import {
  idField,
  reviewSignature,
  type MemberSide,
  type Page,
  type PageQuery,
  type Person,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Cursor, DatabaseService, Refusal, type Caller, type Queryable } from '#platform';

type Viewer = Caller<MemberSide>;
type Row = Person & { isNameKnown: boolean; blocked: boolean };

const byId = new Cursor(idField);

/** SQL over `users u`: whether the two are in touch, and whether browsing would show `u`. */
function acquaintance({ id, role }: Viewer): { inTouch: Sql; onShow: Sql } {
  return role === 'client'
    ? {
        inTouch: sql`EXISTS (SELECT FROM threads WHERE client_id = ${id} AND caregiver_id = u.id)`,
        onShow: sql`EXISTS (SELECT FROM caregivers WHERE id = u.id AND complete)`,
      }
    : {
        inTouch: sql`EXISTS (SELECT FROM threads WHERE client_id = u.id AND caregiver_id = ${id})`,
        onShow: sql`EXISTS (SELECT FROM jobs WHERE client_id = u.id)`,
      };
}

function peopleFor(viewer: Viewer): Sql {
  return sql`
    SELECT u.id, u.display_name, u.photo_url, b.blocked_id IS NOT NULL AS blocked,
      u.role = 'caregiver' OR ${acquaintance(viewer).inTouch} AS is_name_known
    FROM users u LEFT JOIN blocks b ON b.blocker_id = ${viewer.id} AND b.blocked_id = u.id`;
}

function shown({ id, displayName, photoUrl, isNameKnown }: Row): Person {
  return { id, photoUrl, displayName: isNameKnown ? displayName : reviewSignature(displayName) };
}

/** Those whom a member can block, showing no more of them than the member has seen elsewhere. */
@Injectable()
export class BlockViews {
  constructor(private readonly database: DatabaseService) {}

  async read(
    source: Queryable,
    viewer: Viewer,
    personId: string
  ): Promise<{ person: Person; blocked: boolean }> {
    const { inTouch, onShow } = acquaintance(viewer);
    const row = await source.row<Row>(
      sql`${peopleFor(viewer)}
        WHERE u.id = ${personId} AND (b.blocked_id IS NOT NULL OR ${inTouch} OR (u.active AND ${onShow}))`,
      { prepared: true }
    );
    if (!row) throw Refusal.notFound('person');
    return { person: shown(row), blocked: row.blocked };
  }

  async page(viewer: Viewer, { cursor, limit }: PageQuery): Promise<Page<Person>> {
    const after = byId.read(cursor);
    const rows = await this.database.rows<Row>(
      sql`${peopleFor(viewer)}
        WHERE b.blocker_id = ${viewer.id} AND u.deleted_at IS NULL
          ${after ? sql`AND b.blocked_id > ${after}` : empty}
        ORDER BY b.blocked_id LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return byId.page(rows.map(shown), limit, ({ id }) => id);
  }
}

import { Injectable } from '@nestjs/common';
import {
  idField,
  reviewSignature,
  starsField,
  type AttendanceRecord,
  type Page,
  type PublicReview,
  type Reputation,
  type reviewRoutes,
  type RouteInput,
} from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Cursor, DatabaseService, Refusal, type Caller, type Tx } from '#platform';

const LATEST_SHOWN = raw('3');

const BLANK_RECORD: AttendanceRecord = {
  sessions: 0,
  families: 0,
  returningFamilies: 0,
  onTimePercent: null,
  noShows: 0,
  lateCancellations: 0,
};

type ListQuery = RouteInput<typeof reviewRoutes.list>['query'];
type Row = Omit<PublicReview, 'signature'> & { authorName: string; authorLeft: boolean };

const position = new Cursor(z.tuple([starsField, idField]));

/** Each order matches an index. Within equal stars, the newest comes first. */
const ORDERS: Record<ListQuery['sort'], { by: Sql; after(stars: number, id: string): Sql }> = {
  newest: { by: sql`r.id DESC`, after: (_, id) => sql`r.id < ${id}` },
  oldest: { by: sql`r.id`, after: (_, id) => sql`r.id > ${id}` },
  highest: {
    by: sql`r.stars DESC, r.id DESC`,
    after: (stars, id) => sql`(r.stars, r.id) < (${stars}, ${id})`,
  },
  lowest: {
    by: sql`-r.stars DESC, r.id DESC`,
    after: (stars, id) => sql`(-r.stars, r.id) < (${-stars}, ${id})`,
  },
};

export const visibleReply = sql`CASE WHEN NOT (r.reply_removed OR r.words_withdrawn) THEN r.reply END`;

function visibleReviews(readerId: string, caregiverId: string): Sql {
  return sql`
    SELECT r.id, r.stars, r.highlights, r.shortcomings, r.edited, r.version,
      r.care_type AS "careType", r.words_withdrawn AS "wordsWithdrawn",
      CASE WHEN r.words_withdrawn THEN '' ELSE r.text END AS text,
      CASE WHEN ${readerId} IN (r.client_id, r.caregiver_id) THEN r.private_note ELSE '' END
        AS "privateNote",
      to_char(r.created_at AT TIME ZONE 'UTC', 'YYYY-MM-01') AS month, ${visibleReply} AS reply,
      author.display_name AS "authorName", author.deleted_at IS NOT NULL AS "authorLeft",
      r.client_id = ${readerId} AS "isOwn",
      r.caregiver_id = ${readerId} AND r.replied_at IS NULL AND author.deleted_at IS NULL
        AS "canReply",
      (SELECT sessions FROM families_served served
       WHERE (served.caregiver_id, served.client_id) = (r.caregiver_id, r.client_id)) AS "familySessions"
    FROM reviews r JOIN users author ON author.id = r.client_id
    WHERE r.caregiver_id = ${caregiverId} AND NOT r.removed`;
}

function signed({ authorName, authorLeft, ...review }: Row): PublicReview {
  return { ...review, signature: authorLeft ? authorName : reviewSignature(authorName) };
}

/** Clients read anyone's reviews, even across a block. A caregiver reads only their own. */
function assertMayRead(reader: Caller, caregiverId: string): void {
  if (reader.role === 'caregiver' && reader.id !== caregiverId) throw Refusal.notFound('caregiver');
}

@Injectable()
export class PublicReviewViews {
  constructor(private readonly database: DatabaseService) {}

  async reputation(reader: Caller, caregiverId: string): Promise<Reputation> {
    assertMayRead(reader, caregiverId);
    const found = await this.database.row<Omit<Reputation, 'latest'> & { latest: Row[] }>(
      sql`
      SELECT c.rating_avg, c.rating_count,
        coalesce(t.reviewing_families, 0) AS reviewing_families,
        coalesce(t.star_counts, '{0,0,0,0,0}') AS star_counts,
        coalesce(t.highlights, '[]') AS highlights,
        coalesce(t.care_types, '{}') AS care_types,
        coalesce(t.record, ${BLANK_RECORD}) AS record,
        (SELECT coalesce(json_agg(latest ORDER BY latest.id DESC), '[]') FROM (
          ${visibleReviews(reader.id, caregiverId)} ORDER BY r.id DESC LIMIT ${LATEST_SHOWN}
        ) latest) AS latest
      FROM caregivers c LEFT JOIN reputations t USING (id)
      WHERE c.id = ${caregiverId} AND c.account_active`,
      { prepared: true }
    );
    if (!found) throw Refusal.notFound('caregiver');
    return { ...found, latest: found.latest.map(signed) };
  }

  async received(tx: Tx, caregiverId: string, id: string): Promise<PublicReview> {
    return signed(
      await tx.one<Row>(sql`${visibleReviews(caregiverId, caregiverId)} AND r.id = ${id}`)
    );
  }

  async list(reader: Caller, caregiverId: string, query: ListQuery): Promise<Page<PublicReview>> {
    assertMayRead(reader, caregiverId);
    const { stars, careType, sort, cursor, limit } = query;
    const last = position.read(cursor);
    const rows = await this.database.rows<Row>(
      sql`
      ${visibleReviews(reader.id, caregiverId)}
        AND (SELECT active FROM users WHERE id = ${caregiverId})
        ${stars ? sql`AND r.stars = ${stars}` : empty}
        ${careType ? sql`AND r.care_type = ${careType}` : empty}
        ${last ? sql`AND ${ORDERS[sort].after(...last)}` : empty}
      ORDER BY ${ORDERS[sort].by} LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return position.page(rows.map(signed), limit, (review) => [review.stars, review.id]);
  }
}

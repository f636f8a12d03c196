import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  mediaPath,
  type Page,
  type PageQuery,
  type QueuedClaim,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { personJson } from '#modules/accounts';
import { Cursor, DatabaseService } from '#platform';
import { fullClaimJson, fullClaimOf, type ClaimJson } from '../claims/claim.sql';

type Row = Pick<QueuedClaim, 'priority' | 'needsReview' | 'referenceAnswer' | 'caregiver'> & {
  claim: ClaimJson;
  town: string;
  photoIds: string[];
};

const placeInQueue = new Cursor(z.tuple([z.boolean(), instantField, idField]));
const byId = new Cursor(idField);

/** Claims as operators read them. */
@Injectable()
export class VerificationViews {
  constructor(private readonly database: DatabaseService) {}

  async queue({ cursor, limit }: PageQuery): Promise<Page<QueuedClaim>> {
    const last = placeInQueue.read(cursor);
    const behindLast = last
      ? sql`AND (NOT k.priority, k.submitted_at, k.id) > (${!last[0]}, ${last[1]}, ${last[2]})`
      : empty;
    const claims = await this.read(
      sql`k.status = 'submitted' AND k.scan_request IS NULL AND c.account_active ${behindLast}`,
      sql`NOT k.priority, k.submitted_at, k.id`,
      limit
    );
    return placeInQueue.page(claims, limit, (claim) => [
      claim.priority,
      claim.submittedAt,
      claim.id,
    ]);
  }

  async badges(query: PageQuery & { caregiverId?: string }): Promise<Page<QueuedClaim>> {
    const { cursor, limit, caregiverId } = query;
    const last = byId.read(cursor);
    const wanted = caregiverId
      ? sql`k.caregiver_id = ${caregiverId}`
      : sql`k.needs_review AND c.account_active`;
    const behindLast = last ? sql`AND k.id < ${last}` : empty;
    const claims = await this.read(sql`${wanted} ${behindLast}`, sql`k.id DESC`, limit);
    return byId.page(claims, limit, ({ id }) => id);
  }

  private async read(wanted: Sql, order: Sql, limit: number): Promise<QueuedClaim[]> {
    const rows = await this.database.rows<Row>(
      sql`
      SELECT ${fullClaimJson} AS claim, k.priority, k.needs_review, k.reference_answer,
        ${personJson('u')} AS caregiver, c.town,
        CASE k.kind WHEN 'identity' THEN c.photo_ids
          WHEN 'cover_photo' THEN ARRAY[c.approved_photo_id] ELSE '{}' END AS photo_ids
      FROM caregiver_claims k
      JOIN caregivers c ON c.id = k.caregiver_id
      JOIN users u ON u.id = k.caregiver_id
      WHERE ${wanted} ORDER BY ${order} LIMIT (SELECT ${limit + 1}::int)`,
      { prepared: true }
    );
    return rows.map(
      ({ claim, priority, needsReview, referenceAnswer, caregiver, town, photoIds }) =>
        Object.assign(fullClaimOf(claim), {
          priority,
          needsReview,
          referenceAnswer,
          caregiver: { ...caregiver, town },
          photoUrls: photoIds.map((id) => mediaPath(id)),
        })
    );
  }
}

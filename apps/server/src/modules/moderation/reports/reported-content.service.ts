import { Injectable } from '@nestjs/common';
import type { ReportKind } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { CaregiversService } from '#modules/caregivers';
import { MessagesService } from '#modules/chat';
import { JobsService } from '#modules/jobs';
import { ReviewsService } from '#modules/reviews';
import type { Queryable, Tx } from '#platform';
import type { Report } from './report.entity';

type Subject = Pick<Report, 'kind' | 'subjectId' | 'reporterId'>;
type Found = Pick<Report, 'authorId' | 'text'> & Partial<Pick<Report, 'stars' | 'mediaId'>>;

/** Null for the screening, which reads whatever either side can. */
type ReaderId = string | null;

const readsAs = (readerId: ReaderId, role: Sql): Sql =>
  readerId
    ? sql`(SELECT reader.role FROM users reader WHERE reader.id = ${readerId}) = ${role}`
    : sql`true`;
const CLIENT = sql`'client'`;
const CAREGIVER = sql`'caregiver'`;
const OTHER_SIDE = sql`CASE role WHEN 'client' THEN 'caregiver' ELSE 'client' END`;

/** Deleting an account is no way out of being reported by those who dealt with it. */
const wereInTouch = (oneId: string, otherId: ReaderId): Sql => sql`EXISTS (
  SELECT FROM threads WHERE client_id IN (${oneId}, ${otherId}) AND caregiver_id IN (${oneId}, ${otherId})
  UNION ALL
  SELECT FROM sessions WHERE client_id IN (${oneId}, ${otherId}) AND caregiver_id IN (${oneId}, ${otherId}))`;

const profileFile = (id: string, purpose: string): Sql => sql`
  SELECT owner_id AS author_id, '' AS text, id AS media_id FROM uploads
  WHERE id = ${id} AND purpose = ${purpose} AND state = 'attached'`;

/** Each finds content only while it shows, and only for a member who could have come across it. */
const FINDERS: Record<ReportKind, (id: string, readerId: ReaderId) => Sql> = {
  profile: (id, readerId) => sql`
    SELECT id AS author_id,
      concat_ws(E'\\n\\n', display_name, nullif(headline, ''), nullif(bio, '')) AS text
    FROM users LEFT JOIN caregivers USING (id)
    WHERE id = ${id} AND role <> 'newcomer' AND ${readsAs(readerId, OTHER_SIDE)}
      AND (deleted_at IS NULL OR ${wereInTouch(id, readerId)})`,
  photo: (id) => profileFile(id, 'profile_photo'),
  video: (id) => profileFile(id, 'intro_video'),
  job: (id, readerId) => sql`
    SELECT client_id AS author_id, concat_ws(E'\\n\\n', title, nullif(description, '')) AS text
    FROM jobs WHERE id = ${id} AND NOT removed AND status <> 'awaiting_hold'
      AND ${readsAs(readerId, CAREGIVER)}`,
  message: (id, readerId) => sql`
    SELECT sender_id AS author_id, text, image ->> 'id' AS media_id FROM messages
    WHERE id = ${id} AND NOT removed AND recipient_id = ${readerId}`,
  review: (id, readerId) => sql`
    SELECT client_id AS author_id, stars, concat_ws(E'\\n\\n',
      CASE WHEN NOT words_withdrawn THEN nullif(text, '') END,
      CASE WHEN caregiver_id = ${readerId} THEN 'Private note: ' || nullif(private_note, '') END) AS text
    FROM reviews
    WHERE id = ${id} AND NOT removed AND (caregiver_id = ${readerId} OR ${readsAs(readerId, CLIENT)})`,
  reply: (id, readerId) => sql`
    SELECT caregiver_id AS author_id, reply AS text FROM reviews
    WHERE id = ${id} AND reply IS NOT NULL AND NOT reply_removed AND ${readsAs(readerId, CLIENT)}
      AND NOT words_withdrawn AND (NOT removed OR client_id = ${readerId})`,
  session: (id, readerId) => sql`
    SELECT CASE WHEN client_id = ${readerId} THEN caregiver_id ELSE client_id END AS author_id,
      '' AS text
    FROM sessions
    WHERE id = ${id} AND ${readerId} IN (client_id, caregiver_id) AND status <> 'proposed'`,
};

/** Removal only hides these. Everything else it deletes. */
export const isRestorable = (kind: ReportKind): boolean => kind === 'review' || kind === 'reply';

/** Everything that can be reported, whichever module holds it. */
@Injectable()
export class ReportedContentService {
  constructor(
    private readonly caregivers: CaregiversService,
    private readonly jobs: JobsService,
    private readonly messages: MessagesService,
    private readonly reviews: ReviewsService
  ) {}

  find(source: Queryable, { kind, subjectId, reporterId }: Subject): Promise<Found | undefined> {
    return source.row(FINDERS[kind](subjectId, reporterId));
  }

  /** A client has no public profile, so a report of one is about the person, as is one of a session. */
  async isRemovable(source: Queryable, { kind, subjectId }: Subject): Promise<boolean> {
    if (kind === 'session') return false;
    return kind !== 'profile' || (await this.caregivers.find(source, subjectId)) !== null;
  }

  async remove(tx: Tx, { kind, subjectId, authorId }: Report): Promise<void> {
    switch (kind) {
      case 'profile':
        return this.caregivers.removeText(tx, authorId);
      case 'photo':
      case 'video':
        return this.caregivers.removeMedia(tx, authorId, subjectId);
      case 'job':
        return this.jobs.takeDown(tx, subjectId);
      case 'message':
        return this.messages.remove(tx, subjectId);
      case 'review':
        return this.reviews.setVisibility(tx, subjectId, { removed: true });
      case 'reply':
        return this.reviews.setVisibility(tx, subjectId, { replyRemoved: true });
      case 'session':
        return;
    }
  }

  restore(tx: Tx, { kind, subjectId }: Report): Promise<void> {
    const shown = kind === 'review' ? { removed: false } : { replyRemoved: false };
    return this.reviews.setVisibility(tx, subjectId, shown);
  }
}

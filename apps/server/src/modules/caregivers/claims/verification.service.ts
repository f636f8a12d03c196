import { Injectable } from '@nestjs/common';
import {
  calendarDayOf,
  idField,
  instantField,
  type CheckMethod,
  type ClaimKind,
  type Page,
  type PageQuery,
  type QueuedClaim,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { personJson } from '#modules/accounts';
import { NotificationsService, type Notice } from '#modules/notifications';
import { AuditLogService } from '#modules/operators';
import { Cursor, DatabaseService, Refusal } from '#platform';
import { CaregiversService } from '../caregivers.service';
import { fullClaimJson, fullClaimOf, type ClaimJson } from './claim.sql';
import { Claim } from './claim.entity';
import { ClaimsService } from './claims.service';

/** The version of a claim that an operator has in front of them. */
interface Seen {
  operatorId: string;
  id: string;
  version: number;
}

interface Decision {
  change: Partial<Claim>;
  notice: Pick<Notice, 'kind' | 'title' | 'body'>;
  action: string;
  summary: string;
}

const placeInQueue = new Cursor(z.tuple([z.boolean(), instantField, idField]));
const A_CLAIM: Record<ClaimKind, string> = {
  experience: 'an experience entry',
  certification: 'a certification',
};

/** The operators' side of claims. */
@Injectable()
export class VerificationService {
  constructor(
    private readonly database: DatabaseService,
    private readonly caregivers: CaregiversService,
    private readonly claims: ClaimsService,
    private readonly notifications: NotificationsService,
    private readonly auditLog: AuditLogService
  ) {}

  async queue({ cursor, limit }: PageQuery): Promise<Page<QueuedClaim>> {
    const last = placeInQueue.read(cursor);
    const behindLast = last
      ? sql`AND (NOT k.priority, k.submitted_at, k.id) > (${!last[0]}, ${last[1]}, ${last[2]})`
      : empty;
    const rows = await this.database.rows<
      Pick<QueuedClaim, 'priority' | 'caregiver'> & { claim: ClaimJson }
    >(
      sql`
      SELECT ${fullClaimJson} AS claim, k.priority,
        ${personJson('u')}::jsonb || jsonb_build_object('town', c.town) AS caregiver
      FROM caregiver_claims k
      JOIN caregivers c ON c.id = k.caregiver_id
      JOIN users u ON u.id = k.caregiver_id
      WHERE k.status = 'submitted' AND c.account_active ${behindLast}
      ORDER BY NOT k.priority, k.submitted_at, k.id
      LIMIT (SELECT ${limit + 1}::int)`,
      { prepared: true }
    );
    const claims = rows.map(({ claim, ...rest }) => ({ ...fullClaimOf(claim), ...rest }));
    return placeInQueue.page(claims, limit, (claim) => [
      claim.priority,
      claim.submittedAt,
      claim.id,
    ]);
  }

  verify(seen: Seen, checkedBy: CheckMethod): Promise<void> {
    return this.decide(seen, ({ kind, title, evidenceId, referee }, checkedOn) => {
      if (!(checkedBy === 'document' ? evidenceId : referee)) {
        throw Refusal.invalid({ checkedBy: `This item has no ${checkedBy} to check` });
      }
      return {
        change: { status: 'verified', checkedBy, checkedOn, rejectionReason: null },
        notice: {
          kind: 'claim_verified',
          title: `Your ${kind} is verified`,
          body: `“${title}” now carries a badge on your profile.`,
        },
        action: 'claim.verify',
        summary: `Verified ${A_CLAIM[kind]} by its ${checkedBy}`,
      };
    });
  }

  reject(seen: Seen, reason: string): Promise<void> {
    return this.decide(seen, ({ kind, title }) => ({
      change: { status: 'rejected', rejectionReason: reason, warnAt: null, expireAt: null },
      notice: {
        kind: 'claim_rejected',
        title: `We couldn't verify your ${kind}`,
        body: `“${title}”: ${reason}`,
      },
      action: 'claim.reject',
      summary: `Rejected ${A_CLAIM[kind]}`,
    }));
  }

  private decide(
    { operatorId, id, version }: Seen,
    judge: (claim: Claim, today: string) => Decision
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const unlocked = await tx.manager.findOneBy(Claim, { id });
      if (!unlocked) throw Refusal.notFound('item');
      // The owner's row guards all their claims, so the claim is read again behind that lock.
      const caregiver = await this.caregivers.lock(tx, unlocked.caregiverId);
      const claim = await tx.manager.findOneBy(Claim, { id, version });
      if (!claim) {
        throw Refusal.conflict(
          'claim_changed',
          'This changed while you were looking. Check it again.'
        );
      }
      if (claim.status !== 'submitted') {
        throw Refusal.conflict('claim_decided', `This item is already ${claim.status}.`);
      }
      const { change, notice, action, summary } = judge(
        claim,
        calendarDayOf(tx.now, caregiver.timeZone)
      );
      await tx.manager.update(Claim, id, { ...change, priority: false });
      await this.claims.refreshBadges(tx, caregiver);
      await this.notifications.send(tx, [caregiver.id], {
        ...notice,
        subject: { type: 'my_profile' },
      });
      await this.auditLog.record(tx, operatorId, { action, summary, subjectId: caregiver.id });
    });
  }
}

import { Injectable } from '@nestjs/common';
import {
  calendarDayOf,
  type ClaimFindings,
  type ClaimStatus,
  type Verification,
} from '@tendnest/shared';
import { NotificationsService } from '#modules/notifications';
import { AuditLogService } from '#modules/operators';
import { DatabaseService, Refusal } from '#platform';
import type { Caregiver } from '../caregiver.entity';
import { CaregiversService } from '../caregivers.service';
import { BadgesService } from '../claims/badges.service';
import { ClaimFilesService } from '../claims/claim-files.service';
import { Claim } from '../claims/claim.entity';
import { decisionKey } from '../claims/notice-keys';
import {
  amendment,
  rejection,
  scanRequest,
  takingBack,
  verification,
  type Decision,
} from './decisions.rules';

/** The version of a claim that an operator has in front of them. */
export interface Seen {
  operatorId: string;
  id: string;
  version: number;
}

/** The operators' side of claims. */
@Injectable()
export class VerificationService {
  constructor(
    private readonly database: DatabaseService,
    private readonly caregivers: CaregiversService,
    private readonly badges: BadgesService,
    private readonly files: ClaimFilesService,
    private readonly notifications: NotificationsService,
    private readonly auditLog: AuditLogService
  ) {}

  verify(seen: Seen, found: Verification): Promise<void> {
    return this.decide(seen, 'submitted', (claim, now, { photoIds, timeZone }) => {
      if (claim.kind === 'identity' && photoIds.length === 0) {
        throw Refusal.conflict('no_cover_photo', 'This profile has no photo to compare.');
      }
      return verification(claim, found, calendarDayOf(now, timeZone));
    });
  }

  reject(seen: Seen, reason: string): Promise<void> {
    return this.decide(seen, 'submitted', (claim) => rejection(claim, reason));
  }

  requestScan(seen: Seen, reason: string): Promise<void> {
    return this.decide(seen, 'submitted', (claim, now) => scanRequest(claim, reason, now));
  }

  amend(seen: Seen, findings: ClaimFindings): Promise<void> {
    return this.decide(seen, 'verified', (claim) => amendment(claim, findings));
  }

  takeBack(seen: Seen, reason: string): Promise<void> {
    return this.decide(seen, 'verified', (claim) => takingBack(claim, reason));
  }

  private decide(
    { operatorId, id, version }: Seen,
    expected: ClaimStatus,
    judge: (claim: Claim, now: Date, owner: Caregiver) => Decision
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
      if (claim.status !== expected) {
        throw claim.status === 'submitted'
          ? Refusal.conflict('claim_pending', 'This item has no badge yet.')
          : Refusal.conflict('claim_decided', `This item is already ${claim.status}.`);
      }
      const { change, notice, action, summary } = judge(claim, tx.now, caregiver);
      await tx.manager.update(Claim, id, change);
      if (change.status) await this.files.eraseIfConfidential(tx, claim);
      await this.badges.refresh(tx, caregiver);
      if (claim.scanRequest) await this.notifications.withdraw(tx, [decisionKey(id)]);
      if (notice) {
        await this.notifications.send(tx, [caregiver.id], {
          key: decisionKey(id),
          ...notice,
          subject: { type: 'my_profile' },
          alertIfUnseen: true,
        });
      }
      await this.auditLog.record(tx, operatorId, { action, summary, subjectId: caregiver.id });
    });
  }
}

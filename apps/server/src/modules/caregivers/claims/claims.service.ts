import { Injectable } from '@nestjs/common';
import {
  calendarDayOf,
  CLAIM_LIMIT,
  claimKindNames,
  EXPIRY_WARNING_DAYS,
  type ClaimEntry,
  type FullClaim,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Not } from 'typeorm';
import { NotificationsService } from '#modules/notifications';
import { DatabaseService, newId, Refusal, type Tx } from '#platform';
import type { Caregiver } from '../caregiver.entity';
import { CaregiversService } from '../caregivers.service';
import { NOT_ASKED, ReferencesService } from '../references/references.service';
import { BadgesService } from './badges.service';
import { ClaimFilesService } from './claim-files.service';
import { Claim } from './claim.entity';
import {
  alreadyStates,
  asksTheSame,
  isListed,
  objectionTo,
  statedBy,
  UNCHECKED,
} from './claim.rules';
import { fullClaimJson, fullClaimOf, type ClaimJson } from './claim.sql';
import { decisionKey, expiryKey } from './notice-keys';
import { startOfDayIn } from './start-of-day';

const NEEDS_NEW_NAME = 'Your name changed, so we need to see this again with your new name on it.';

function assertRoomFor(entry: ClaimEntry, others: Claim[]): void {
  if (others.length < (isListed(entry) ? CLAIM_LIMIT : 1)) return;
  const kinds = entry.kind === 'experience' ? 'experience entries' : 'certifications';
  throw Refusal.conflict(
    'too_many_claims',
    isListed(entry)
      ? `A profile holds up to ${CLAIM_LIMIT} ${kinds}. Remove one first.`
      : `You have already sent your ${claimKindNames[entry.kind]}. Open it to change it.`
  );
}

/** Claims, as their owner submits them. */
@Injectable()
export class ClaimsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly caregivers: CaregiversService,
    private readonly badges: BadgesService,
    private readonly files: ClaimFilesService,
    private readonly references: ReferencesService,
    private readonly notifications: NotificationsService
  ) {}

  add(caregiverId: string, entry: ClaimEntry): Promise<FullClaim> {
    return this.database.transaction(async (tx) => {
      const caregiver = await this.caregivers.lockActive(tx, caregiverId);
      const others = await tx.manager.findBy(Claim, { caregiverId, kind: entry.kind });
      const same = others.find((claim) => alreadyStates(claim, entry));
      if (same) return this.view(tx, same.id);
      assertRoomFor(entry, others);
      return this.submit(tx, caregiver, entry);
    });
  }

  edit(caregiverId: string, id: string, entry: ClaimEntry): Promise<FullClaim> {
    return this.database.transaction(async (tx) => {
      const caregiver = await this.caregivers.lockActive(tx, caregiverId);
      const earlier = await tx.manager.findOneBy(Claim, { id, caregiverId, kind: entry.kind });
      if (!earlier) throw Refusal.notFound('item');
      if (!alreadyStates(earlier, entry)) return this.submit(tx, caregiver, entry, earlier);
      if (earlier.scanRequest) {
        throw Refusal.invalid({ evidenceId: 'Replace the file that we asked about' });
      }
      return this.view(tx, id);
    });
  }

  remove(caregiverId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const caregiver = await this.caregivers.lockActive(tx, caregiverId);
      const kind = Not<Claim['kind']>('cover_photo');
      const claim = await tx.manager.findOneBy(Claim, { id, caregiverId, kind });
      if (!claim) throw Refusal.notFound('item');
      await tx.manager.delete(Claim, id);
      await this.files.release(tx, claim);
      await this.stopAsking(tx, id);
      await this.badges.refresh(tx, caregiver);
    });
  }

  /** Evidence was checked against the old name, so it has to be checked against the new one. */
  async resubmitAll(tx: Tx, caregiver: Caregiver): Promise<void> {
    await tx.rows(sql`
      UPDATE caregiver_claims SET status = 'submitted', version = version + 1,
        checked_by = NULL, checked_on = NULL, needs_review = false,
        priority = priority OR ${caregiver.verifiedExperience},
        submitted_at = CASE WHEN status = 'verified' THEN ${tx.now} ELSE submitted_at END,
        scan_request = CASE WHEN evidence_id IS NULL AND referee IS NULL
          THEN ${NEEDS_NEW_NAME} ELSE scan_request END
      WHERE caregiver_id = ${caregiver.id} AND status IN ('submitted', 'verified')`);
    await this.badges.refresh(tx, caregiver);
  }

  private async submit(
    tx: Tx,
    caregiver: Caregiver,
    entry: ClaimEntry,
    earlier?: Claim
  ): Promise<FullClaim> {
    const { id: caregiverId, timeZone } = caregiver;
    const objection = objectionTo(entry, calendarDayOf(tx.now, timeZone));
    if (objection) throw Refusal.invalid(objection);
    if (entry.kind === 'identity' && caregiver.photoIds.length === 0) {
      const message = 'Add a photo of yourself to your profile first. We compare it with your ID.';
      throw Refusal.conflict('no_cover_photo', message);
    }
    await this.files.replace(tx, caregiverId, entry, earlier);
    const id = earlier?.id ?? newId();
    const stated = statedBy(entry, earlier);
    const { expiresOn } = stated;
    await tx.manager.upsert(
      Claim,
      {
        ...stated,
        ...UNCHECKED,
        ...(earlier && !asksTheSame(earlier, stated) && NOT_ASKED),
        id,
        caregiverId,
        status: 'submitted',
        version: (earlier?.version ?? 0) + 1,
        priority:
          (isListed(entry) && caregiver.verifiedExperience) ||
          (earlier?.status === 'submitted' && earlier.priority),
        // A scan that we asked for keeps its place in line.
        submittedAt: earlier?.scanRequest ? earlier.submittedAt : tx.now,
        scanRequest: null,
        eraseFilesAt: null,
        warnAt: expiresOn ? startOfDayIn(timeZone, expiresOn, EXPIRY_WARNING_DAYS) : null,
        expireAt: expiresOn ? startOfDayIn(timeZone, expiresOn) : null,
      },
      ['id']
    );
    if (earlier) await this.stopAsking(tx, id);
    if (stated.referee) await this.references.askAboutSubmitted(tx, id);
    await this.badges.refresh(tx, caregiver);
    return this.view(tx, id);
  }

  private stopAsking(tx: Tx, id: string): Promise<void> {
    return this.notifications.withdraw(tx, [decisionKey(id), expiryKey(id)]);
  }

  private async view(tx: Tx, id: string): Promise<FullClaim> {
    const { claim } = await tx.one<{ claim: ClaimJson }>(
      sql`SELECT ${fullClaimJson} AS claim FROM caregiver_claims k WHERE k.id = ${id}`
    );
    return fullClaimOf(claim);
  }
}

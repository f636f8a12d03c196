import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  calendarDayOf,
  CLAIM_LIMIT,
  EXPIRY_WARNING_DAYS,
  type ClaimEntry,
  type FullClaim,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { MediaService } from '#modules/media';
import { DatabaseService, newId, Refusal, type Tx } from '#platform';
import { startOfDayIn } from './start-of-day';
import type { Caregiver } from '../caregiver.entity';
import { CaregiversService } from '../caregivers.service';
import { fullClaimJson, fullClaimOf, type ClaimJson } from './claim.sql';
import { Claim } from './claim.entity';
import { badgesFor, isShownToFamilies } from '../profile.rules';

function assertPossible(entry: ClaimEntry, today: string): void {
  if (entry.kind === 'certification') {
    if (entry.expiresOn === null || entry.expiresOn > today) return;
    throw Refusal.invalid({ expiresOn: 'This has already expired. Add the renewed certificate' });
  }
  if (entry.startMonth > today) {
    throw Refusal.invalid({ startMonth: "The start can't be in the future" });
  }
  if (entry.endMonth !== null && entry.endMonth > today) {
    throw Refusal.invalid({ endMonth: "The end can't be in the future" });
  }
}

/** A repeated request, or a save that changes nothing, must cost no badge and no place in line. */
function alreadyStates(claim: Claim, entry: ClaimEntry): boolean {
  return isShownToFamilies(claim) && isDeepStrictEqual({ ...claim, ...entry }, { ...claim });
}

/** Experience entries and certifications, as their owner submits them. */
@Injectable()
export class ClaimsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly caregivers: CaregiversService,
    private readonly media: MediaService
  ) {}

  add(caregiverId: string, entry: ClaimEntry): Promise<FullClaim> {
    return this.database.transaction(async (tx) => {
      const caregiver = await this.caregivers.lockActive(tx, caregiverId);
      const others = await tx.manager.findBy(Claim, { caregiverId, kind: entry.kind });
      const same = others.find((claim) => alreadyStates(claim, entry));
      if (same) return this.view(tx, same.id);
      if (others.length >= CLAIM_LIMIT) {
        const kinds = entry.kind === 'experience' ? 'experience entries' : 'certifications';
        const message = `A profile holds up to ${CLAIM_LIMIT} ${kinds}. Remove one first.`;
        throw Refusal.conflict('too_many_claims', message);
      }
      return this.submit(tx, caregiver, entry);
    });
  }

  edit(caregiverId: string, id: string, entry: ClaimEntry): Promise<FullClaim> {
    return this.database.transaction(async (tx) => {
      const caregiver = await this.caregivers.lockActive(tx, caregiverId);
      const earlier = await tx.manager.findOneBy(Claim, { id, caregiverId, kind: entry.kind });
      if (!earlier) throw Refusal.notFound('item');
      return alreadyStates(earlier, entry)
        ? this.view(tx, id)
        : this.submit(tx, caregiver, entry, earlier);
    });
  }

  remove(caregiverId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const caregiver = await this.caregivers.lockActive(tx, caregiverId);
      const claim = await tx.manager.findOneBy(Claim, { id, caregiverId });
      if (!claim) throw Refusal.notFound('item');
      await tx.manager.delete(Claim, id);
      if (claim.evidenceId) await this.media.release(tx, [claim.evidenceId]);
      await this.refreshBadges(tx, caregiver);
    });
  }

  /** Evidence was checked against the old name, so it has to be checked against the new one. */
  async resubmitAll(tx: Tx, caregiver: Caregiver): Promise<void> {
    await tx.rows(sql`
      UPDATE caregiver_claims SET status = 'submitted', version = version + 1,
        checked_by = NULL, checked_on = NULL,
        priority = priority OR ${caregiver.verifiedExperience},
        submitted_at = CASE WHEN status = 'verified' THEN ${tx.now} ELSE submitted_at END
      WHERE caregiver_id = ${caregiver.id} AND status IN ('submitted', 'verified')`);
    await this.refreshBadges(tx, caregiver);
  }

  async refreshBadges(tx: Tx, caregiver: Caregiver): Promise<void> {
    const claims = await tx.manager.findBy(Claim, { caregiverId: caregiver.id });
    await this.caregivers.update(tx, caregiver, badgesFor(claims));
  }

  private async submit(
    tx: Tx,
    caregiver: Caregiver,
    entry: ClaimEntry,
    earlier?: Claim
  ): Promise<FullClaim> {
    const { id: caregiverId, timeZone } = caregiver;
    assertPossible(entry, calendarDayOf(tx.now, timeZone));
    const { evidenceId } = entry;
    if (earlier?.evidenceId && earlier.evidenceId !== evidenceId) {
      await this.media.release(tx, [earlier.evidenceId]);
    }
    if (evidenceId && evidenceId !== earlier?.evidenceId) {
      await this.media.attach(tx, { id: evidenceId, ownerId: caregiverId, purpose: 'evidence' });
    }
    const id = earlier?.id ?? newId();
    const expiresOn = entry.kind === 'certification' ? entry.expiresOn : null;
    await tx.manager.upsert(
      Claim,
      {
        ...entry,
        id,
        caregiverId,
        status: 'submitted',
        version: (earlier?.version ?? 0) + 1,
        priority:
          caregiver.verifiedExperience || (earlier?.status === 'submitted' && earlier.priority),
        submittedAt: tx.now,
        checkedBy: null,
        checkedOn: null,
        warnAt: expiresOn ? startOfDayIn(timeZone, expiresOn, EXPIRY_WARNING_DAYS) : null,
        expireAt: expiresOn ? startOfDayIn(timeZone, expiresOn) : null,
      },
      ['id']
    );
    await this.refreshBadges(tx, caregiver);
    return this.view(tx, id);
  }

  private async view(tx: Tx, id: string): Promise<FullClaim> {
    const { claim } = await tx.one<{ claim: ClaimJson }>(
      sql`SELECT ${fullClaimJson} AS claim FROM caregiver_claims k WHERE k.id = ${id}`
    );
    return fullClaimOf(claim);
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MediaService } from '#modules/media';
import { EventsService, newId, type Tx } from '#platform';
import type { Caregiver } from '../caregiver.entity';
import { coverChanged } from '../caregivers.events';
import { CaregiversService } from '../caregivers.service';
import { approvedPhotoOf, badgesFor } from './badges.rules';
import { Claim } from './claim.entity';

/** Keeps what a caregiver's row says is verified in step with their claims and cover photo. */
@Injectable()
export class BadgesService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly caregivers: CaregiversService,
    private readonly media: MediaService
  ) {}

  onModuleInit(): void {
    this.events.on(coverChanged, async (tx, { caregiverId }) => {
      // An operator who has the identity open is looking at the old cover.
      const pending = { caregiverId, kind: 'identity', status: 'submitted' } as const;
      await tx.manager.increment(Claim, pending, 'version', 1);
      const caregiver = await this.caregivers.lock(tx, caregiverId);
      if (caregiver.approvedPhotoId) await this.refresh(tx, caregiver);
    });
  }

  /** Takes a locked row. */
  async refresh(tx: Tx, caregiver: Caregiver): Promise<void> {
    const claims = await tx.manager.findBy(Claim, { caregiverId: caregiver.id });
    const [coverId] = caregiver.photoIds;
    const approvedPhotoId = approvedPhotoOf(caregiver, claims);
    const identityVerified = approvedPhotoId === coverId;
    await this.keepForComparing(tx, caregiver, approvedPhotoId);
    await this.queueCover(
      tx,
      caregiver.id,
      approvedPhotoId && !identityVerified ? coverId : undefined,
      claims.find(({ kind }) => kind === 'cover_photo')
    );
    await this.caregivers.update(tx, caregiver, {
      ...badgesFor(claims),
      approvedPhotoId,
      identityVerified,
    });
  }

  /** Operators need the approved photo even after its owner has taken it off the profile. */
  private async keepForComparing(tx: Tx, before: Caregiver, photoId: string | null): Promise<void> {
    if (photoId === before.approvedPhotoId) return;
    if (before.approvedPhotoId) await this.media.endHold(tx, [before.approvedPhotoId], before.id);
    if (photoId) await this.media.hold(tx, [photoId], before.id);
  }

  private async queueCover(
    tx: Tx,
    caregiverId: string,
    photoId: string | undefined,
    queued: Claim | undefined
  ): Promise<void> {
    if (queued?.evidenceId === photoId) return;
    if (queued) await tx.manager.delete(Claim, queued.id);
    if (!photoId) return;
    await tx.manager.insert(Claim, {
      id: newId(),
      caregiverId,
      kind: 'cover_photo',
      title: 'New cover photo',
      evidenceId: photoId,
      status: 'submitted',
      version: 1,
      priority: true,
      submittedAt: tx.now,
    });
  }
}

import { Injectable } from '@nestjs/common';
import { snapPosition, type CaregiverChange } from '@tendnest/shared';
import { lockUser, MembersService } from '#modules/accounts';
import { MediaService } from '#modules/media';
import { timeZoneAt } from '#modules/places';
import { DatabaseService, Settings, type Tx } from '#platform';
import type { Caregiver } from './caregiver.entity';
import { CaregiversService } from './caregivers.service';
import { CertificationExpiryService } from './claims/certification-expiry.service';
import { assertAtLeast, ratesAfter } from './rates.rules';

/** What a caregiver states about themselves. */
@Injectable()
export class ProfileEditorService {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
    private readonly caregivers: CaregiversService,
    private readonly expiry: CertificationExpiryService,
    private readonly media: MediaService,
    private readonly members: MembersService
  ) {}

  async change(id: string, { home, setupFinished, ...stated }: CaregiverChange): Promise<void> {
    assertAtLeast(this.settings.values.MINIMUM_RATE, stated);
    const area = home && { ...snapPosition(home), town: home.town, timeZone: timeZoneAt(home) };
    await this.database.transaction(async (tx) => {
      await lockUser(tx, id);
      const before = await this.caregivers.lockActive(tx, id);
      await this.attachNewFiles(tx, before, stated);
      const rates = ratesAfter(before, stated);
      const after = await this.caregivers.update(tx, before, { ...stated, ...area, rates });
      if (after.timeZone !== before.timeZone) await this.expiry.followHome(tx, after);
      if (setupFinished) await this.members.finishSetup(tx, id);
    });
  }

  private async attachNewFiles(
    tx: Tx,
    before: Caregiver,
    { photoIds = [], videoId }: CaregiverChange
  ): Promise<void> {
    const ownerId = before.id;
    for (const id of photoIds.filter((photoId) => !before.photoIds.includes(photoId))) {
      await this.media.attach(tx, { id, ownerId, purpose: 'profile_photo' });
    }
    if (videoId && videoId !== before.videoId) {
      await this.media.attach(tx, { id: videoId, ownerId, purpose: 'intro_video' });
    }
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { dateText, EXPIRY_WARNING_DAYS } from '@tendnest/shared';
import { NotificationsService } from '#modules/notifications';
import { DeadlinesService, type Tx } from '#platform';
import { startOfDayIn } from './start-of-day';
import type { Caregiver } from '../caregiver.entity';
import { CaregiversService } from '../caregivers.service';
import { Claim } from './claim.entity';
import { ClaimsService } from './claims.service';

/** A certification loses its badge as its expiry day begins, where its owner lives. */
@Injectable()
export class CertificationExpiryService implements OnModuleInit {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly caregivers: CaregiversService,
    private readonly claims: ClaimsService,
    private readonly notifications: NotificationsService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'warn of certification expiry',
      entity: Claim,
      column: 'warnAt',
      handle: (tx, claim) => this.warn(tx, claim),
    });
    this.deadlines.watch({
      name: 'expire certification',
      entity: Claim,
      column: 'expireAt',
      lockFirst: (tx, { caregiverId }) => this.caregivers.lock(tx, caregiverId),
      handle: (tx, claim) => this.expire(tx, claim),
    });
  }

  async followHome(tx: Tx, { id: caregiverId, timeZone }: Caregiver): Promise<void> {
    for (const claim of await tx.manager.findBy(Claim, { caregiverId })) {
      if (!claim.expiresOn) continue;
      await tx.manager.update(Claim, claim.id, {
        warnAt: claim.warnAt && startOfDayIn(timeZone, claim.expiresOn, EXPIRY_WARNING_DAYS),
        expireAt: claim.expireAt && startOfDayIn(timeZone, claim.expiresOn),
      });
    }
  }

  private async warn(tx: Tx, { caregiverId, title, expiresOn, expireAt }: Claim): Promise<void> {
    if (!expiresOn || !expireAt || expireAt <= tx.now) return;
    await this.notifications.send(tx, [caregiverId], {
      kind: 'certification_expiring',
      title: 'A certification expires soon',
      body: `“${title}” expires on ${dateText(expiresOn)}. Add the renewed certificate to keep it on your profile.`,
      subject: { type: 'my_profile' },
    });
  }

  private async expire(tx: Tx, { id, caregiverId, title }: Claim): Promise<void> {
    const caregiver = await this.caregivers.lock(tx, caregiverId);
    await tx.manager.update(Claim, id, {
      status: 'expired',
      checkedBy: null,
      checkedOn: null,
      warnAt: null,
    });
    await this.claims.refreshBadges(tx, caregiver);
    await this.notifications.send(tx, [caregiverId], {
      kind: 'certification_expired',
      title: 'A certification has expired',
      body: `Families no longer see “${title}”. Add the renewed certificate to bring it back.`,
      subject: { type: 'my_profile' },
    });
  }
}

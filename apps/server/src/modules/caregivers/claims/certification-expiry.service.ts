import { Injectable, type OnModuleInit } from '@nestjs/common';
import { claimKindNames, dateText, EXPIRY_WARNING_DAYS } from '@tendnest/shared';
import { holdOffDeletion } from '#modules/accounts';
import { NotificationsService } from '#modules/notifications';
import { DeadlinesService, type Tx } from '#platform';
import { startOfDayIn } from './start-of-day';
import type { Caregiver } from '../caregiver.entity';
import { CaregiversService } from '../caregivers.service';
import { Claim } from './claim.entity';
import { UNCHECKED } from './claim.rules';
import { BadgesService } from './badges.service';
import { ClaimFilesService } from './claim-files.service';
import { expiryKey } from './notice-keys';

const renewalOf = ({ kind }: Claim): string =>
  kind === 'background_report' ? 'a newer report' : 'the renewed certificate';

/** A certificate or background report loses its badge as its expiry day begins at home. */
@Injectable()
export class CertificationExpiryService implements OnModuleInit {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly caregivers: CaregiversService,
    private readonly badges: BadgesService,
    private readonly files: ClaimFilesService,
    private readonly notifications: NotificationsService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'warn of certification expiry',
      entity: Claim,
      column: 'warnAt',
      lockFirst: (tx, { caregiverId }) => holdOffDeletion(tx, caregiverId),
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

  private async warn(tx: Tx, claim: Claim): Promise<void> {
    const { caregiverId, kind, title, expiresOn, expireAt } = claim;
    if (!expiresOn || !expireAt || expireAt <= tx.now) return;
    await this.notifications.send(tx, [caregiverId], {
      kind: 'certification_expiring',
      title: `A ${claimKindNames[kind]} expires soon`,
      body: `“${title}” expires on ${dateText(expiresOn)}. Add ${renewalOf(claim)} to keep it on your profile.`,
      key: expiryKey(claim.id),
      subject: { type: 'my_profile' },
      alertIfUnseen: true,
    });
  }

  private async expire(tx: Tx, claim: Claim): Promise<void> {
    const { id, caregiverId, kind, title } = claim;
    const caregiver = await this.caregivers.lock(tx, caregiverId);
    await tx.manager.update(Claim, id, {
      status: 'expired',
      ...UNCHECKED,
      scanRequest: null,
      warnAt: null,
    });
    await this.files.eraseIfConfidential(tx, claim);
    await this.badges.refresh(tx, caregiver);
    await this.notifications.send(tx, [caregiverId], {
      kind: 'certification_expired',
      title: `A ${claimKindNames[kind]} has expired`,
      body: `Families no longer see “${title}”. Add ${renewalOf(claim)} to bring it back.`,
      key: expiryKey(id),
      subject: { type: 'my_profile' },
      alertIfUnseen: true,
    });
  }
}

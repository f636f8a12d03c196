import { Injectable, type OnModuleInit } from '@nestjs/common';
import { UNRATED_RANKING_SCORE } from '@tendnest/shared';
import {
  accountClosing,
  accountErased,
  memberRestored,
  memberSuspended,
  nameChanged,
  roleChosen,
} from '#modules/accounts';
import { NotificationsService } from '#modules/notifications';
import { EventsService, type Tx } from '#platform';
import { Caregiver } from './caregiver.entity';
import { CaregiversService } from './caregivers.service';
import { BadgesService } from './claims/badges.service';
import { Claim } from './claims/claim.entity';
import { ClaimsService } from './claims/claims.service';

const ERASED: Partial<Caregiver> = {
  headline: '',
  bio: '',
  personality: [],
  careTypes: [],
  yearsExperience: 0,
  hourlyRate: 0,
  rates: {},
  languages: [],
  nonSmoker: false,
  hasCar: false,
  lat: null,
  lng: null,
  town: '',
  timeZone: 'UTC',
  photoIds: [],
  videoId: null,
};

/** Keeps a profile in step with its account. */
@Injectable()
export class ProfileSyncService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly caregivers: CaregiversService,
    private readonly claims: ClaimsService,
    private readonly badges: BadgesService,
    private readonly notifications: NotificationsService
  ) {}

  onModuleInit(): void {
    this.events.on(roleChosen, async (tx, { userId: id, role }) => {
      if (role !== 'caregiver') return;
      await tx.manager.insert(Caregiver, { id, rankingScore: UNRATED_RANKING_SCORE });
    });
    const setActive = (accountActive: boolean) => (tx: Tx, caregiver: Caregiver) =>
      this.caregivers.update(tx, caregiver, { accountActive });
    this.follow(memberSuspended, setActive(false));
    this.follow(memberRestored, setActive(true));
    this.follow(accountClosing, setActive(false));
    this.follow(nameChanged, (tx, caregiver) => this.checkAgain(tx, caregiver));
    this.follow(accountErased, async (tx, caregiver) => {
      await tx.manager.delete(Claim, { caregiverId: caregiver.id });
      await this.badges.refresh(tx, await this.caregivers.update(tx, caregiver, ERASED));
    });
  }

  private follow(
    event: typeof nameChanged,
    react: (tx: Tx, caregiver: Caregiver) => Promise<unknown>
  ): void {
    this.events.on(event, async (tx, { userId, role }) => {
      if (role === 'caregiver') await react(tx, await this.caregivers.lock(tx, userId));
    });
  }

  private async checkAgain(tx: Tx, caregiver: Caregiver): Promise<void> {
    const hadBadges = await tx.manager.existsBy(Claim, {
      caregiverId: caregiver.id,
      status: 'verified',
    });
    await this.claims.resubmitAll(tx, caregiver);
    if (!hadBadges) return;
    await this.notifications.send(tx, [caregiver.id], {
      kind: 'claims_resubmitted',
      title: "We're checking your badges again",
      body: 'Your name changed, so your badges are pending until we have matched them to it.',
      subject: { type: 'my_profile' },
    });
  }
}

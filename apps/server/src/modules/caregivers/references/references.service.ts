import { Injectable } from '@nestjs/common';
import {
  calendarDayOf,
  DAY_MS,
  REFERENCE_LINK_DAYS,
  REFERENCE_REMINDER_DAYS,
  referenceEmailIn,
  referenceRoutes,
  shifted,
  type ReferenceForm,
} from '@tendnest/shared';
import { MoreThan } from 'typeorm';
import { User } from '#modules/accounts';
import { NotificationsService } from '#modules/notifications';
import {
  DatabaseService,
  newSecretToken,
  OutboxService,
  publicLink,
  RateLimitsService,
  Refusal,
  Settings,
  tokenDigest,
  type RateLimit,
  type Tx,
} from '#platform';
import { CaregiversService } from '../caregivers.service';
import { Claim } from '../claims/claim.entity';
import { isStanding } from '../claims/claim.rules';
import { isOwnContact } from './own-contact.rules';

export const NOT_ASKED = {
  referenceDigest: null,
  referenceAskedAt: null,
  referenceAnswer: null,
  wordsShown: false,
};

const MAILS_OF_CAREGIVER: RateLimit = {
  name: 'reference mails of a caregiver',
  allowance: 10,
  windowMs: DAY_MS,
  reason: 'We write to up to 10 of your references a day.',
};
const MAILS_TO_ADDRESS: RateLimit = {
  name: 'reference mails to an address',
  allowance: 4,
  windowMs: 7 * DAY_MS,
  reason: 'We write to one reference up to 4 times a week.',
};

/** What a working link asks about. */
export interface Question {
  claim: Claim;
  caregiver: Pick<User, 'displayName'>;
}

/** Asks a role's reference by mail, and takes their one answer. */
@Injectable()
export class ReferencesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
    private readonly limits: RateLimitsService,
    private readonly outbox: OutboxService,
    private readonly caregivers: CaregiversService,
    private readonly notifications: NotificationsService
  ) {}

  /** A mail that can't go does not stop the claim, since an operator can still get in touch. */
  async askAboutSubmitted(tx: Tx, id: string): Promise<void> {
    const claim = await tx.manager.findOneByOrFail(Claim, { id });
    if (!claim.referenceAskedAt) await this.mail(tx, claim);
  }

  askAgain(caregiverId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.caregivers.lockActive(tx, caregiverId);
      const claim = await tx.manager.findOneBy(Claim, { id, caregiverId });
      if (!claim) throw Refusal.notFound('item');
      if (!isStanding(claim)) {
        throw Refusal.conflict('claim_decided', 'Resubmit this role first.');
      }
      if (claim.referenceAnswer) {
        throw Refusal.conflict('reference_answered', 'Your reference has already answered.');
      }
      const recently = shifted(tx.now, -REFERENCE_REMINDER_DAYS * DAY_MS);
      if (claim.referenceAskedAt && claim.referenceAskedAt > recently) {
        const message = `We have written to them in the last ${REFERENCE_REMINDER_DAYS} days. Give them a little longer.`;
        throw Refusal.conflict('reference_just_asked', message);
      }
      const obstacle = await this.mail(tx, claim);
      if (obstacle) throw obstacle;
    });
  }

  question(token: string): Promise<Question | undefined> {
    return this.database.transaction((tx) => this.find(tx, token));
  }

  /** False if the link no longer works. */
  answer(token: string, form: ReferenceForm): Promise<boolean> {
    return this.database.transaction(async (tx) => {
      const unlocked = await this.find(tx, token);
      if (!unlocked) return false;
      const caregiver = await this.caregivers.lock(tx, unlocked.claim.caregiverId);
      const { claim } = (await this.find(tx, token)) ?? {};
      if (!claim) return false;
      await tx.manager.update(Claim, claim.id, {
        referenceDigest: null,
        referenceAnswer: {
          ...form,
          about: unlocked.caregiver.displayName,
          givenOn: calendarDayOf(tx.now, caregiver.timeZone),
        },
        version: claim.version + 1,
        needsReview: claim.status === 'verified',
      });
      await this.notifications.send(tx, [caregiver.id], {
        kind: 'reference_answered',
        title: 'Your reference has answered',
        body: `We'll read what they said about “${claim.title}”.`,
        subject: { type: 'my_profile' },
      });
      return true;
    });
  }

  private async find(tx: Tx, token: string): Promise<Question | undefined> {
    const claim = await tx.manager.findOneBy(Claim, {
      referenceDigest: tokenDigest(token),
      referenceAskedAt: MoreThan(shifted(tx.now, -REFERENCE_LINK_DAYS * DAY_MS)),
    });
    if (!claim || !isStanding(claim)) return undefined;
    const caregiver = await tx.manager.findOneBy(User, { id: claim.caregiverId, active: true });
    return caregiver ? { claim, caregiver } : undefined;
  }

  /** Sends a link that replaces any earlier one, or gives the reason why it can't. */
  private async mail(tx: Tx, { id, caregiverId, referee }: Claim): Promise<Refusal | undefined> {
    const caregiver = await tx.manager.findOneByOrFail(User, { id: caregiverId });
    const contact = referee?.contact ?? '';
    if (isOwnContact(contact, caregiver)) {
      throw Refusal.invalid({ 'referee.contact': "This is your own. Enter your reference's" });
    }
    const recipient = referenceEmailIn(contact);
    if (!recipient || !this.outbox.offers('mail')) {
      const message = "We can't email this reference, so our team will get in touch with them.";
      return Refusal.conflict('no_reference_email', message);
    }
    const overLimit =
      (await this.limits.spendIn(tx, MAILS_OF_CAREGIVER, caregiverId)) ??
      (await this.limits.spendIn(tx, MAILS_TO_ADDRESS, recipient));
    if (overLimit) return overLimit;

    const token = newSecretToken('tnf');
    await tx.manager.update(Claim, id, {
      referenceDigest: tokenDigest(token),
      referenceAskedAt: tx.now,
    });
    const link = publicLink(this.settings, referenceRoutes.page, { token });
    // It goes to a stranger, so it carries none of the caregiver's words but their name.
    const subject = `${caregiver.displayName} gave you as a reference`;
    const text = `${subject} on Tendnest, where families find care for children, pets and older relatives.\n\nCould you tell us whether the role is as described? It takes about two minutes, and you need no account:\n\n${link}\n\nThe link works once, for ${REFERENCE_LINK_DAYS} days. If you don't know this person, you can say so there, or ignore this email.`;
    await this.outbox.send(tx, [{ channel: 'mail', recipient, subject, text }], {
      aboutId: caregiverId,
    });
    return undefined;
  }
}

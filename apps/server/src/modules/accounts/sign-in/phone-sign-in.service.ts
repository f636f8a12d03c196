import { Injectable } from '@nestjs/common';
import { CODE_MINUTES, NAME_NEEDED, type TokenPair } from '@tendnest/shared';
import { DatabaseService, newId, OutboxService, Refusal, Settings, violates } from '#platform';
import { LoginsService } from './logins.service';
import { OneTimeCodesService, type Challenge } from './one-time-codes.service';
import { MembersService } from '../members/members.service';
import { mobileNumberOf, spacedPhoneNumber } from './phone-number.rules';
import { FIRST_NUMBER_MAIL, securityMail } from '../email/security-mail';
import { lockUser, User } from '../members/user.entity';

const SIGN_IN = 'sign in';
const attachingTo = (userId: string): string => `attach to ${userId}`;

/** Proves a phone number by a texted code, to sign in with it or to put it on an account. */
@Injectable()
export class PhoneSignInService {
  constructor(
    private readonly database: DatabaseService,
    private readonly codes: OneTimeCodesService,
    private readonly logins: LoginsService,
    private readonly members: MembersService,
    private readonly outbox: OutboxService,
    private readonly settings: Settings
  ) {}

  sendSignInCode(typed: string, networkAddress: string): Promise<{ phone: string }> {
    return this.send(this.challenge(SIGN_IN, typed), networkAddress, 'sign in');
  }

  sendAttachCode(
    userId: string,
    typed: string,
    networkAddress: string
  ): Promise<{ phone: string }> {
    return this.send(
      this.challenge(attachingTo(userId), typed),
      networkAddress,
      'add this number to an account'
    );
  }

  /** Only someone who holds the code learns whether the number has an account. */
  signIn(typed: string, code: string, displayName: string | undefined): Promise<TokenPair> {
    const challenge = this.challenge(SIGN_IN, typed);
    const phone = challenge.address;
    return this.codes.redeem(challenge, code, async (tx) => {
      const known = await tx.manager.findOneBy(User, { phone });
      if (known) return this.logins.start(tx, await lockUser(tx, known.id));
      if (!displayName)
        throw Refusal.conflict(NAME_NEEDED, 'Enter your name to create an account.');
      const id = newId();
      await tx.manager.insert(User, { id, displayName, phone, createdAt: tx.now });
      return this.logins.start(tx, { id, active: true });
    });
  }

  async attach(userId: string, typed: string, code: string): Promise<void> {
    const challenge = this.challenge(attachingTo(userId), typed);
    try {
      await this.codes.redeem(challenge, code, async (tx) => {
        const { phone } = await lockUser(tx, userId);
        await tx.manager.update(User, userId, { phone: challenge.address });
        await this.members.mail(
          tx,
          userId,
          phone ? securityMail('phone number') : FIRST_NUMBER_MAIL
        );
      });
    } catch (error) {
      if (!violates(error, 'users_phone')) throw error;
      throw Refusal.conflict(
        'phone_taken',
        'That number belongs to another Tendnest account. Sign in with it, or use another number.'
      );
    }
  }

  detach(userId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { phone, email, passwordHash } = await lockUser(tx, userId);
      if (!phone) return;
      if (!email || !passwordHash) {
        throw Refusal.conflict(
          'phone_needed',
          'You sign in with this number. Add an email and a password before you remove it.'
        );
      }
      await tx.manager.update(User, userId, { phone: null });
      await this.members.mail(tx, userId, securityMail('phone number', ['It was removed.']));
    });
  }

  private challenge(purpose: string, typed: string): Challenge {
    if (!this.outbox.offers('sms')) {
      throw Refusal.unavailable(
        'sms_not_set_up',
        "Text messages aren't set up here. Use your email instead."
      );
    }
    const address = mobileNumberOf(typed, this.settings.values.PHONE_COUNTRY);
    if (address) return { purpose, address };
    throw Refusal.invalid({
      phone: 'Enter a mobile number. For one from abroad, start with + and the country code.',
    });
  }

  private async send(
    challenge: Challenge,
    networkAddress: string,
    use: string
  ): Promise<{ phone: string }> {
    await this.codes.issue(challenge, networkAddress, (code) => [
      {
        channel: 'sms',
        recipient: challenge.address,
        text: `${code} is your Tendnest code to ${use}. It works for ${CODE_MINUTES} minutes. Never share it.`,
      },
    ]);
    return { phone: spacedPhoneNumber(challenge.address) };
  }
}

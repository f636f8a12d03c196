import { Injectable } from '@nestjs/common';
import { CODE_MINUTES } from '@tendnest/shared';
import { Refusal, violates } from '#platform';
import { OwnAccountService } from '../members/own-account.service';
import { lockUser } from '../members/user.entity';
import { OneTimeCodesService, type Challenge } from '../sign-in/one-time-codes.service';
import { EmailConfirmationsService } from './email-confirmations.service';

/** Confirms an email inside the app. The code proves the mailbox, and being signed in the account. */
@Injectable()
export class EmailCodesService {
  constructor(
    private readonly account: OwnAccountService,
    private readonly codes: OneTimeCodesService,
    private readonly confirmations: EmailConfirmationsService
  ) {}

  async send(userId: string, networkAddress: string): Promise<void> {
    this.confirmations.demandMail();
    const challenge = await this.challenge(userId);
    await this.codes.issue(challenge, networkAddress, (code) => [
      {
        channel: 'mail',
        recipient: challenge.address,
        subject: 'Your code to confirm your email for Tendnest',
        text: `Your code is ${code}\n\nEnter it in the Tendnest app within ${CODE_MINUTES} minutes to confirm your email. Never share it.\n\nIf you did not ask for it, ignore this email.`,
      },
    ]);
  }

  async confirm(userId: string, code: string): Promise<void> {
    const challenge = await this.challenge(userId);
    try {
      await this.codes.redeem(challenge, code, async (tx) =>
        this.confirmations.adopt(tx, await lockUser(tx, userId), challenge.address)
      );
    } catch (error) {
      if (!violates(error, 'users_email')) throw error;
      throw Refusal.conflict(
        'email_taken',
        "Another account has that email. If it isn't yours, sign out and choose “Forgot your password?” to take the email back."
      );
    }
  }

  private async challenge(userId: string): Promise<Challenge> {
    return {
      purpose: `confirm for ${userId}`,
      address: await this.account.unconfirmedEmail(userId),
    };
  }
}

import { Injectable } from '@nestjs/common';
import { CODE_MINUTES, DAY_MS, EMAIL_UNCONFIRMED, type ProofRequest } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { OneTimeCodesService, type Challenge, type SpendCode, type User } from '#modules/accounts';
import {
  DatabaseService,
  OutboxService,
  RateLimitsService,
  Refusal,
  type RateLimit,
} from '#platform';
import { isAnswer, questionFor, type AccountDetails, type Question } from './question.rules';

const ANSWERS: RateLimit = {
  name: 'answers about an account',
  allowance: 5,
  windowMs: 30 * DAY_MS,
  reason: 'The answer was wrong 5 times. Support can help you get back in.',
};

/** Tells an account's owner from a stranger whose address they typed by mistake. */
@Injectable()
export class OwnershipProofsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly codes: OneTimeCodesService,
    private readonly limits: RateLimitsService,
    private readonly outbox: OutboxService
  ) {}

  async ask(user: User, networkAddress: string): Promise<ProofRequest> {
    const challenge = this.phoneChallenge(user);
    if (challenge) {
      await this.codes.issue(challenge, networkAddress, (code) => [
        {
          channel: 'sms',
          recipient: challenge.address,
          text: `${code} is your Tendnest code to reset your password. It works for ${CODE_MINUTES} minutes. Never share it. If you did not ask for it, check your email address in Settings.`,
        },
      ]);
    }
    return { texted: challenge !== undefined, question: (await this.question(user))?.text ?? null };
  }

  /** Refuses a wrong or missing proof. A texted code comes back, to be spent with the reset. */
  async check(
    user: User,
    { phoneCode, answer }: { phoneCode?: string; answer?: string }
  ): Promise<SpendCode | undefined> {
    const challenge = this.phoneChallenge(user);
    if (challenge && phoneCode) return this.codes.check(challenge, phoneCode, 'phoneCode');
    const question = await this.question(user);
    if (!question || !answer) {
      throw Refusal.conflict(
        EMAIL_UNCONFIRMED,
        'This email was never confirmed, so we need one more proof that the account is yours.'
      );
    }
    await this.limits.spend(ANSWERS, user.id);
    if (!isAnswer(question, answer))
      throw Refusal.invalid({ answer: "That isn't what this account has" });
    await this.limits.reset(ANSWERS, user.id);
    return undefined;
  }

  private phoneChallenge({ id, phone }: User): Challenge | undefined {
    return phone && this.outbox.offers('sms')
      ? { purpose: `recover ${id}`, address: phone }
      : undefined;
  }

  private async question(user: User): Promise<Question | undefined> {
    const details = await this.database.one<AccountDetails>(sql`
      SELECT u.display_name, c.town,
        c.verified_experience OR c.verified_certifications > 0 AS is_verified,
        (SELECT street FROM client_profiles WHERE user_id = u.id),
        ARRAY(SELECT name FROM dependants WHERE client_id = u.id) AS dependants,
        (SELECT last4 FROM payout_accounts WHERE id = u.id) AS bank_ending,
        ARRAY(
          SELECT referee ->> 'name' FROM caregiver_claims WHERE caregiver_id = u.id AND referee IS NOT NULL
        ) AS referees,
        ARRAY(
          SELECT client.display_name FROM threads JOIN users client ON client.id = client_id
          WHERE caregiver_id = u.id AND client.deleted_at IS NULL
        ) AS families
      FROM users u LEFT JOIN caregivers c USING (id)
      WHERE u.id = ${user.id}`);
    return questionFor(details, this.phoneChallenge(user) !== undefined);
  }
}

import { Injectable } from '@nestjs/common';
import {
  CODE_MINUTES,
  type authRoutes,
  type Mailbox,
  type ProofRequest,
  type ResetOutcome,
  type RouteInput,
} from '@tendnest/shared';
import {
  EmailConfirmationsService,
  lockUser,
  LoginsService,
  OneTimeCodesService,
  PasswordsService,
  User,
  type SpendCode,
} from '#modules/accounts';
import { PasswordCheckService } from '#modules/operators';
import { DatabaseService, OutboxService, Refusal, type Outgoing } from '#platform';
import { OwnershipProofsService } from './ownership-proofs.service';

const RESET = 'reset password';

export function emailIsConfirmed(): Refusal {
  return Refusal.conflict(
    'email_confirmed',
    'This email is confirmed, so its code alone resets the password.'
  );
}

function resetMail(recipient: string, code: string): Outgoing {
  return {
    channel: 'mail',
    recipient,
    subject: 'Your code to reset your Tendnest password',
    text: `Your code is ${code}\n\nEnter it in the Tendnest app within ${CODE_MINUTES} minutes to choose a new password. Never share it.\n\nIf you did not ask for it, your password stays as it is.`,
  };
}

@Injectable()
export class PasswordResetsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly passwordCheck: PasswordCheckService,
    private readonly passwords: PasswordsService,
    private readonly codes: OneTimeCodesService,
    private readonly proofs: OwnershipProofsService,
    private readonly confirmations: EmailConfirmationsService,
    private readonly logins: LoginsService,
    private readonly outbox: OutboxService
  ) {}

  /** Does the same work, and gives the same answer, whether or not the account exists. */
  async sendCode(email: string, networkAddress: string): Promise<void> {
    if (!this.outbox.offers('mail')) {
      throw Refusal.unavailable(
        'mail_not_set_up',
        'Password reset is unavailable. Contact support for help.'
      );
    }
    const exists = await this.database.manager.existsBy(User, { email });
    await this.codes.issue({ purpose: RESET, address: email }, networkAddress, (code) =>
      exists ? [resetMail(email, code)] : []
    );
  }

  /** Checks the mailed code without spending it, and finds the account that has the address. */
  async checkMailbox({ email, code }: Mailbox): Promise<{ user: User | null; spend: SpendCode }> {
    const spend = await this.codes.check({ purpose: RESET, address: email }, code);
    return { user: await this.database.manager.findOneBy(User, { email }), spend };
  }

  async askForProof(mailbox: Mailbox, networkAddress: string): Promise<ProofRequest> {
    const { user } = await this.checkMailbox(mailbox);
    if (!user) throw Refusal.notFound('account');
    if (user.emailConfirmed) throw emailIsConfirmed();
    return this.proofs.ask(user, networkAddress);
  }

  async reset(request: RouteInput<typeof authRoutes.resetPassword>['body']): Promise<ResetOutcome> {
    const { email, password } = request;
    const passwordHash = await this.passwordCheck.hash(email, password);
    const { user: found, spend } = await this.checkMailbox(request);
    if (!found) throw Refusal.notFound('account');
    const spendTexted = found.emailConfirmed ? undefined : await this.proofs.check(found, request);
    const outcome = await this.database.transaction(async (tx) => {
      await spend(tx);
      await spendTexted?.(tx);
      const user = await lockUser(tx, found.id);
      if (user.email !== email) throw Refusal.notFound('account');
      // Somebody else may have signed up with this address, and their phone would be a way back in.
      const phoneRemoved = !user.emailConfirmed && user.phone !== null && !spendTexted;
      if (phoneRemoved) await tx.manager.update(User, user.id, { phone: null });
      if (!user.emailConfirmed) await this.confirmations.vouch(tx, user.id);
      const emailChangeWithdrawn = await this.passwords.replace(tx, user, passwordHash, {
        phoneRemoved,
      });
      return { ...(await this.logins.start(tx, user)), phoneRemoved, emailChangeWithdrawn };
    });
    await this.passwordCheck.forgive(email);
    return outcome;
  }
}

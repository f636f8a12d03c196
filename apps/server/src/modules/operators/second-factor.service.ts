import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { CODE_NEEDED, DAY_MS, MINUTE_MS, type SecondFactorEnrolment } from '@tendnest/shared';
import { Not, Repository } from 'typeorm';
import {
  Clock,
  DatabaseService,
  RateLimitsService,
  Refusal,
  type Caller,
  type RateLimit,
  type Tx,
} from '#platform';
import { AuditLogService } from './audit-log.service';
import { lockOperator, Operator, OperatorLogin } from './operator.entity';
import { PasswordCheckService } from './password-check.service';
import { stepOfCode } from './second-factor.rules';

const GUESS_LIMITS: RateLimit[] = [
  {
    name: 'authenticator guesses',
    allowance: 5,
    windowMs: 15 * MINUTE_MS,
    reason: 'The code was wrong 5 times.',
  },
  {
    name: 'authenticator guesses a day',
    allowance: 20,
    windowMs: DAY_MS,
    reason: 'The code was wrong 20 times in a day.',
  },
];

function wrongCode(): Refusal {
  return Refusal.invalid({ code: "That code isn't right. Enter the one that the app shows now." });
}

/** An operator's authenticator app, whose codes (TOTP) follow the password. */
@Injectable()
export class SecondFactorService {
  constructor(
    @InjectRepository(Operator) private readonly operatorRepository: Repository<Operator>,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly limits: RateLimitsService,
    private readonly passwordCheck: PasswordCheckService,
    private readonly auditLog: AuditLogService
  ) {}

  /** Comes before the transaction that checks the code, which a wrong one rolls back. */
  async countGuess({ totpSecret }: Operator): Promise<void> {
    if (!totpSecret) return;
    for (const limit of GUESS_LIMITS) await this.limits.spend(limit, totpSecret);
  }

  async forgiveGuesses({ totpSecret }: Operator): Promise<void> {
    if (!totpSecret) return;
    for (const limit of GUESS_LIMITS) await this.limits.reset(limit, totpSecret);
  }

  /** Uses up a locked operator's code, or refuses. One who has not enrolled needs none. */
  async redeem(tx: Tx, operator: Operator, code: string | undefined): Promise<void> {
    if (!operator.totpSecret) return;
    if (!code) throw new Refusal(401, CODE_NEEDED, 'Enter the code from your authenticator app.');
    const step = stepOfCode(operator.totpSecret, code, tx.now);
    if (step === undefined) throw wrongCode();
    if (step <= operator.totpUsedStep) {
      throw Refusal.invalid({ code: 'That code has been used. Wait for the next one.' });
    }
    await tx.manager.update(Operator, operator.id, { totpUsedStep: step });
  }

  /** Ends the operator's other logins, which only a password had opened. */
  async enrol(
    { id, loginId }: Caller,
    { secret, code, password }: SecondFactorEnrolment
  ): Promise<void> {
    const step = stepOfCode(secret, code, this.clock.now());
    if (step === undefined) throw wrongCode();
    const { passwordHash } = await this.operatorRepository.findOneByOrFail({ id });
    if (!(await this.passwordCheck.matches(id, password, passwordHash))) {
      throw Refusal.invalid({ password: "That password isn't right" });
    }
    await this.database.transaction(async (tx) => {
      const { totpSecret } = await lockOperator(tx, id);
      if (totpSecret === secret) return;
      if (totpSecret) {
        throw Refusal.conflict(
          'already_enrolled',
          'Two-step sign-in is already on, with another key.'
        );
      }
      await tx.manager.update(Operator, id, { totpSecret: secret, totpUsedStep: step });
      await tx.manager.delete(OperatorLogin, { operatorId: id, id: Not(loginId) });
      await this.auditLog.record(tx, id, {
        action: 'operator.enrol',
        summary: 'Turned on two-step sign-in',
      });
    });
  }
}

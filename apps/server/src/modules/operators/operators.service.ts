import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  HOUR_MS,
  shifted,
  type newOperatorSchema,
  type OperatorAccount,
  type OperatorCredentials,
  type SecondFactorKey,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull, LessThan, Not, Repository } from 'typeorm';
import type { z } from 'zod';
import {
  CallersService,
  Clock,
  DatabaseService,
  newId,
  newSecretToken,
  Refusal,
  tokenDigest,
  violates,
  type Caller,
} from '#platform';
import { AuditLogService } from './audit-log.service';
import { lockOperator, Operator, OperatorLogin } from './operator.entity';
import { PasswordCheckService, wrongCredentials } from './password-check.service';
import { newSecondFactorKey } from './second-factor.rules';
import { SecondFactorService } from './second-factor.service';

const TOKEN_PREFIX = 'tno';
const LOGIN_LIFE_MS = 12 * HOUR_MS;

function accountOf({ id, name, email, totpSecret }: Operator): OperatorAccount {
  return { id, name, email, hasSecondFactor: totpSecret !== null };
}

@Injectable()
export class OperatorsService implements OnModuleInit {
  constructor(
    @InjectRepository(Operator) private readonly operatorRepository: Repository<Operator>,
    private readonly database: DatabaseService,
    private readonly callers: CallersService,
    private readonly clock: Clock,
    private readonly passwordCheck: PasswordCheckService,
    private readonly secondFactor: SecondFactorService,
    private readonly auditLog: AuditLogService
  ) {}

  onModuleInit(): void {
    this.callers.register(TOKEN_PREFIX, (token) =>
      this.database.row<Caller>(
        sql`
          SELECT operator_id AS id, 'operator' AS role, id AS login_id FROM operator_logins
          WHERE token_digest = ${tokenDigest(token)} AND expires_at > ${this.clock.now()}`,
        { prepared: true }
      )
    );
  }

  /** Adding a removed operator brings them back, with the new password and a new key. */
  async add({
    name,
    email,
    password,
  }: z.output<typeof newOperatorSchema>): Promise<SecondFactorKey> {
    const key = newSecondFactorKey(email);
    const details = {
      name,
      passwordHash: await this.passwordCheck.hash(email, password),
      totpSecret: key.secret,
      totpUsedStep: 0,
      removedAt: null,
    };
    const { affected } = await this.operatorRepository.update(
      { email, removedAt: Not(IsNull()) },
      details
    );
    if (affected) return key;
    await this.operatorRepository
      .insert({ id: newId(), email, ...details })
      .catch((error: unknown) => {
        if (!violates(error, 'operators_email')) throw error;
        throw Refusal.conflict('email_taken', `${email} is already an operator.`);
      });
    return key;
  }

  remove(email: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const operator = await tx.manager.findOneBy(Operator, { email, removedAt: IsNull() });
      if (!operator) throw Refusal.notFound('operator');
      await tx.manager.update(Operator, operator.id, { removedAt: tx.now });
      await tx.manager.delete(OperatorLogin, { operatorId: operator.id });
    });
  }

  async read(id: string): Promise<OperatorAccount> {
    return accountOf(await this.operatorRepository.findOneByOrFail({ id }));
  }

  async signIn({
    email,
    password,
    code,
  }: OperatorCredentials): Promise<{ accessToken: string; operator: OperatorAccount }> {
    const found = await this.operatorRepository.findOneBy({ email, removedAt: IsNull() });
    const operator = await this.passwordCheck.admit(`operator ${email}`, password, found);
    if (code) await this.secondFactor.countGuess(operator);
    const accessToken = newSecretToken(TOKEN_PREFIX);
    await this.database.transaction(async (tx) => {
      const current = await lockOperator(tx, operator.id);
      // They may have been removed while their password was being checked.
      if (current.removedAt || current.passwordHash !== operator.passwordHash)
        throw wrongCredentials();
      await this.secondFactor.redeem(tx, current, code);
      await tx.manager.delete(OperatorLogin, { expiresAt: LessThan(tx.now) });
      await tx.manager.insert(OperatorLogin, {
        id: newId(),
        operatorId: operator.id,
        tokenDigest: tokenDigest(accessToken),
        expiresAt: shifted(tx.now, LOGIN_LIFE_MS),
      });
      await this.auditLog.record(tx, operator.id, {
        action: 'operator.sign_in',
        summary: 'Signed in',
      });
    });
    await this.secondFactor.forgiveGuesses(operator);
    return { accessToken, operator: accountOf(operator) };
  }

  signOut({ id, loginId }: Caller): Promise<void> {
    return this.database.transaction(async (tx) => {
      await tx.manager.delete(OperatorLogin, loginId);
      await this.auditLog.record(tx, id, { action: 'operator.sign_out', summary: 'Signed out' });
    });
  }
}

import { Controller, Ip } from '@nestjs/common';
import { operatorRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { AuditLogService } from './audit-log.service';
import { OperatorsService } from './operators.service';
import { PasswordCheckService } from './password-check.service';
import { newSecondFactorKey } from './second-factor.rules';
import { SecondFactorService } from './second-factor.service';

type Routes = typeof operatorRoutes;

@Controller()
export class OperatorsController {
  constructor(
    private readonly operators: OperatorsService,
    private readonly auditLog: AuditLogService,
    private readonly passwordCheck: PasswordCheckService,
    private readonly secondFactor: SecondFactorService
  ) {}

  @Handles(operatorRoutes.signIn)
  signIn(@Input() { body }: Call<Routes['signIn']>, @Ip() ip: string): Reply<Routes['signIn']> {
    return this.passwordCheck.attemptFrom(ip, () => this.operators.signIn(body));
  }

  @Handles(operatorRoutes.signOut)
  signOut(@Input() { caller }: Call<Routes['signOut']>): Reply<Routes['signOut']> {
    return this.operators.signOut(caller);
  }

  @Handles(operatorRoutes.me)
  me(@Input() { caller }: Call<Routes['me']>): Reply<Routes['me']> {
    return this.operators.read(caller.id);
  }

  @Handles(operatorRoutes.newSecondFactorKey)
  async newKey(
    @Input() { caller }: Call<Routes['newSecondFactorKey']>
  ): Reply<Routes['newSecondFactorKey']> {
    return newSecondFactorKey((await this.operators.read(caller.id)).email);
  }

  @Handles(operatorRoutes.enrol)
  enrol(@Input() { caller, body }: Call<Routes['enrol']>): Reply<Routes['enrol']> {
    return this.secondFactor.enrol(caller, body);
  }

  @Handles(operatorRoutes.auditLog)
  audit(@Input() { query }: Call<Routes['auditLog']>): Reply<Routes['auditLog']> {
    return this.auditLog.page(query);
  }
}

import { Controller, Ip } from '@nestjs/common';
import { operatorRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { AuditLogService } from './audit-log.service';
import { OperatorsService } from './operators.service';
import { PasswordCheckService } from './password-check.service';

type Routes = typeof operatorRoutes;

@Controller()
export class OperatorsController {
  constructor(
    private readonly operators: OperatorsService,
    private readonly auditLog: AuditLogService,
    private readonly passwordCheck: PasswordCheckService
  ) {}

  @Handles(operatorRoutes.signIn)
  signIn(@Input() { body }: Call<Routes['signIn']>, @Ip() ip: string): Reply<Routes['signIn']> {
    return this.passwordCheck.attemptFrom(ip, () =>
      this.operators.signIn(body.email, body.password)
    );
  }

  @Handles(operatorRoutes.signOut)
  signOut(@Input() { caller }: Call<Routes['signOut']>): Reply<Routes['signOut']> {
    return this.operators.signOut(caller);
  }

  @Handles(operatorRoutes.me)
  me(@Input() { caller }: Call<Routes['me']>): Reply<Routes['me']> {
    return this.operators.read(caller.id);
  }

  @Handles(operatorRoutes.auditLog)
  audit(@Input() { query }: Call<Routes['auditLog']>): Reply<Routes['auditLog']> {
    return this.auditLog.page(query);
  }
}

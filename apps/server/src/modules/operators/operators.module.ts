import { Module } from '@nestjs/common';
import { AuditLog } from './audit-log';
import { Operators } from './operators';
import { OperatorsController } from './operators.controller';
import { PasswordGate } from './password-gate';

@Module({
  controllers: [OperatorsController],
  providers: [AuditLog, Operators, PasswordGate],
  exports: [AuditLog, PasswordGate],
})
export class OperatorsModule {}

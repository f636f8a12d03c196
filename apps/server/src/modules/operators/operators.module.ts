import { Module } from '@nestjs/common';
import { AuditLogService } from './audit-log.service';
import { OperatorsService } from './operators.service';
import { OperatorsController } from './operators.controller';
import { PasswordCheckService } from './password-check.service';

@Module({
  controllers: [OperatorsController],
  providers: [AuditLogService, OperatorsService, PasswordCheckService],
  exports: [AuditLogService, PasswordCheckService],
})
export class OperatorsModule {}

import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogEntry } from './audit-log-entry.entity';
import { AuditLogService } from './audit-log.service';
import { Operator, OperatorLogin } from './operator.entity';
import { OperatorsService } from './operators.service';
import { OperatorsController } from './operators.controller';
import { PasswordCheckService } from './password-check.service';
import { SecondFactorService } from './second-factor.service';

@Module({
  imports: [TypeOrmModule.forFeature([AuditLogEntry, Operator, OperatorLogin])],
  controllers: [OperatorsController],
  providers: [AuditLogService, OperatorsService, PasswordCheckService, SecondFactorService],
  exports: [AuditLogService, PasswordCheckService],
})
export class OperatorsModule {}

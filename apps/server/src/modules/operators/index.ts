export { AuditLogEntry } from './audit-log-entry.entity';
export { AuditLogService } from './audit-log.service';
export { OperatorsService } from './operators.service';
export { OperatorsModule } from './operators.module';
export { PasswordCheckService, wrongCredentials } from './password-check.service';

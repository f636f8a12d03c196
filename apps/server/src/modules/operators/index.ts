export { AuditLog } from './audit-log';
export { Operators } from './operators';
export { OperatorsModule } from './operators.module';
export { hashPassword, PasswordGate } from './password-gate';

export { AuditLog } from './audit-log';
export { Operators } from './operators';
export { OperatorsModule } from './operators.module';
export { hashPassword, PasswordGate, wrongCredentials } from './password-gate';

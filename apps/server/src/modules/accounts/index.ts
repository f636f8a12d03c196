export { AccountsModule } from './accounts.module';
export { Blocks, notBlocked } from './blocks';
export { EmailConfirmations } from './email-confirmations';
export * from './events';
export { Passwords } from './passwords';
export { People, personJson } from './people';
export { Standing } from './standing';
export { lockUser } from './user.entity';

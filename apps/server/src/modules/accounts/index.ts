export { AccountsModule } from './accounts.module';
export { Blocks, notBlocked } from './blocks';
export * from './events';
export { People, personJson } from './people';
export { Standing } from './standing';

export { AccountClosureModule } from './account-closure.module';

export { lockPayer } from './charges/charge-records';
export * from './charges/charges.events';
export { ChargesService } from './charges/charges.service';
export { BalancesService } from './ledger/balances.service';
export { PaymentsModule } from './payments.module';

export { orderCardJson } from './cards/order-card.sql';
export { lockPayer } from './charges/charge-records';
export * from './charges/charges.events';
export { ChargesService } from './charges/charges.service';
export { holdLasts } from './charges/hold.rules';
export { adjoinsUnsecured } from './charges/unsecured.sql';
export { BalancesService } from './ledger/balances.service';
export { PaymentsModule } from './payments.module';

export * from './charges/charge-events';
export { Charges } from './charges/charges';
export { Balances } from './ledger/balances';
export { PaymentsModule } from './payments.module';

export { orderCardJson } from './cards/order-card.sql';
export { ChargeChangesService, type ChargeChange } from './charges/charge-changes.service';
export { lockPayer } from './charges/charge-records';
export { statusOfAll } from './charges/charge-state.rules';
export * from './charges/charges.events';
export { ChargesService } from './charges/charges.service';
export { holdLasts } from './charges/hold.rules';
export {
  receiptNumber,
  statementChargesJson,
  statementOf,
  type StatementCharge,
} from './charges/statement.views';
export { adjoinsUnsecured } from './charges/unsecured.sql';
export { BalancesService, creditBalance } from './ledger/balances.service';
export { PaymentsModule } from './payments.module';
export { ProviderCheckService } from './check/provider-check.service';
export { bankFormFor } from './payouts/bank-forms.rules';
export { OutcomeUnknown } from './provider/payment-provider';
export { ReconciliationService } from './reconciliation/reconciliation.service';
export type { BankAccount } from './provider/payout-provider';
export { careItem, settledOf, sumOf, type PriceItem } from './session-account/price.rules';
export { accountOf } from './session-account/session-account.rules';
export {
  bySession,
  CHARGE_FACTS,
  DEPENDANT_NAMES,
  sessionChargesJson,
  type ChargeFacts,
  type OfSession,
  type PriceFacts,
} from './session-account/session-account.sql';
export { SessionChargesService } from './session-account/session-charges.service';

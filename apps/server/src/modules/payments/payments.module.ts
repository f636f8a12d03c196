import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { CardSetup } from './cards/card-setup.entity';
import { CardSetupsService } from './cards/card-setups.service';
import { StoredCard } from './cards/card.entity';
import { CardsService } from './cards/cards.service';
import { CardsController } from './cards/cards.controller';
import { Charge } from './charges/charge.entity';
import { Hold } from './charges/hold.entity';
import { PaymentAttemptsService } from './charges/payment-attempts.service';
import { ChargeChangesService } from './charges/charge-changes.service';
import { ChargeProcessorService } from './charges/charge-processor.service';
import { ChargesService } from './charges/charges.service';
import { HoldFollowUpsService } from './charges/hold-follow-ups.service';
import { HoldNoticesService } from './charges/hold-notices.service';
import { HoldRecorderService } from './charges/hold-recorder.service';
import { HoldSyncService } from './charges/hold-sync.service';
import { PartingReceipt } from './charges/parting-receipt.entity';
import { ReceiptMailService } from './charges/receipt-mail.service';
import { PaymentOrder } from './charges/payment-order.entity';
import { ReceiptViews } from './charges/receipt.views';
import { ReceiptsController } from './charges/receipts.controller';
import { RefundSyncService } from './charges/refund-sync.service';
import { PaymentRetriesService } from './charges/payment-retries.service';
import { Refund } from './charges/refund.entity';
import { TimelineEntry } from './charges/timeline-entry.entity';
import { RefundVerdictsService } from './charges/refund-verdicts.service';
import { ProviderCheckService } from './check/provider-check.service';
import { WebhookProbe } from './check/webhook-probe.entity';
import { ConcernRetriesService } from './concerns/concern-retries.service';
import { RetryResultViews } from './concerns/retry-result.views';
import { UnexpectedCapturesService } from './charges/unexpected-captures.service';
import { ConcernActionsService } from './concerns/concern-actions.service';
import { MoneyConcern } from './concerns/money-concern.entity';
import { MoneyConcernsService } from './concerns/money-concerns.service';
import { BalancesService } from './ledger/balances.service';
import { FixedCurrency } from './ledger/fixed-currency.entity';
import { FixedCurrencyService } from './ledger/fixed-currency.service';
import { LedgerLine } from './ledger/ledger-line.entity';
import { LedgerReportsService } from './ledger/ledger-reports.service';
import { PaymentNoticesService } from './payment-notices.service';
import { MoneyOperatorController } from './money-operator.controller';
import { PaymentDetailsErasureService } from './payment-details-erasure.service';
import { PaymentPagesController } from './payment-pages.controller';
import { EarningsViews } from './payouts/earnings.views';
import { EarningsController } from './payouts/earnings.controller';
import { PayoutAccount } from './payouts/payout-account.entity';
import { PayoutSetupService } from './payouts/payout-setup.service';
import { Payout } from './payouts/payout.entity';
import { PayoutNoticesService } from './payouts/payout-notices.service';
import { PayoutRecorderService } from './payouts/payout-recorder.service';
import { PayoutSyncService } from './payouts/payout-sync.service';
import { PayoutVerdictsService } from './payouts/payout-verdicts.service';
import { PayoutViews } from './payouts/payout.views';
import { WithheldEarningsService } from './payouts/withheld-earnings.service';
import { PayoutsService } from './payouts/payouts.service';
import { UnclaimedEarningsService } from './payouts/unclaimed-earnings.service';
import { HyperswitchService } from './provider/hyperswitch.service';
import { HyperswitchClientService } from './provider/hyperswitch-client.service';
import { HyperswitchPayoutsService } from './provider/hyperswitch-payouts.service';
import { PaymentProvider } from './provider/payment-provider';
import { PayoutProvider } from './provider/payout-provider';
import { ProviderErasure } from './provider/provider-erasure.entity';
import { ProviderErasuresService } from './provider/provider-erasures.service';
import { ProviderCallsService } from './provider/provider-calls.service';
import { WebhookController } from './provider/webhook.controller';
import { HyperswitchHistoryService } from './provider/hyperswitch-history.service';
import { ProviderHistory } from './provider/provider-history';
import { ChargeAdoptionService } from './reconciliation/charge-adoption.service';
import { PayoutAdoptionService } from './reconciliation/payout-adoption.service';
import { ReconciliationController } from './reconciliation/reconciliation.controller';
import { ReconciliationService } from './reconciliation/reconciliation.service';
import { UnknownAmountsService } from './reconciliation/unknown-amounts.service';
import { LostTimeNoticesService } from './reconciliation/lost-time-notices.service';
import { UnknownPaymentsService } from './reconciliation/unknown-payments.service';
import { SessionChargesService } from './session-account/session-charges.service';
import { TransferOperatorController } from './transfer-operator.controller';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      CardSetup,
      Charge,
      FixedCurrency,
      Hold,
      LedgerLine,
      MoneyConcern,
      PartingReceipt,
      PaymentOrder,
      Payout,
      PayoutAccount,
      ProviderErasure,
      Refund,
      StoredCard,
      TimelineEntry,
      WebhookProbe,
    ]),
    AccountsModule,
    NotificationsModule,
    OperatorsModule,
  ],
  controllers: [
    CardsController,
    EarningsController,
    MoneyOperatorController,
    PaymentPagesController,
    ReceiptsController,
    ReconciliationController,
    TransferOperatorController,
    WebhookController,
  ],
  providers: [
    PaymentAttemptsService,
    BalancesService,
    CardsService,
    CardSetupsService,
    ChargeChangesService,
    ChargeProcessorService,
    ChargesService,
    ConcernActionsService,
    EarningsViews,
    FixedCurrencyService,
    HoldFollowUpsService,
    HoldNoticesService,
    HoldRecorderService,
    HoldSyncService,
    HyperswitchClientService,
    LedgerReportsService,
    MoneyConcernsService,
    PaymentNoticesService,
    PaymentDetailsErasureService,
    { provide: PaymentProvider, useClass: HyperswitchService },
    { provide: PayoutProvider, useClass: HyperswitchPayoutsService },
    PayoutsService,
    PayoutSetupService,
    ProviderErasuresService,
    ProviderCallsService,
    ReceiptMailService,
    ReceiptViews,
    RefundSyncService,
    PaymentRetriesService,
    UnclaimedEarningsService,
    UnexpectedCapturesService,
    ConcernRetriesService,
    PayoutNoticesService,
    PayoutRecorderService,
    PayoutSyncService,
    PayoutVerdictsService,
    PayoutViews,
    ProviderCheckService,
    RefundVerdictsService,
    RetryResultViews,
    SessionChargesService,
    WithheldEarningsService,
    { provide: ProviderHistory, useClass: HyperswitchHistoryService },
    ChargeAdoptionService,
    PayoutAdoptionService,
    ReconciliationService,
    UnknownAmountsService,
    UnknownPaymentsService,
    LostTimeNoticesService,
  ],
  exports: [SessionChargesService, BalancesService, ChargeChangesService, ChargesService],
})
export class PaymentsModule {}

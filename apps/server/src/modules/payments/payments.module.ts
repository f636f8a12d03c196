import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { CardSetups } from './cards/card-setups';
import { Cards } from './cards/cards';
import { CardsController } from './cards/cards.controller';
import { Attempts } from './charges/attempts';
import { ChargeKeeper } from './charges/charge-keeper';
import { Charges } from './charges/charges';
import { HoldRecorder } from './charges/hold-recorder';
import { HoldSync } from './charges/hold-sync';
import { Receipts } from './charges/receipts';
import { ReceiptsController } from './charges/receipts.controller';
import { RefundSync } from './charges/refund-sync';
import { Retries } from './charges/retries';
import { ConcernDesk } from './concerns/concern-desk';
import { MoneyConcerns } from './concerns/money-concerns';
import { Balances } from './ledger/balances';
import { FixedCurrency } from './ledger/fixed-currency';
import { LedgerReports } from './ledger/ledger-reports';
import { MoneyNews } from './money-news';
import { MoneyOperatorController } from './money-operator.controller';
import { PaymentDetailsErasure } from './payment-details-erasure';
import { PaymentPagesController } from './payment-pages.controller';
import { Earnings } from './payouts/earnings';
import { EarningsController } from './payouts/earnings.controller';
import { PayoutSetup } from './payouts/payout-setup';
import { Payouts } from './payouts/payouts';
import { UnclaimedEarnings } from './payouts/unclaimed-earnings';
import { Hyperswitch } from './provider/hyperswitch';
import { HyperswitchClient } from './provider/hyperswitch-client';
import { PaymentProvider } from './provider/payment-provider';
import { ProviderErasures } from './provider/provider-erasures';
import { ProviderWork } from './provider/provider-work';
import { WebhookController } from './provider/webhook.controller';

@Module({
  imports: [AccountsModule, NotificationsModule, OperatorsModule],
  controllers: [
    CardsController,
    EarningsController,
    MoneyOperatorController,
    PaymentPagesController,
    ReceiptsController,
    WebhookController,
  ],
  providers: [
    Attempts,
    Balances,
    Cards,
    CardSetups,
    ChargeKeeper,
    Charges,
    ConcernDesk,
    Earnings,
    FixedCurrency,
    HoldRecorder,
    HoldSync,
    HyperswitchClient,
    LedgerReports,
    MoneyConcerns,
    MoneyNews,
    PaymentDetailsErasure,
    { provide: PaymentProvider, useClass: Hyperswitch },
    Payouts,
    PayoutSetup,
    ProviderErasures,
    ProviderWork,
    Receipts,
    RefundSync,
    Retries,
    UnclaimedEarnings,
  ],
  exports: [Balances, Charges],
})
export class PaymentsModule {}

import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { BookingsModule } from '#modules/bookings';
import { DisputesModule } from '#modules/disputes';
import { ModerationModule } from '#modules/moderation';
import { PaymentsModule } from '#modules/payments';
import { BlockViews } from './block-views';
import { Partings } from './partings';
import { PartingsController } from './partings.controller';
import { Purges } from './purges';

@Module({
  imports: [AccountsModule, BookingsModule, DisputesModule, ModerationModule, PaymentsModule],
  controllers: [PartingsController],
  providers: [BlockViews, Partings, Purges],
})
export class AccountClosureModule {}

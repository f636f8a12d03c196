import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { BookingsModule } from '#modules/bookings';
import { DisputesModule } from '#modules/disputes';
import { ModerationModule } from '#modules/moderation';
import { OperatorsModule } from '#modules/operators';
import { PaymentsModule } from '#modules/payments';
import { ReviewsModule } from '#modules/reviews';
import { BlockViews } from './block.views';
import { AccountClosureService } from './account-closure.service';
import { AccountClosureController } from './account-closure.controller';
import { DeletionPageController } from './deletion-page.controller';
import { PendingPurge } from './pending-purge.entity';
import { PurgesService } from './purges.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([PendingPurge]),
    AccountsModule,
    BookingsModule,
    DisputesModule,
    ModerationModule,
    OperatorsModule,
    PaymentsModule,
    ReviewsModule,
  ],
  controllers: [AccountClosureController, DeletionPageController],
  providers: [BlockViews, AccountClosureService, PurgesService],
})
export class AccountClosureModule {}

import { Module } from '@nestjs/common';
import { BookingsModule } from '#modules/bookings';
import { OperatorsModule } from '#modules/operators';
import { PaymentsModule } from '#modules/payments';
import { DisputeDesk } from './dispute-desk';
import { Disputes } from './disputes';
import { DisputesController } from './disputes.controller';

@Module({
  imports: [BookingsModule, OperatorsModule, PaymentsModule],
  controllers: [DisputesController],
  providers: [DisputeDesk, Disputes],
  exports: [Disputes],
})
export class DisputesModule {}

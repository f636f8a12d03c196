import { Module } from '@nestjs/common';
import { BookingsModule } from '#modules/bookings';
import { OperatorsModule } from '#modules/operators';
import { PaymentsModule } from '#modules/payments';
import { DisputeDecisionsService } from './dispute-decisions.service';
import { DisputesService } from './disputes.service';
import { DisputesController } from './disputes.controller';

@Module({
  imports: [BookingsModule, OperatorsModule, PaymentsModule],
  controllers: [DisputesController],
  providers: [DisputeDecisionsService, DisputesService],
  exports: [DisputesService],
})
export class DisputesModule {}

import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BookingsModule } from '#modules/bookings';
import { OperatorsModule } from '#modules/operators';
import { PaymentsModule } from '#modules/payments';
import { DisputeDecisionsService } from './dispute-decisions.service';
import { Dispute } from './dispute.entity';
import { DisputesService } from './disputes.service';
import { DisputesController } from './disputes.controller';

@Module({
  imports: [TypeOrmModule.forFeature([Dispute]), BookingsModule, OperatorsModule, PaymentsModule],
  controllers: [DisputesController],
  providers: [DisputeDecisionsService, DisputesService],
  exports: [DisputesService],
})
export class DisputesModule {}

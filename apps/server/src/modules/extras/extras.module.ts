import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { BookingsModule } from '#modules/bookings';
import { MediaModule } from '#modules/media';
import { NotificationsModule } from '#modules/notifications';
import { PaymentsModule } from '#modules/payments';
import { ExtraNoticesService } from './extra-notices.service';
import { ExtraOutcomesService } from './extra-outcomes.service';
import { Extra } from './extra.entity';
import { ExtraViews } from './extra.views';
import { ExtrasController } from './extras.controller';
import { ExtrasService } from './extras.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([Extra]),
    AccountsModule,
    BookingsModule,
    MediaModule,
    NotificationsModule,
    PaymentsModule,
  ],
  controllers: [ExtrasController],
  providers: [ExtraNoticesService, ExtraOutcomesService, ExtrasService, ExtraViews],
})
export class ExtrasModule {}

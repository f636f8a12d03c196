import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { CaregiversModule } from '#modules/caregivers';
import { NotificationsModule } from '#modules/notifications';
import { AttendanceRecords } from './attendance';
import { Erasure } from './erasure';
import { OwnViews } from './own-views';
import { Prompts } from './prompts';
import { PublicViews } from './public-views';
import { ReviewsController } from './reviews.controller';
import { Reviews } from './reviews.service';
import { Tallies } from './tallies';

@Module({
  imports: [AccountsModule, CaregiversModule, NotificationsModule],
  controllers: [ReviewsController],
  providers: [AttendanceRecords, Erasure, OwnViews, Prompts, PublicViews, Reviews, Tallies],
  exports: [AttendanceRecords, Reviews],
})
export class ReviewsModule {}

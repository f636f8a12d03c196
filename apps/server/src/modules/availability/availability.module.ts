import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { accountErased } from '#modules/accounts';
import { CaregiversModule } from '#modules/caregivers';
import { EventsService } from '#platform';
import { AvailabilityController } from './availability.controller';
import { ClosedTimesViews } from './closed-times.views';
import { FreeDaysViews } from './free-days.views';
import { PromisedTime } from './promised-time.entity';
import { ReservationsService } from './reservations.service';
import { ReservedTime } from './reserved-time.entity';
import { TimeOffService } from './time-off.service';
import { TimeOff } from './time-off.entity';
import { UsualWeek } from './usual-week.entity';
import { UsualWeeksService } from './usual-weeks.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([PromisedTime, ReservedTime, TimeOff, UsualWeek]),
    CaregiversModule,
  ],
  controllers: [AvailabilityController],
  providers: [
    ClosedTimesViews,
    FreeDaysViews,
    ReservationsService,
    TimeOffService,
    UsualWeeksService,
  ],
  exports: [ClosedTimesViews, FreeDaysViews, UsualWeeksService, ReservationsService],
})
export class AvailabilityModule implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly weeks: UsualWeeksService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, async (tx, { userId }) => {
      await this.weeks.clear(tx, userId);
      await tx.manager.delete(TimeOff, { caregiverId: userId });
    });
  }
}

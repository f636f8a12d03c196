import { Module, type OnModuleInit } from '@nestjs/common';
import { accountErased } from '#modules/accounts';
import { CaregiversModule } from '#modules/caregivers';
import { DomainEvents } from '#platform';
import { AvailabilityController } from './availability.controller';
import { Reservations } from './reservations';
import { TimeOffList } from './time-off-list';
import { TimeOff } from './time-off.entity';
import { UsualWeeks } from './usual-weeks';

@Module({
  imports: [CaregiversModule],
  controllers: [AvailabilityController],
  providers: [Reservations, TimeOffList, UsualWeeks],
  exports: [Reservations],
})
export class AvailabilityModule implements OnModuleInit {
  constructor(
    private readonly events: DomainEvents,
    private readonly weeks: UsualWeeks
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, async (tx, { userId }) => {
      await this.weeks.clear(tx, userId);
      await tx.manager.delete(TimeOff, { caregiverId: userId });
    });
  }
}

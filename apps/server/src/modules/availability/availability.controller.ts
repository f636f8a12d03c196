import { Controller } from '@nestjs/common';
import { availabilityRoutes as routes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { TimeOffService } from './time-off.service';
import { UsualWeeksService } from './usual-weeks.service';

@Controller()
export class AvailabilityController {
  constructor(
    private readonly weeks: UsualWeeksService,
    private readonly timeOff: TimeOffService
  ) {}

  @Handles(routes.mine)
  async mine(@Input() { caller }: Call<typeof routes.mine>): Reply<typeof routes.mine> {
    const [week, timeOff] = await Promise.all([
      this.weeks.read(caller.id, caller),
      this.timeOff.upcoming(caller.id),
    ]);
    return { ...week, timeOff };
  }

  @Handles(routes.setWeek)
  async setWeek(
    @Input() { caller, body }: Call<typeof routes.setWeek>
  ): Reply<typeof routes.setWeek> {
    await this.weeks.replace(caller.id, body.slots);
    return this.weeks.read(caller.id, caller);
  }

  @Handles(routes.addTimeOff)
  addTimeOff(
    @Input() { caller, body }: Call<typeof routes.addTimeOff>
  ): Reply<typeof routes.addTimeOff> {
    return this.timeOff.add(caller.id, body);
  }

  @Handles(routes.removeTimeOff)
  removeTimeOff(
    @Input() { caller, params }: Call<typeof routes.removeTimeOff>
  ): Reply<typeof routes.removeTimeOff> {
    return this.timeOff.remove(caller.id, params.id);
  }

  @Handles(routes.usualWeek)
  usualWeek(
    @Input() { caller, params }: Call<typeof routes.usualWeek>
  ): Reply<typeof routes.usualWeek> {
    return this.weeks.read(params.id, caller);
  }
}

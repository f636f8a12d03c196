import { Controller, StreamableFile } from '@nestjs/common';
import { calendarFeedRoutes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { CalendarFeedsService } from './calendar-feeds.service';

type Routes = typeof calendarFeedRoutes;

@Controller()
export class CalendarFeedsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly feeds: CalendarFeedsService
  ) {}

  @Handles(calendarFeedRoutes.read)
  read(@Input() { caller }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.feeds.addressOf(caller.id);
  }

  @Handles(calendarFeedRoutes.turnOn)
  async turnOn(@Input() { caller }: Call<Routes['turnOn']>): Reply<Routes['turnOn']> {
    await this.feeds.turnOn(caller.id);
    return this.feeds.addressOf(caller.id);
  }

  @Handles(calendarFeedRoutes.revoke)
  revoke(@Input() { caller }: Call<Routes['revoke']>): Reply<Routes['revoke']> {
    return this.database.transaction((tx) => this.feeds.revoke(tx, caller.id));
  }

  @Handles(calendarFeedRoutes.feed)
  async feed(@Input() { params }: Call<Routes['feed']>): Promise<StreamableFile> {
    const calendar = Buffer.from(await this.feeds.write(params.token));
    return new StreamableFile(calendar, { type: 'text/calendar; charset=utf-8' });
  }
}

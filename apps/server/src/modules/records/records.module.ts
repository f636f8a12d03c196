import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '#modules/notifications';
import { CalendarFeed } from './calendar-feed.entity';
import { CalendarFeedsController } from './calendar-feeds.controller';
import { CalendarFeedsService } from './calendar-feeds.service';
import { StatementLink } from './statement-link.entity';
import { StatementLinksService } from './statement-links.service';
import { StatementViews } from './statement.views';
import { StatementsController } from './statements.controller';
import { TotalsViews } from './totals.views';

@Module({
  imports: [TypeOrmModule.forFeature([CalendarFeed, StatementLink]), NotificationsModule],
  controllers: [CalendarFeedsController, StatementsController],
  providers: [CalendarFeedsService, StatementLinksService, StatementViews, TotalsViews],
})
export class RecordsModule {}

import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { OverviewController } from './overview.controller';
import { WatchlistViews } from './watchlist.views';
import { WeeklyTotal } from './weekly-total.entity';
import { WeeklyTotalsService } from './weekly-totals.service';

@Module({
  imports: [TypeOrmModule.forFeature([WeeklyTotal])],
  controllers: [OverviewController],
  providers: [WatchlistViews, WeeklyTotalsService],
})
export class OverviewModule {}

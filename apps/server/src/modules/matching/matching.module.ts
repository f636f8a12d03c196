import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { accountErased, AccountsModule } from '#modules/accounts';
import { AvailabilityModule } from '#modules/availability';
import { CaregiversModule } from '#modules/caregivers';
import { ReviewsModule } from '#modules/reviews';
import { EventsService } from '#platform';
import { CaregiverSearchService } from './search/caregiver-search.service';
import { Favourite } from './favourites/favourite.entity';
import { FavouritesService } from './favourites/favourites.service';
import { FeedUpdatesService } from './feed/feed-updates.service';
import { JobsFeedService } from './feed/jobs-feed.service';
import { MatchingController } from './matching.controller';
import { GoingRatesViews } from './profile/going-rates.views';
import { OverviewViews } from './profile/overview.views';
import { NearMissesService } from './search/near-misses.service';
import { NearbyCaregiversService } from './search/nearby-caregivers.service';
import { SearchCard } from './search/search-card.entity';
import { SearchEntry } from './search/search-entry.entity';
import { SearchSyncService } from './search/search-sync.service';
import { SearchWords } from './search/search-words.entity';

@Module({
  imports: [
    TypeOrmModule.forFeature([Favourite, SearchCard, SearchEntry, SearchWords]),
    AccountsModule,
    AvailabilityModule,
    CaregiversModule,
    ReviewsModule,
  ],
  controllers: [MatchingController],
  providers: [
    CaregiverSearchService,
    FavouritesService,
    FeedUpdatesService,
    JobsFeedService,
    NearbyCaregiversService,
    NearMissesService,
    GoingRatesViews,
    OverviewViews,
    SearchSyncService,
  ],
  exports: [JobsFeedService, NearbyCaregiversService],
})
export class MatchingModule implements OnModuleInit {
  constructor(private readonly events: EventsService) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId, role }) =>
      tx.manager.delete(
        Favourite,
        role === 'client' ? { clientId: userId } : { caregiverId: userId }
      )
    );
  }
}

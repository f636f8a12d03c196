import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { accountErased, AccountsModule, nameChanged } from '#modules/accounts';
import { AvailabilityModule, usualWeekChanged } from '#modules/availability';
import { caregiverChanged, CaregiversModule } from '#modules/caregivers';
import { EventsService } from '#platform';
import { CaregiverSearchService } from './search/caregiver-search.service';
import { Favourite } from './favourites/favourite.entity';
import { FavouritesService } from './favourites/favourites.service';
import { FeedUpdatesService } from './feed/feed-updates.service';
import { JobsFeedService } from './feed/jobs-feed.service';
import { MatchingController } from './matching.controller';
import { NearMissesService } from './search/near-misses.service';
import { NearbyCaregiversService } from './search/nearby-caregivers.service';
import { SearchCard } from './search/search-card.entity';
import { rewriteSearchEntries } from './search/search-entries.sql';
import { SearchEntry } from './search/search-entry.entity';

@Module({
  imports: [
    TypeOrmModule.forFeature([Favourite, SearchCard, SearchEntry]),
    AccountsModule,
    AvailabilityModule,
    CaregiversModule,
  ],
  controllers: [MatchingController],
  providers: [
    CaregiverSearchService,
    FavouritesService,
    FeedUpdatesService,
    JobsFeedService,
    NearbyCaregiversService,
    NearMissesService,
  ],
  exports: [NearbyCaregiversService],
})
export class MatchingModule implements OnModuleInit {
  constructor(private readonly events: EventsService) {}

  onModuleInit(): void {
    this.events.on(caregiverChanged, (tx, { caregiver }) =>
      rewriteSearchEntries(tx, [caregiver.id])
    );
    this.events.on(nameChanged, (tx, { userId }) => rewriteSearchEntries(tx, [userId]));
    this.events.on(usualWeekChanged, (tx, { caregiverId }) =>
      rewriteSearchEntries(tx, [caregiverId])
    );
    this.events.on(accountErased, (tx, { userId, role }) =>
      tx.manager.delete(
        Favourite,
        role === 'client' ? { clientId: userId } : { caregiverId: userId }
      )
    );
  }
}

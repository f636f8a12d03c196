import { Module, type OnModuleInit } from '@nestjs/common';
import { accountErased, AccountsModule, nameChanged } from '#modules/accounts';
import { usualWeekChanged } from '#modules/availability';
import { caregiverChanged, CaregiversModule } from '#modules/caregivers';
import { DomainEvents } from '#platform';
import { CaregiverSearch } from './caregiver-search';
import { Favourite } from './favourite.entity';
import { Favourites } from './favourites';
import { FeedUpdates } from './feed-updates';
import { JobsFeed } from './jobs-feed';
import { MatchingController } from './matching.controller';
import { NearMisses } from './near-misses';
import { NearbyCaregivers } from './nearby-caregivers';
import { rewriteSearchEntries } from './search-entries';

@Module({
  imports: [AccountsModule, CaregiversModule],
  controllers: [MatchingController],
  providers: [CaregiverSearch, Favourites, FeedUpdates, JobsFeed, NearbyCaregivers, NearMisses],
  exports: [NearbyCaregivers],
})
export class MatchingModule implements OnModuleInit {
  constructor(private readonly events: DomainEvents) {}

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

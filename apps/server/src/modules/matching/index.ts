export { JobsFeedService } from './feed/jobs-feed.service';
export { MatchingModule } from './matching.module';
export { NearbyCaregiversService } from './search/nearby-caregivers.service';
/** @public For programs that load caregivers in bulk. */
export { rewriteSearchEntries } from './search/search-entries.sql';
/** @public For the benchmark's baseline. */
export { wordsWanted } from './search/words.sql';

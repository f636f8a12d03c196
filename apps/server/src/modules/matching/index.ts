export { MatchingModule } from './matching.module';
export { NearbyCaregiversService } from './search/nearby-caregivers.service';
/** @public For programs that load caregivers in bulk. */
export { rewriteSearchEntries } from './search/search-entries.sql';

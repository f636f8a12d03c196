export { MatchingModule } from './matching.module';
export { NearbyCaregivers } from './nearby-caregivers';
export { rewriteSearchEntries } from './search-entries';

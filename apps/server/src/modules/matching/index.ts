export { MatchingModule } from './matching.module';
export { NearbyCaregivers } from './nearby-caregivers';
/** @public For programs that load caregivers in bulk. */
export { rewriteSearchEntries } from './search-entries';

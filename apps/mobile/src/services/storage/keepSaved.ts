import { fetchAhead, type Reads } from '../api/ahead';
import { newestFirst, queryClient } from '../api/cache';
import { isKept } from './savedReads';

const RECENT_READS = 30;

/** What was opened lately can be opened again offline, so it follows changes too. */
function outdatedRecentReads(): Reads {
  return newestFirst(queryClient.getQueryCache().findAll({ predicate: isKept }))
    .slice(0, RECENT_READS)
    .map(({ state, queryKey }) => state.isInvalidated && queryKey);
}

/** Keeps these reads on the phone and up to date, opened or not, until it is stopped. */
export function keepSaved(reads: () => Reads): () => void {
  return fetchAhead('offline', () => [...reads(), ...outdatedRecentReads()]);
}

import { SECOND_MS } from '@tendnest/shared';
import { newestFirst, queryClient, rulesOf } from '../api/cache';
import { onOutdated } from '../api/outdating';
import { onTick } from '../device/clock';
import { useConnection } from '../device/connection';

/** The screen's own reads go first. */
const QUIET_MS = SECOND_MS;
const RECENT_READS = 30;

/** What was opened lately can be opened again offline, so it follows changes too. */
async function refreshRecentReads(): Promise<void> {
  const saved = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => rulesOf(query)?.offline === true });
  for (const { queryKey } of newestFirst(saved).slice(0, RECENT_READS)) {
    await queryClient.prefetchQuery({ queryKey, staleTime: Infinity });
  }
}

/** Runs `fetchSet` whenever the app falls quiet after its start, a change or a tick of the clock. */
export function keepSaved(fetchSet: () => Promise<unknown>): () => void {
  let waiting: ReturnType<typeof setTimeout> | undefined;

  function awaitQuiet(): void {
    clearTimeout(waiting);
    waiting = setTimeout(() => {
      if (queryClient.isFetching() > 0) return awaitQuiet();
      waiting = undefined;
      if (useConnection.getState().isOnline) void fetchSet().then(refreshRecentReads);
    }, QUIET_MS);
  }

  awaitQuiet();
  const stops = [
    onOutdated(awaitQuiet),
    onTick(awaitQuiet),
    queryClient
      .getQueryCache()
      .subscribe(({ type }) => type === 'updated' && waiting && awaitQuiet()),
  ];
  return () => {
    clearTimeout(waiting);
    for (const stop of stops) stop();
  };
}

import type { Query } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { HOUR_MS, meRoutes, routeUrl } from '@tendnest/shared';
import { heldReplies, queryClient, rulesOf } from '../api/cache';
import { onOutdated } from '../api/outdating';
import { dropTagged } from '../api/taggedReplies';
import { onTick } from '../device/clock';
import { savedReads } from './savedReads';

/** Long enough for a session that overruns where there is no signal. */
const GRACE_MS = 6 * HOUR_MS;

/** Nothing, for a read that holds no private details. */
function lapseOf(query: Query): number | undefined {
  const { data, dataUpdatedAt } = query.state;
  const until = data !== undefined && rulesOf(query)?.privateDetails?.neededUntil(data);
  // On a family's phone they are the family's own.
  if (!until || heldReplies(meRoutes.read)[0]?.role === 'client') return undefined;
  // What the server still gives after the session may be looked at.
  return Math.max(Date.parse(until), dataUpdatedAt) + GRACE_MS;
}

/** The client keeps a copy of its own, to answer a 304. */
function dropTaggedDetails(query: Query): void {
  const rules = rulesOf(query);
  if (rules?.privateDetails) dropTagged(routeUrl(rules.route, query.queryKey[1] as object));
}

/** Needs no connection, so it also reaches a phone that never hears of a withdrawal. */
export function dropLapsedDetails(): void {
  const lapsed = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => (lapseOf(query) ?? Infinity) <= Date.now() });
  for (const query of lapsed) {
    const data = rulesOf(query)?.privateDetails?.without?.(query.state.data);
    query.setState({ data, isInvalidated: true });
    dropTaggedDetails(query);
  }
  // At the start this runs before anything watches the cache for changes to save.
  if (lapsed.length > 0) void persistQueryClientSave({ queryClient, ...savedReads });
}

async function askAgain(query: Query): Promise<void> {
  const cache = queryClient.getQueryCache();
  await Promise.allSettled(cache.findAll({ type: 'active' }).map(({ promise }) => promise));
  const isStillHeld = cache.get(query.queryHash) === query;
  if (isStillHeld) await queryClient.prefetchQuery({ queryKey: query.queryKey });
}

/**
 * Any change may have withdrawn them, so they are asked for again whatever the app is doing: one
 * at a time, after the screen's own reads.
 */
export function guardPrivateDetails(): () => void {
  const stopTicking = onTick(dropLapsedDetails);
  let lastTurn = Promise.resolve();
  const stopAsking = onOutdated((query) => {
    if (lapseOf(query)) lastTurn = lastTurn.then(() => askAgain(query));
  });
  const stopDropping = queryClient
    .getQueryCache()
    .subscribe(({ type, query }) => type === 'removed' && dropTaggedDetails(query));
  return () => {
    stopTicking();
    stopDropping();
    stopAsking();
  };
}

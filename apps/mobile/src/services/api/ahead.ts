import { hashKey, onlineManager, type Query, type QueryKey } from '@tanstack/react-query';
import { MINUTE_MS } from '@tendnest/shared';
import { AppState } from 'react-native';
import { onTick } from '../device/clock';
import { reportCrash } from '../monitoring';
import { FRESH_FOR, queryClient } from './cache';
import { onOutdated } from './outdating';
import { countWaitsToHear } from './senders';
import { dropUnshown, keep, markUnshown } from './unshown';

/** The screen's own reads go first, and a list that is being scrolled asks for nothing. */
const QUIET_MS = 300;
/** A phone opens four connections to a server, so a tap always finds free ones. */
const AT_ONCE = 2;
/** A fifth of what the server allows by default. */
const MOST_A_MINUTE = 240;
/** With the two answers that may still be on their way, this keeps a screen under 300 KB. */
const MOST_CHARACTERS = 240_000;
/** The clock ticks once a minute, so no answer gets older than five. */
const AGAIN_AFTER_MS = FRESH_FOR.minutes - MINUTE_MS;

/** Reads by their `key`, the most needed first. A gap is one that does not apply. */
export type Reads = (QueryKey | false | '' | null | undefined)[];

/** `offline` reads are saved, and `tap` ones only readied. */
type Purpose = 'tap' | 'offline';

const cache = queryClient.getQueryCache();
const wishes: Record<Purpose, Set<() => Reads>> = { tap: new Set(), offline: new Set() };
/** These wait for the next tick, or for a change. */
const failed = new Set<Query>();
const lengths = new WeakMap<Query, number>();
let starts: number[] = [];
let underWay = 0;
let waiting: ReturnType<typeof setTimeout> | undefined;

function keysFor(purpose: Purpose): QueryKey[] {
  return [...wishes[purpose]].flatMap((reads) => {
    try {
      return reads().filter((key): key is QueryKey => Boolean(key));
    } catch (error) {
      // Thrown from a timer, it would close the app over a screen that nobody has opened.
      reportCrash(error);
      return [];
    }
  });
}

const queryOf = (key: QueryKey): Query | undefined => cache.get(hashKey(key));

function isDue(query: Query | undefined): boolean {
  if (!query) return true;
  const isBusy = query.state.fetchStatus !== 'idle';
  return !isBusy && !failed.has(query) && query.isStaleByTime(AGAIN_AFTER_MS);
}

function nextForTap(): QueryKey | undefined {
  starts = starts.filter((start) => Math.abs(Date.now() - start) < MINUTE_MS);
  if (starts.length >= MOST_A_MINUTE) return undefined;
  const counted = new Set<Query>();
  let room = MOST_CHARACTERS;
  for (const key of keysFor('tap')) {
    const query = queryOf(key);
    // A screen that is open, if only behind another, looks after its own reads.
    if (query?.observers.length && query.state.data !== undefined) continue;
    if (!query || isDue(query)) return key;
    if (!counted.has(query)) room -= lengths.get(query) ?? 0;
    if (room <= 0) break;
    counted.add(query);
  }
  return undefined;
}

async function fetchOne(queryKey: QueryKey): Promise<void> {
  const query = cache.build(queryClient, { queryKey });
  if (query.state.data === undefined && query.observers.length === 0) markUnshown(query);
  starts.push(Date.now());
  underWay++;
  await queryClient.prefetchQuery({ queryKey, staleTime: 0 });
  underWay--;
  lengths.set(query, JSON.stringify(query.state.data ?? '').length);
  if (!waiting) fetchNext();
}

function fetchNext(): void {
  if (!onlineManager.isOnline() || AppState.currentState === 'background') return;
  // A write that waits under a covered screen may do so for hours.
  const writing = queryClient.isMutating() - countWaitsToHear();
  const isAwaited = queryClient.isFetching({ type: 'active' }) + writing > 0;
  if (isAwaited) return lookAheadSoon();
  const offline = keysFor('offline');
  while (underWay < AT_ONCE) {
    const next = nextForTap() ?? offline.find((key) => isDue(queryOf(key)));
    if (!next) break;
    void fetchOne(next);
  }
  for (const query of offline.map(queryOf)) if (query) keep(query);
}

/** Goes through the wishes again, once the app has been quiet for a moment. */
export function lookAheadSoon(): void {
  clearTimeout(waiting);
  waiting = setTimeout(() => {
    waiting = undefined;
    fetchNext();
  }, QUIET_MS);
}

/** Keeps these reads fetched until it is stopped. They are listed anew after each answer. */
export function fetchAhead(purpose: Purpose, reads: () => Reads): () => void {
  wishes[purpose].add(reads);
  lookAheadSoon();
  return () => void wishes[purpose].delete(reads);
}

onOutdated((query) => {
  failed.delete(query);
  lookAheadSoon();
});

onTick(() => {
  failed.clear();
  dropUnshown(FRESH_FOR.minutes);
  lookAheadSoon();
});

// The socket may die unnoticed while the app is away.
AppState.addEventListener('change', (state) => state === 'background' && dropUnshown());

cache.subscribe((event) => {
  const { type, query } = event;
  if (type === 'updated' && event.action.type === 'error') failed.add(query);
  if (type === 'removed' || (type === 'updated' && query.isActive())) lookAheadSoon();
});

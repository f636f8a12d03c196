import { MINUTE_MS } from '@tendnest/shared';

const WAVE_SIZE = 20;
const WAVE_GAP_MS = 2 * MINUTE_MS;
const MOST_FOR_REQUEST = 100;
/** A request that is withdrawn costs its client nothing, so these two bound its repeats. */
const MOST_IN_DAY = 200;
const MOST_TO_ONE_CAREGIVER_IN_DAY = 3;

/**
 * Who is told of a request by SMS and mail, and when. `calledInLastDay` has a caregiver once for
 * each of this client's earlier callouts.
 */
export function planWaves(
  nearestFirst: string[],
  calledInLastDay: string[]
): { caregiverId: string; afterMs: number }[] {
  const calls = new Map<string, number>();
  for (const id of calledInLastDay) calls.set(id, (calls.get(id) ?? 0) + 1);
  const leftToday = Math.max(0, MOST_IN_DAY - calledInLastDay.length);
  return nearestFirst
    .filter((id) => (calls.get(id) ?? 0) < MOST_TO_ONE_CAREGIVER_IN_DAY)
    .slice(0, Math.min(MOST_FOR_REQUEST, leftToday))
    .map((caregiverId, place) => ({
      caregiverId,
      afterMs: Math.floor(place / WAVE_SIZE) * WAVE_GAP_MS,
    }));
}

/** Those whom a client's first request of the day would call, where this one calls nobody instead. */
export function leftUncalled(nearestFirst: string[], called: string[]): string[] {
  const wanted = nearestFirst.slice(0, MOST_FOR_REQUEST);
  return wanted.filter((id) => !called.includes(id)).slice(0, wanted.length - called.length);
}

import {
  calendarDayAfter,
  calendarDayOf,
  instantOn,
  MINUTE_MS,
  minuteOfDayOf,
  type SearchSort,
} from '@tendnest/shared';
import { persistedStore } from '@/services';
import { NO_FILTERS, provenFor, type FilterChoices } from './filters';

export const useSearchChoices = persistedStore<{ sort: SearchSort; filters: FilterChoices }>(
  'browse',
  () => ({ sort: 'best', filters: NO_FILTERS })
);

export function chooseSort(sort: SearchSort): void {
  useSearchChoices.setState({ sort });
}

export function changeFilters(change: Partial<FilterChoices>): void {
  const filters = { ...searchedFor(), ...change };
  if (change.careType) filters.proven = provenFor(change.careType, filters.proven);
  useSearchChoices.setState({ filters });
}

export function searchedFor(): FilterChoices {
  return useSearchChoices.getState().filters;
}

/** A remembered time that has gone by would hide people for no reason. A weekly one moves on. */
export function leavePassedTime(now: Date, timeZone: string | undefined): void {
  const { start, durationMin, weekdays } = searchedFor();
  if (!start || Date.parse(start) + (durationMin ?? 0) * MINUTE_MS > now.getTime()) return;
  if (!weekdays?.length) return changeFilters({ start: null });
  if (!timeZone) return;
  const tomorrow = calendarDayAfter(calendarDayOf(now, timeZone), 1);
  const next = instantOn(tomorrow, minuteOfDayOf(start, timeZone), timeZone);
  changeFilters({ start: next.toISOString() });
}

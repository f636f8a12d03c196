import { MINUTE_MS, type SearchSort } from '@tendnest/shared';
import { persistedStore } from '@/services';
import { NO_FILTERS, type FilterChoices } from './filters';

export const useSearchChoices = persistedStore<{ sort: SearchSort; filters: FilterChoices }>(
  'browse',
  () => ({ sort: 'best', filters: NO_FILTERS })
);

export function chooseSort(sort: SearchSort): void {
  useSearchChoices.setState({ sort });
}

export function changeFilters(change: Partial<FilterChoices>): void {
  useSearchChoices.setState(({ filters }) => ({ filters: { ...filters, ...change } }));
}

export function searchedFor(): FilterChoices {
  return useSearchChoices.getState().filters;
}

/** A remembered time that has gone by would hide people for no reason. */
export function forgetPassedTime(now: Date): void {
  const { start, durationMin } = searchedFor();
  if (start && Date.parse(start) + (durationMin ?? 0) * MINUTE_MS <= now.getTime()) {
    changeFilters({ start: null });
  }
}

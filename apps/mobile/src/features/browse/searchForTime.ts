import { NO_FILTERS, type FilterChoices } from './filters';
import { changeFilters } from './store';

/** Makes Browse show everyone who is free for this care, whatever it was filtered by before. */
export function searchForTime(
  care: Pick<FilterChoices, 'careType' | 'start' | 'durationMin'> &
    Partial<Pick<FilterChoices, 'near'>>
): void {
  changeFilters({ ...NO_FILTERS, ...care });
}

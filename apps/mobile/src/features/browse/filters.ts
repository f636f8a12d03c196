import {
  careTypeNames,
  hourlyRateField,
  languageNames,
  MINUTE_MS,
  nearDayText,
  numberText,
  shifted,
  timeRangeText,
  type SearchFilterName,
  type searchFiltersSchema,
} from '@tendnest/shared';
import type { z } from 'zod';

type FilterQuery = z.input<typeof searchFiltersSchema>;
export type FilterChoices = {
  [Name in keyof FilterQuery]-?: NonNullable<FilterQuery[Name]> | null;
};

interface Wording {
  rate: (amount: string) => string;
  timeZone: string | undefined;
  now: Date;
}

interface Filter {
  off: Partial<FilterChoices>;
  /** Gives nothing while the filter is off. */
  describe: (choices: FilterChoices, wording: Wording) => string | false | 0 | null | undefined;
}

const FILTERS = {
  careType: {
    off: { careType: null },
    describe: ({ careType }) => careType && careTypeNames[careType],
  },
  when: {
    off: { start: null, durationMin: 180 },
    describe: ({ start, durationMin }, { timeZone, now }) => {
      if (!start || !durationMin) return null;
      const end = shifted(new Date(start), durationMin * MINUTE_MS);
      return `${nearDayText(start, timeZone, now)}, ${timeRangeText(start, end, timeZone)}`;
    },
  },
  distance: { off: { maxKm: null }, describe: ({ maxKm }) => maxKm && `Within ${maxKm} km` },
  rate: {
    off: { minRate: null, maxRate: null },
    describe: ({ minRate, maxRate }, { rate }) => {
      const [from, to] = [minRate, maxRate].map(
        (typed) => typed && rate(hourlyRateField.encode(hourlyRateField.decode(typed)))
      );
      return from ? (to ? `${from} to ${to}` : `From ${from}`) : to && `Up to ${to}`;
    },
  },
  rating: {
    off: { minRating: null },
    describe: ({ minRating }) => minRating && `Rated ${numberText(minRating, 1)}+`,
  },
  verifiedOnly: {
    off: { verifiedOnly: false },
    describe: ({ verifiedOnly }) => verifiedOnly && 'Verified only',
  },
  language: {
    off: { language: null },
    describe: ({ language }) => language && `Speaks ${languageNames[language]}`,
  },
  nonSmoker: { off: { nonSmoker: false }, describe: ({ nonSmoker }) => nonSmoker && 'Non-smoker' },
  hasCar: { off: { hasCar: false }, describe: ({ hasCar }) => hasCar && 'Has a car' },
  hasVideo: { off: { hasVideo: false }, describe: ({ hasVideo }) => hasVideo && 'Has a video' },
} satisfies Partial<Record<SearchFilterName, Filter>>;

export const NO_FILTERS: FilterChoices = Object.assign(
  {},
  ...Object.values(FILTERS).map(({ off }) => off)
);

export interface ActiveFilter {
  name: string;
  label: string;
  off: Partial<FilterChoices>;
}

export function activeFilters(choices: FilterChoices, wording: Wording): ActiveFilter[] {
  return Object.entries<Filter>(FILTERS).flatMap(([name, { off, describe }]) => {
    const label = describe(choices, wording);
    return label ? { name, label, off } : [];
  });
}

export function filterQuery(choices: FilterChoices): FilterQuery {
  const chosen = { ...choices, durationMin: choices.start && choices.durationMin };
  return Object.fromEntries(Object.entries(chosen).filter(([, value]) => value));
}

import {
  careTypeNames,
  daysOfWeekText,
  dayText,
  hourlyRateField,
  languageNames,
  MINUTE_MS,
  nearDayText,
  numberText,
  proofNames,
  proofsForCare,
  radiusText,
  shifted,
  snapPosition,
  timeRangeText,
  type CareType,
  type DistanceUnit,
  type Position,
  type Proof,
  type SearchFilterName,
  type searchFiltersSchema,
} from '@tendnest/shared';
import type { z } from 'zod';

export type FilterQuery = z.input<typeof searchFiltersSchema>;
export type FilterChoices = {
  [Name in Exclude<keyof FilterQuery, keyof Position>]: NonNullable<FilterQuery[Name]> | null;
} & { near: (Position & { town: string }) | null };

interface Wording {
  rate: (amount: string) => string;
  timeZone: string | undefined;
  now: Date;
  unit: DistanceUnit;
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
  q: { off: { q: null }, describe: ({ q }) => q?.trim() },
  near: { off: { near: null }, describe: ({ near }) => near && `Near ${near.town}` },
  when: {
    off: { start: null, durationMin: 180, weekdays: null },
    describe: ({ start, durationMin, weekdays }, { timeZone, now }) => {
      if (!start || !durationMin) return null;
      const end = shifted(new Date(start), durationMin * MINUTE_MS);
      const hours = timeRangeText(start, end, timeZone);
      return weekdays?.length
        ? `${daysOfWeekText(weekdays)}, ${hours}, from ${dayText(start, timeZone)}`
        : `${nearDayText(start, timeZone, now)}, ${hours}`;
    },
  },
  distance: {
    off: { maxKm: null },
    describe: ({ maxKm }, { unit }) => maxKm && `Within ${radiusText(maxKm, unit)}`,
  },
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
} satisfies Record<Exclude<SearchFilterName, Proof> | 'near', Filter>;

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
  const proven = choices.proven ?? [];
  return [
    ...Object.entries<Filter>(FILTERS).flatMap(([name, { off, describe }]) => {
      const label = describe(choices, wording);
      return label ? { name, label, off } : [];
    }),
    ...proven.map((name) => ({
      name,
      label: proofNames[name],
      off: { proven: proven.filter((other) => other !== name) },
    })),
  ];
}

/** "Infants" would hide every pet sitter. */
export function provenFor(careType: CareType | null, proven: Proof[] | null): Proof[] {
  return (proven ?? []).filter((proof) => proofsForCare(careType).includes(proof));
}

export function filterQuery({ near, ...choices }: FilterChoices): FilterQuery {
  const { q, start, durationMin, weekdays } = choices;
  const chosen = {
    ...choices,
    q: q?.trim(),
    durationMin: start && durationMin,
    weekdays: start && weekdays,
  };
  const used = Object.entries(chosen).filter(([, value]) =>
    Array.isArray(value) ? value.length > 0 : value
  );
  // Addresses of requests end up in proxy logs, so only the rough position goes in.
  return { ...Object.fromEntries(used), ...(near && snapPosition(near)) };
}

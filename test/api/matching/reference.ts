// Search as docs/rules/matching.md describes it, by looking at everybody. No SQL, no indexes.
import { distanceInMetres, languageNames, MINUTE_MS } from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const QUARTER_MS = 15 * MINUTE_MS;
const clocks = new Map();
const readings = new Map();

/** Clocks change only on the quarter hour, so one reading serves fifteen minutes. */
function wallClock(time, timeZone) {
  const key = `${timeZone} ${Math.floor(time / QUARTER_MS)}`;
  if (!clocks.has(timeZone)) {
    const shown = { weekday: 'long', hour: 'numeric', minute: 'numeric', hourCycle: 'h23' };
    clocks.set(timeZone, new Intl.DateTimeFormat('en', { timeZone, ...shown }));
  }
  if (!readings.has(key)) {
    const parts = clocks.get(timeZone).formatToParts(time - (time % QUARTER_MS));
    const part = (type) => parts.find((one) => one.type === type).value;
    readings.set(key, [WEEKDAYS.indexOf(part('weekday')), part('hour') * 60 + +part('minute')]);
  }
  const [weekday, minute] = readings.get(key);
  return { weekday, minute: minute + (time % QUARTER_MS) / MINUTE_MS };
}

function covers({ weekday, startMin, endMin }, clock) {
  if (startMin < endMin) {
    return clock.weekday === weekday && clock.minute >= startMin && clock.minute < endMin;
  }
  return (
    (clock.weekday === weekday && clock.minute >= startMin) ||
    (clock.weekday === (weekday + 1) % 7 && clock.minute < endMin)
  );
}

function isFreeFrom({ slots, timeZone, timeOff, booked, promised }, from, durationMin) {
  const to = from + durationMin * MINUTE_MS;
  if ([...timeOff, ...booked, ...promised].some((busy) => busy.start < to && busy.end > from))
    return false;
  for (let time = from; time < to; time += MINUTE_MS) {
    const clock = wallClock(time, timeZone);
    if (!slots.some((slot) => covers(slot, clock))) return false;
  }
  return true;
}

function wantedStarts({ start, weekdays }, timeZone) {
  if (!start) return [];
  if (!weekdays) return [Date.parse(start)];
  const first = Temporal.Instant.from(start).toZonedDateTimeISO(timeZone);
  return WEEKDAYS.map((_, days) => first.add({ days }))
    .filter(({ dayOfWeek }) => weekdays.includes(dayOfWeek % 7))
    .map(({ epochMilliseconds }) => epochMilliseconds);
}

const KINDS = { nanny: 'child', babysitter: 'child', pet: 'pet', elder: 'elder' };
const ratesFor = (one, types) => types.map((type) => one.rates[type] ?? one.hourlyRate);

const proofsOf = (one) => [
  one.identityVerified && 'identity',
  one.backgroundReportVerified && 'background_report',
  ...Object.keys(one.verifiedTagMonths),
  ...one.verifiedCertificateTypes,
];

function isVerified(one, careType) {
  const hasRole =
    !careType || one.verifiedCareTypes.some((type) => KINDS[type] === KINDS[careType]);
  return one.verifiedExperience && !one.pendingVerification && hasRole;
}

const wordsOf = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().match(/\w+/g);

function hasWords(one, typed) {
  const written = wordsOf(`${one.displayName} ${one.bio}`);
  return wordsOf(typed).every((word) => written.some((other) => other.startsWith(word)));
}

function passes(one, filters, starts) {
  const cents = (rate) => Math.round(rate * 100);
  const failures = [
    filters.careType && !one.careTypes.includes(filters.careType),
    filters.q && !hasWords(one, filters.q),
    one.distanceM > filters.maxKm * 1000,
    one.rate < cents(filters.minRate) || one.rate > cents(filters.maxRate),
    Math.round((one.ratingAvg ?? 0) * 10) / 10 < filters.minRating,
    filters.verifiedOnly && !isVerified(one, filters.careType),
    filters.proven?.some((proof) => !proofsOf(one).includes(proof)),
    filters.language && !one.languages.includes(filters.language),
    filters.nonSmoker && !one.nonSmoker,
    filters.hasCar && !one.hasCar,
    filters.hasVideo && !one.videoId,
  ];
  return (
    !failures.some(Boolean) && starts.every((from) => isFreeFrom(one, from, filters.durationMin))
  );
}

function tagFor({ kind, ageYears, ageMonths }) {
  if (kind !== 'child') return kind === 'elder' && 'personal_care';
  const years = ageMonths === undefined ? ageYears : ageMonths / 12;
  return years !== null && (years < 1 ? 'infants' : years < 4 ? 'toddlers' : 'school_age');
}

const CERTIFICATES = { child: 'child_cpr', elder: 'nursing', pet: 'pet_first_aid' };

/** What this caregiver has that suits the dependants who need the care. */
function suited(one, { dependants }, { careType }) {
  const inNeed = dependants.filter(({ kind }) => !careType || kind === KINDS[careType]);
  return {
    tags: Object.keys(one.verifiedTagMonths).filter((tag) => inNeed.map(tagFor).includes(tag)),
    certificates: one.verifiedCertificateTypes.filter((type) =>
      inNeed.some(({ kind }) => CERTIFICATES[kind] === type)
    ),
  };
}

function points(one, { careTypes, languages, wantsNonSmoker, wantsCar, budget }) {
  const offered = careTypes.filter((type) => one.careTypes.includes(type)).length;
  const overBudget = Math.floor((320 * one.rate) / budget) - 320;
  return (
    (offered === careTypes.length ? 300 : offered > 0 ? 250 : 0) +
    Math.floor(100 * Math.max(0, one.rankingScore - 3)) +
    Math.floor(1_000_000 / (5000 + one.distanceM)) +
    (languages.some((language) => one.languages.includes(language)) ? 60 : 0) +
    (wantsNonSmoker && one.nonSmoker ? 30 : 0) +
    (wantsCar && one.hasCar ? 30 : 0) +
    (one.verifiedExperience ? 50 : 0) +
    (one.identityVerified ? 25 : 0) +
    (one.verifiedCertifications > 0 ? 15 : 0) +
    (one.backgroundReportVerified ? 10 : 0) +
    (one.tags.length > 0 ? 70 : 0) +
    (one.certificates.length > 0 ? 30 : 0) +
    (budget ? Math.min(80, Math.max(0, 80 - overBudget)) : 0)
  );
}

function timeOfDay(start, timeZone) {
  const { weekday, minute } = wallClock(Date.parse(start), timeZone);
  if (minute < 5 * 60) return `${WEEKDAYS[(weekday + 6) % 7]} night`;
  const later = [12, 17, 22].filter((hour) => minute >= hour * 60).length;
  return `${WEEKDAYS[weekday]} ${['morning', 'afternoon', 'evening', 'night'][later]}`;
}

const CERTIFIED = {
  child_cpr: 'Knows CPR',
  nursing: 'Trained in care',
  pet_first_aid: 'Knows pet first aid',
};

function reasons(one, family, filters) {
  const spoken = (filters.language ? [filters.language] : family.languages)
    .filter((language) => one.languages.includes(language))
    .map((language) => languageNames[language]);
  const needed = one.careTypes.filter((type) =>
    filters.careType ? type === filters.careType : family.careTypes.includes(type)
  );
  const rates = ratesFor(one, needed.length > 0 ? needed : one.careTypes);
  return [
    one.tags.length > 0 &&
      `Verified with ${one.tags.slice(0, 2).join(' and ').replace('school_age', 'schoolchildren').replaceAll('_', ' ')}`,
    ...one.certificates.map((type) => CERTIFIED[type]),
    spoken.length > 0 && `Speaks ${spoken.slice(0, 2).join(' and ')}`,
    rates.every((rate) => rate <= family.budget) && 'Within budget',
    filters.start &&
      (filters.weekdays ? 'Fits your week' : `Free ${timeOfDay(filters.start, family.timeZone)}`),
    one.nonSmoker && (family.wantsNonSmoker || filters.nonSmoker) && 'Non-smoker',
    one.hasCar && (family.wantsCar || filters.hasCar) && 'Has a car',
  ].filter(Boolean);
}

function matching(inReach, family, filters) {
  const starts = wantedStarts(filters, family.timeZone);
  const { careType } = filters;
  return inReach
    .map((one) => ({
      ...one,
      rate: Math.min(...ratesFor(one, careType ? [careType] : one.careTypes)),
    }))
    .filter((one) => passes(one, filters, starts));
}

const FIELDS = {
  distance: ['maxKm'],
  rate: ['minRate', 'maxRate'],
  rating: ['minRating'],
  when: ['start'],
};
const PLAIN = ['careType', 'q', 'verifiedOnly', 'language', 'nonSmoker', 'hasCar', 'hasVideo'];

function without(filters, name) {
  const rest = { ...filters, proven: filters.proven?.filter((proof) => proof !== name) };
  const dropped = FIELDS[name] ?? [name];
  return Object.fromEntries(Object.entries(rest).filter(([field]) => !dropped.includes(field)));
}

/** The family's position and zone are those of the place that it searches. */
export function referenceSearch(everybody, family, filters, sort) {
  const inReach = everybody
    .filter((one) => one.complete && one.accountActive && !one.paused && !one.block)
    .map((one) => ({ ...one, distanceM: Math.round(distanceInMetres(one, family)) }))
    .filter((one) => one.slots.length > 0 && one.distanceM <= one.radiusKm * 1000);
  const keyOf = {
    best: (one) => -points(one, family),
    distance: (one) => one.distanceM,
    rating: (one) => -one.rankingScore,
    rate: (one) => one.rate,
  }[sort];
  const found = matching(inReach, family, filters)
    .map((one) => ({ ...one, ...suited(one, family, filters) }))
    .sort((a, b) => keyOf(a) - keyOf(b) || (a.id < b.id ? -1 : 1))
    .map((one) => ({
      id: one.id,
      distanceM: one.distanceM,
      reasons: reasons(one, family, filters),
    }));
  const used = [...Object.keys(FIELDS), ...PLAIN].filter((name) =>
    (FIELDS[name] ?? [name]).some((field) => filters[field])
  );
  const nearMisses = {};
  for (const name of [...used, ...(filters.proven ?? [])]) {
    const more = matching(inReach, family, without(filters, name)).length - found.length;
    if (more > 0) nearMisses[name] = Math.min(50, more);
  }
  return { found, nearMisses, unfiltered: Math.min(50, inReach.length) };
}

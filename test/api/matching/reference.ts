// Search as docs/rules/matching.md describes it, by looking at everybody. No SQL, no indexes.
import { distanceInMetres, languageNames, MINUTE_MS } from '@tendnest/shared';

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

function isFree({ slots, timeZone, timeOff, booked }, { start, durationMin }) {
  const from = Date.parse(start);
  const to = from + durationMin * MINUTE_MS;
  if ([...timeOff, ...booked].some((busy) => busy.start < to && busy.end > from)) return false;
  for (let time = from; time < to; time += MINUTE_MS) {
    const clock = wallClock(time, timeZone);
    if (!slots.some((slot) => covers(slot, clock))) return false;
  }
  return true;
}

function failedFilters(one, filters) {
  const cents = (rate) => Math.round(rate * 100);
  const failures = {
    careType: filters.careType && !one.careTypes.includes(filters.careType),
    distance: one.distanceM > filters.maxKm * 1000,
    rate: one.hourlyRate < cents(filters.minRate) || one.hourlyRate > cents(filters.maxRate),
    rating: Math.round((one.ratingAvg ?? 0) * 10) / 10 < filters.minRating,
    verifiedOnly: filters.verifiedOnly && (!one.verifiedExperience || one.pendingVerification),
    language: filters.language && !one.languages.includes(filters.language),
    nonSmoker: filters.nonSmoker && !one.nonSmoker,
    hasCar: filters.hasCar && !one.hasCar,
    hasVideo: filters.hasVideo && !one.videoId,
    when: filters.start && !isFree(one, filters),
  };
  return Object.keys(failures).filter((name) => failures[name]);
}

function points(one, { careTypes, languages, wantsNonSmoker, wantsCar, budget }) {
  const offered = careTypes.filter((type) => one.careTypes.includes(type)).length;
  const overBudget = Math.floor((320 * one.hourlyRate) / budget) - 320;
  return (
    (offered === careTypes.length ? 300 : offered > 0 ? 250 : 0) +
    Math.floor(100 * Math.max(0, one.rankingScore - 3)) +
    Math.floor(1_000_000 / (5000 + one.distanceM)) +
    (languages.some((language) => one.languages.includes(language)) ? 60 : 0) +
    (wantsNonSmoker && one.nonSmoker ? 30 : 0) +
    (wantsCar && one.hasCar ? 30 : 0) +
    (one.verifiedExperience ? 75 : 0) +
    (one.verifiedCertifications > 0 ? 25 : 0) +
    (budget ? Math.min(80, Math.max(0, 80 - overBudget)) : 0)
  );
}

function timeOfDay(start, timeZone) {
  const { weekday, minute } = wallClock(Date.parse(start), timeZone);
  if (minute < 5 * 60) return `${WEEKDAYS[(weekday + 6) % 7]} night`;
  const later = [12, 17, 22].filter((hour) => minute >= hour * 60).length;
  return `${WEEKDAYS[weekday]} ${['morning', 'afternoon', 'evening', 'night'][later]}`;
}

function reasons(one, family, filters) {
  const spoken = (filters.language ? [filters.language] : family.languages)
    .filter((language) => one.languages.includes(language))
    .map((language) => languageNames[language]);
  return [
    spoken.length > 0 && `Speaks ${spoken.slice(0, 2).join(' and ')}`,
    one.hourlyRate <= family.budget && 'Within budget',
    filters.start && `Free ${timeOfDay(filters.start, family.timeZone)}`,
    one.nonSmoker && (family.wantsNonSmoker || filters.nonSmoker) && 'Non-smoker',
    one.hasCar && (family.wantsCar || filters.hasCar) && 'Has a car',
  ].filter(Boolean);
}

export function referenceSearch(everybody, family, filters, sort) {
  const inReach = everybody
    .filter((one) => one.complete && one.accountActive && !one.paused && !one.block)
    .map((one) => ({ ...one, distanceM: Math.round(distanceInMetres(one, family)) }))
    .filter((one) => one.slots.length > 0 && one.distanceM <= one.radiusKm * 1000)
    .map((one) => ({ ...one, failed: failedFilters(one, filters) }));
  const keyOf = {
    best: (one) => -points(one, family),
    distance: (one) => one.distanceM,
    rating: (one) => -one.rankingScore,
    rate: (one) => one.hourlyRate,
  }[sort];
  const nearMisses = {};
  for (const { failed } of inReach) {
    if (failed.length === 1) nearMisses[failed[0]] = (nearMisses[failed[0]] ?? 0) + 1;
  }
  const found = inReach
    .filter(({ failed }) => failed.length === 0)
    .sort((a, b) => keyOf(a) - keyOf(b) || (a.id < b.id ? -1 : 1))
    .map((one) => ({
      id: one.id,
      distanceM: one.distanceM,
      reasons: reasons(one, family, filters),
    }));
  return { found, nearMisses, unfiltered: Math.min(100, inReach.length) };
}

import { rewriteSearchEntries } from '@tendnest/server/modules/matching';
import { timeZoneAt } from '@tendnest/server/modules/places';
import {
  CARE_TYPES,
  CERTIFICATE_TYPES,
  DAY_MS,
  MINUTE_MS,
  PROOFS,
  ROLE_TAGS,
  slotsToSpans,
  snapPosition,
} from '@tendnest/shared';
import { snakeCase } from 'change-case';
import fc from 'fast-check';
import sql, { raw } from 'sql-template-tag';

/** Each has an instant around which people search; most are a change of the clocks there. */
export const REGIONS = {
  'a crowded town as the clocks go forward': {
    lat: 43.66,
    lng: -70.3,
    km: 9,
    at: '2027-03-14T07:00Z',
  },
  'the corner of four areas as the clocks go back': {
    lat: 41,
    lng: -74,
    km: 45,
    at: '2027-11-07T06:00Z',
  },
  'the border of Nevada with Arizona, whose clocks stay': {
    lat: 35.15,
    lng: -114.58,
    km: 25,
    at: '2027-03-14T10:00Z',
  },
  'the border of India with Nepal, 15 minutes apart': {
    lat: 27.45,
    lng: 83.45,
    km: 25,
    at: '2027-03-06T18:30Z',
  },
  'the antimeridian in Fiji': { lat: -16.8, lng: 180, km: 35, at: '2027-03-06T12:00Z' },
  'the South Pole': { lat: -89.8, lng: 0, km: 20, people: 80, at: '2027-04-03T14:00Z' },
};

const LANGUAGES = ['en', 'es', 'vi'];
const NAMES = ['Inés Núñez', "Sam O'Neil", 'Will Stone', 'Samira Cook'];
const PHRASES = ['Swimming.', 'Cooking/baking', 'twins,', 'PIANO'];
const TYPED = ['ines', 'NÚÑ', 'sam', 'o’neil', 'will', 'cook', 'baking', ' swim  twin ', 'piano!'];
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const chance = (percent) => between(1, 100).map((roll) => roll <= percent);
const sometimes = (percent, value) =>
  fc.tuple(chance(percent), value).map(([used, chosen]) => (used ? chosen : undefined));
const someOf = (all, percent) =>
  fc.tuple(...all.map(() => chance(percent))).map((kept) => all.filter((_, at) => kept[at]));
// Mostly on the half hour, so that intervals often touch.
const minutes = (min, max) =>
  fc.oneof(
    { weight: 5, arbitrary: between(min / 30, max / 30).map((n) => n * 30) },
    between(min, max)
  );
const instantNear = ({ at }) => minutes(-600, 300).map((n) => Date.parse(at) + n * MINUTE_MS);

function positionIn({ lat, lng, km }) {
  const lngSpan = Math.min(180, km / 111 / Math.cos((lat * Math.PI) / 180) ** 2);
  return fc.tuple(between(-1000, 1000), between(-1000, 1000)).map(([north, east]) => ({
    lat: lat + (north / 1000) * (km / 111),
    lng: ((lng + (east / 1000) * lngSpan + 540) % 360) - 180,
  }));
}

const hours = fc.oneof(
  fc.constant({ startMin: 0, endMin: 1440 }),
  fc
    .record({ startMin: minutes(0, 1410), endMin: minutes(0, 1440) })
    .filter(({ startMin, endMin }) => startMin !== endMin),
  fc.record({ startMin: minutes(900, 1410), endMin: minutes(60, 240) }),
  fc.record({ startMin: minutes(60, 240), endMin: minutes(600, 1440) })
);
const week = fc
  .array(fc.array(hours, { maxLength: 3 }), { minLength: 7, maxLength: 7 })
  .map((days) => days.flatMap((slots, weekday) => slots.map((slot) => ({ weekday, ...slot }))));

const rate = between(24, 60).map((halves) => halves * 50);

export function caregiverIn(region) {
  const thatWeek = fc
    .tuple(instantNear(region), sometimes(50, between(1, 6)))
    .map(([time, days = 0]) => time + days * DAY_MS);
  const busy = sometimes(30, fc.tuple(thatWeek, minutes(30, 240))).map((period) =>
    period ? [{ start: period[0], end: period[0] + period[1] * MINUTE_MS }] : []
  );
  // A weekly booking's later sessions, which may end before that week or begin after it.
  const weekly = sometimes(
    40,
    fc.tuple(thatWeek, minutes(30, 600), between(-3, 1), between(1, 5))
  ).map(([time, length, firstWeek, weeks = 0] = []) =>
    Array.from({ length: weeks }, (_, week) => time + 7 * (firstWeek + week) * DAY_MS).map(
      (start) => ({ start, end: start + length * MINUTE_MS })
    )
  );
  return fc
    .record({
      id: fc.noBias(fc.uuid({ version: 4 })),
      home: positionIn(region).map(snapPosition),
      radiusKm: between(1, 50),
      careTypes: fc.subarray([...CARE_TYPES], { minLength: 1 }),
      displayName: fc.constantFrom(...NAMES),
      bio: someOf(PHRASES, 60).map((phrases) => phrases.join(' ')),
      hourlyRate: rate,
      rates: fc.record({ nanny: rate, pet: rate }, { requiredKeys: [] }),
      languages: fc.subarray(LANGUAGES, { minLength: 1 }),
      nonSmoker: chance(70),
      hasCar: chance(50),
      videoId: sometimes(50, fc.uuid()),
      verifiedExperience: chance(60),
      verifiedCertifications: between(0, 2),
      verifiedCareTypes: someOf(CARE_TYPES, 45),
      verifiedTagMonths: someOf(ROLE_TAGS, 55).map((tags) =>
        Object.fromEntries(tags.map((tag) => [tag, 14]))
      ),
      verifiedCertificateTypes: someOf(CERTIFICATE_TYPES, 55),
      identityVerified: chance(60),
      backgroundReportVerified: chance(50),
      pendingVerification: chance(20),
      ratingAvg: sometimes(
        75,
        between(24, 40).map((eighths) => eighths / 8)
      ),
      rankingScore: between(50, 100).map((n) => n / 20),
      complete: chance(96),
      accountActive: chance(96),
      paused: chance(4),
      block: sometimes(4, fc.constantFrom('by the family', 'by the caregiver')),
      slots: sometimes(96, week).map((slots = []) => slots),
      timeOff: busy,
      booked: busy,
      promised: weekly,
    })
    .map(({ home, ...rest }) => ({ ...rest, ...home, timeZone: timeZoneAt(home) }));
}

export function familyIn(region) {
  return fc.record({
    address: positionIn(region).map((at) => ({ street: '1 High Street', town: 'Town', ...at })),
    careTypes: fc.subarray([...CARE_TYPES], { minLength: 1 }),
    languages: fc.subarray(LANGUAGES),
    wantsNonSmoker: fc.boolean(),
    wantsCar: fc.boolean(),
    budgetPerHour: fc.option(between(12, 30).map(String)),
  });
}

export const dependants = fc.array(
  fc
    .tuple(
      fc.constantFrom('child', 'child', 'child', 'pet', 'elder'),
      fc.constantFrom({}, { ageMonths: 11 }, { ageMonths: 12 }, { ageYears: 3 }, { ageYears: 4 })
    )
    .map(([kind, age]) => ({ name: 'Kit', kind, notes: '', ageYears: null, ...age })),
  { minLength: 2, maxLength: 2 }
);

export function filtersIn(region) {
  const when = fc.record({
    start: instantNear(region).map((time) => new Date(time).toISOString()),
    durationMin: fc.oneof({ weight: 6, arbitrary: minutes(30, 600) }, minutes(600, 2880)),
    weekdays: sometimes(35, fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 3 })),
  });
  return fc
    .record({
      careType: sometimes(50, fc.constantFrom(...CARE_TYPES)),
      maxKm: sometimes(40, between(1, 50)),
      minRate: sometimes(15, between(12, 18).map(String)),
      maxRate: sometimes(25, between(18, 30).map(String)),
      minRating: sometimes(20, fc.constantFrom(3.5, 4, 4.4, 4.9)),
      language: sometimes(20, fc.constantFrom(...LANGUAGES)),
      verifiedOnly: chance(20),
      proven: sometimes(
        35,
        fc.array(fc.noBias(fc.constantFrom(...PROOFS)), { minLength: 1, maxLength: 2 })
      ),
      q: sometimes(20, fc.noBias(fc.constantFrom(...TYPED))),
      near: sometimes(25, positionIn(region)),
      nonSmoker: chance(15),
      hasCar: chance(15),
      hasVideo: chance(15),
      when: sometimes(60, when),
    })
    .map(({ when: chosen, near, ...rest }) => ({ ...rest, ...chosen, ...near }));
}

/** Stores what the product would after all their sign-ups, edits, reviews and bookings. */
export function store(database, caregivers, clientId) {
  const periods = (list) =>
    caregivers.flatMap((one) =>
      one[list].map(({ start, end }) => ({
        caregiverId: one.id,
        startsAt: new Date(start),
        endsAt: new Date(end),
      }))
    );
  const createdAt = new Date(0);
  const tables = {
    users: caregivers.map(({ id, displayName }) => ({
      id,
      role: 'caregiver',
      displayName,
      createdAt,
    })),
    caregivers: caregivers.map(
      ({ displayName, block, slots, timeOff, booked, promised, ...columns }) => columns
    ),
    usual_weeks: caregivers
      .filter(({ slots }) => slots.length > 0)
      .map(({ id, slots }) => ({
        caregiverId: id,
        minutes: `{${slotsToSpans(slots).map((span) => `[${span})`)}}`,
      })),
    time_off: periods('timeOff').map((one) => ({ ...one, id: one.caregiverId, reason: '' })),
    reserved_time: periods('booked').map((one) => ({
      ...one,
      sessionId: one.caregiverId,
      clientId,
    })),
    promised_time: caregivers
      .filter(({ promised }) => promised.length > 0)
      .map(({ id, promised }) => ({
        bookingId: id,
        position: 0,
        caregiverId: id,
        clientId,
        startsAt: new Date(promised[0].start),
        endsAt: new Date(promised.at(-1).end),
        minutes: (promised[0].end - promised[0].start) / MINUTE_MS,
      })),
    blocks: caregivers
      .filter(({ block }) => block)
      .map(({ id, block }) => (block === 'by the family' ? [clientId, id] : [id, clientId]))
      .map(([blockerId, blockedId]) => ({ blockerId, blockedId, createdAt })),
  };
  return database.transaction(async (tx) => {
    for (const [table, rows] of Object.entries(tables)) {
      const columns = raw(
        Object.keys(rows[0])
          .map((key) => snakeCase(key))
          .join()
      );
      const json = JSON.stringify(rows).replace(/"\w+":/g, (key) => `"${snakeCase(key)}":`);
      await tx.rows(sql`INSERT INTO ${raw(table)} (${columns})
        SELECT ${columns} FROM json_populate_recordset(NULL::${raw(table)}, ${json})`);
    }
    await rewriteSearchEntries(
      tx,
      caregivers.map(({ id }) => id)
    );
  });
}

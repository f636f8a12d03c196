import { randomUUID } from 'node:crypto';
import {
  bookSession,
  cancelSession,
  deleteAccount,
  newCaregiver,
  newClient,
  newFreeCaregiver,
  readSession,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { Dice, times } from '@tendnest/dev/dice';
import {
  availabilityRoutes as routes,
  MOST_TIME_OFF_ENTRIES,
  searchRoutes,
  slotsToSpans,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();
const client = await newClient(stack);

const slot = (weekday, from, to) => ({ weekday, startMin: from * 60, endMin: to * 60 });

const caregiverWith = (slots, wishes) => newFreeCaregiver(stack, wishes, slots);

async function isAvailable({ id }, start, durationMin) {
  const { items } = await client.call(searchRoutes.caregivers, { query: { start, durationMin } });
  return items.some((card) => card.id === id);
}

test('free 22:30–02:00; wanted 23:30–00:30: available', async () => {
  const caregiver = await caregiverWith([slot(5, 22.5, 2), slot(6, 22.5, 2)]);
  expect(await isAvailable(caregiver, '2027-03-05T23:30:00-05:00', 60)).toBe(true);
  expect(await isAvailable(caregiver, '2027-03-06T23:30:00-05:00', 60)).toBe(true);
  expect(await isAvailable(caregiver, '2027-03-07T23:30:00-05:00', 60)).toBe(false);
});

test("slots that touch merge, across midnight and the week's end", async () => {
  const caregiver = await caregiverWith([slot(6, 18, 21), slot(6, 21, 24), slot(0, 0, 3)]);
  expect(await client.call(routes.usualWeek, { params: { id: caregiver.id } })).toEqual({
    timeZone: 'America/New_York',
    slots: [slot(6, 18, 3)],
  });
  expect(await isAvailable(caregiver, '2027-03-06T18:00:00-05:00', 9 * 60)).toBe(true);
});

test('intervals are half-open', async () => {
  const caregiver = await caregiverWith([slot(2, 8, 18)]);
  await bookSession(client, caregiver, { start: '2027-03-02T10:00', durationMin: 120 });
  await caregiver.call(routes.addTimeOff, {
    body: { start: '2027-03-02T14:00:00-05:00', end: '2027-03-02T16:00:00-05:00' },
  });
  const freeFrom = (time) => isAvailable(caregiver, `2027-03-02T${time}-05:00`, 120);
  for (const time of ['08:00:00', '12:00:00', '16:00:00']) expect(await freeFrom(time)).toBe(true);
  for (const time of ['07:59:59', '08:00:01', '11:59:00', '12:01:00', '15:59:00', '16:00:01']) {
    expect(await freeFrom(time)).toBe(false);
  }
});

test('a slot follows the wall clock through a change of the clocks', async () => {
  const caregiver = await caregiverWith([slot(6, 22, 6)]);
  expect(await isAvailable(caregiver, '2027-03-13T22:00:00-05:00', 7 * 60)).toBe(true);
  expect(await isAvailable(caregiver, '2027-03-13T22:00:00-05:00', 7 * 60 + 1)).toBe(false);
  expect(await isAvailable(caregiver, '2027-11-06T22:00:00-04:00', 9 * 60)).toBe(true);
  expect(await isAvailable(caregiver, '2027-11-06T22:00:00-04:00', 9 * 60 + 1)).toBe(false);
});

test.each([
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['Asia/Kathmandu', '2027-03-13T18:15Z'],
])(
  'usual hours in %s around %s hold just the sessions that the week covers',
  async (zone, turn) => {
    const dice = new Dice(1);
    const quarterHour = (from, to) => dice.between(4 * from, 4 * to) / 4;
    const verdicts = [];
    for (const daysBefore of times(12).map(() => dice.between(1, 150))) {
      const slots = [
        slot(6, quarterHour(20, 23.75), dice.pick([24, quarterHour(0.25, 2.5)])),
        slot(0, quarterHour(1, 3), quarterHour(3.25, 6)),
      ];
      const week = `{${slotsToSpans(slots).map(([from, to]) => `[${from},${to})`)}}`;
      const opening = new Date(Date.parse(turn) - daysBefore * 86_399_999);
      verdicts.push(
        ...(await stack.database.rows(sql`
        SELECT hours @> tstzrange(opens, closes) AS held,
          ${week}::int4multirange @> week_minutes(opens, closes, ${zone}) AS covered
        FROM CAST(${turn} AS timestamptz) turn,
          usual_hours(${week}, ${opening}, turn + '1 day', ${zone}) hours,
          generate_series(turn - interval '3 hours', turn + '2 hours', '15 minutes') opens,
          generate_series(opens + '15 minutes', opens + '3 hours', '15 minutes') closes`))
      );
    }
    expect(new Set(verdicts.map(({ held, covered }) => `${held} ${covered}`))).toEqual(
      new Set(['true true', 'false false'])
    );
  }
);

test('time off over a booked session names the session and cancels nothing', async () => {
  const caregiver = await caregiverWith();
  const session = await bookSession(client, caregiver, { start: '2027-03-10T18:00' });
  const body = { start: '2027-03-10T00:00:00Z', end: '2027-03-12T00:00:00Z', reason: 'Exams' };
  const { bookedSessions } = await caregiver.call(routes.addTimeOff, { body });
  expect(bookedSessions).toEqual([
    { id: session.id, start: session.start, end: session.end, clientName: client.displayName },
  ]);
  expect(await readSession(client, session)).toMatchObject({ status: 'scheduled' });

  await cancelSession(caregiver, session);
  expect((await caregiver.call(routes.mine)).timeOff).toMatchObject([
    { reason: 'Exams', bookedSessions: [] },
  ]);
});

test('wrong time off or slots are refused and save nothing', async () => {
  const caregiver = await newCaregiver(stack);
  const refusals = [
    ['2027-03-09T10:00:00Z', '2027-03-09T09:00:00Z', 'The end must be after the start'],
    ['2027-03-09T10:00:00Z', '2027-03-09T05:00:00-05:00', 'The end must be after the start'],
    ['2027-02-01T10:00:00Z', '2027-02-02T10:00:00Z', 'This time has already passed'],
  ];
  for (const [start, end, message] of refusals) {
    await expect(caregiver.call(routes.addTimeOff, { body: { start, end } })).rejects.toMatchObject(
      {
        status: 400,
        fields: { end: message },
      }
    );
  }
  await expect(setUsualWeek(caregiver, [slot(1, 8, 9), slot(1, 9, 9)])).rejects.toThrow(
    'differs from the start'
  );
  expect(await caregiver.call(routes.mine)).toMatchObject({ slots: [], timeOff: [] });
});

test('time off sent twice is kept once, is limited in number, and only its owner removes it', async () => {
  const [caregiver, other] = await Promise.all([caregiverWith(), newCaregiver(stack)]);
  const body = { start: '2027-04-01T00:00:00Z', end: '2027-04-02T00:00:00Z' };
  const [{ id }] = await Promise.all([1, 2].map(() => caregiver.call(routes.addTimeOff, { body })));
  expect((await caregiver.call(routes.mine)).timeOff).toHaveLength(1);

  await expect(other.call(routes.removeTimeOff, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
  expect(await isAvailable(caregiver, body.start, 60)).toBe(false);
  await caregiver.call(routes.removeTimeOff, { params: { id } });
  expect(await isAvailable(caregiver, body.start, 60)).toBe(true);

  await stack.database.rows(sql`
    INSERT INTO time_off SELECT gen_random_uuid(), ${caregiver.id}, '2028-01-01', '2028-01-01'::date + day, ''
    FROM generate_series(1, ${MOST_TIME_OFF_ENTRIES}::int) day`);
  await expect(caregiver.call(routes.addTimeOff, { body })).rejects.toMatchObject({
    code: 'too_much_time_off',
  });
});

test('the database itself refuses a double booking', async () => {
  const caregiver = await newCaregiver(stack);
  const reserve = (start, end) =>
    stack.database.rows(
      sql`INSERT INTO reserved_time VALUES (${randomUUID()}, ${caregiver.id}, ${client.id}, ${start}, ${end})`
    );
  await reserve('2027-05-01T10:00Z', '2027-05-01T12:00Z');
  await reserve('2027-05-01T12:00Z', '2027-05-01T14:00Z');
  await expect(reserve('2027-05-01T11:00Z', '2027-05-01T13:00Z')).rejects.toThrow(
    'no_double_booking'
  );
});

test('a week is hidden from other caregivers, and goes with its account', async () => {
  const [caregiver, other] = await Promise.all([caregiverWith(), newCaregiver(stack)]);
  const params = { id: caregiver.id };
  await expect(other.call(routes.usualWeek, { params })).rejects.toMatchObject({ status: 404 });

  const reason = 'Knee surgery at Mercy';
  await caregiver.call(routes.addTimeOff, {
    body: { start: '2027-06-01T00:00:00Z', end: '2027-06-09T00:00:00Z', reason },
  });
  expect(await tablesHolding(stack, [reason])).toHaveLength(1);
  await deleteAccount(caregiver);
  expect(await tablesHolding(stack, [reason])).toHaveLength(0);
  await expect(client.call(routes.usualWeek, { params })).rejects.toMatchObject({ status: 404 });
});

import { bookSession, completeSession, postJob, readSession } from '@tendnest/dev/cast';
import { describe, expect, test } from 'vitest';
import { bookingOf, newPair, providerBooks, sessionsOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

const visit = (weekday, from, to) => ({ weekday, startMin: from * 60, endMin: to * 60 });
const weekly = (visits, until?) => ({
  start: '2027-03-08T00:00',
  durationMin: undefined,
  recurrence: { visits, until },
});
const amountsOf = ({ sessions }) => sessions.map(({ amount }) => amount);

describe('a weekly job', async () => {
  const { client } = await newPair(stack);

  test.each([
    ['2027-03-06', '2027-03-07', '2027-03-14T12:00:00.000Z', '220.00'],
    ['2027-10-30', '2027-10-31', '2027-11-07T13:00:00.000Z', '260.00'],
  ])('from 20:00 on %s to 08:00 ends then over a clock change', async (day, next, end, amount) => {
    const night = { start: `${day}T20:00`, end: `${next}T08:00`, recurrence: { weekdays: [6] } };
    const { quote } = await postJob(client, night);
    expect(quote.sessions[1].end).toBe(end);
    expect(amountsOf(quote).slice(0, 3)).toEqual(['240.00', amount, '240.00']);
  });

  test('with a short Friday prices each day by its own hours', async () => {
    const week = [...[1, 2, 3, 4].map((day) => visit(day, 8, 16)), visit(5, 8, 12.5)];
    const { quote, recurrence } = await postJob(client, { ...weekly(week), rate: '22.00' });
    expect(recurrence).toMatchObject({ weekdays: [1, 2, 3, 4, 5], visits: week });
    expect(amountsOf(quote).slice(3, 6)).toEqual(['176.00', '99.00', '176.00']);
    expect(quote).toMatchObject({ week: { amount: '803.00' }, total: '9636.00' });
  });

  test.each([
    [weekly([visit(1, 8, 12), visit(1, 11, 13)]), 'must end before the next'],
    [weekly([visit(6, 20, 9), visit(0, 8, 10)]), 'must end before the next'],
    [weekly([visit(1, 8, 8.25)]), 'at least 30 minutes'],
    [{ ...weekly([visit(1, 8, 9)]), durationMin: 60 }, 'give no length'],
    [
      { ...weekly([]), recurrence: { weekdays: [1, 2], visits: [visit(1, 8, 9)] } },
      'each chosen day',
    ],
    [{ start: '2027-03-08T08:00', recurrence: {} }, 'at least one day'],
  ])('is refused where its hours make no sense (%#)', async (details, words) => {
    const { fields } = await postJob(client, details).catch((refusal) => refusal);
    expect(Object.values(fields).join()).toContain(words);
  });
});

test('a dog walked twice a day is booked, extended and paid visit by visit', async () => {
  const { client, caregiver } = await newPair(stack);
  const morning = await bookSession(
    client,
    caregiver,
    weekly([visit(1, 18, 19), visit(1, 8, 8.5)])
  );
  const booking = await bookingOf(client, morning);
  expect(booking).toMatchObject({ minutes: 12 * 90, total: '360.00' });

  await completeSession(stack, caregiver, morning);
  await completeSession(stack, caregiver, await readSession(client, booking.sessions[1]));
  const taken = (await providerBooks(stack, client)).filter(([status]) => status === 'succeeded');
  expect(taken.map(([, cents]) => cents)).toEqual([1000, 2000]);
  expect((await sessionsOf(client)).slice(-2)).toMatchObject([
    { start: '2027-05-31T12:00:00.000Z', end: '2027-05-31T12:30:00.000Z' },
    { start: '2027-05-31T22:00:00.000Z', end: '2027-05-31T23:00:00.000Z' },
  ]);
});

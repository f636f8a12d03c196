import { completeSession, newOperator } from '@tendnest/dev/cast';
import {
  bookingOperatorRoutes,
  calendarDayOf,
  DAY_MS,
  paymentRoutes,
  shifted,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { about, booked, EVERY_DAY, sessionsOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await newOperator(stack);
const find = async (q) => (await operator.call(bookingOperatorRoutes.find, { query: { q } })).items;
const open = ({ bookingId }, query?) =>
  operator.call(bookingOperatorRoutes.read, { params: { id: bookingId }, query });

test('a booking whose only session was missed is told from one that was worked', async () => {
  const [missed, worked] = [await booked(stack, { hours: 1 }), await booked(stack, { hours: 2 })];
  await completeSession(stack, worked.caregiver, worked.session);
  expect(await find('')).toMatchObject([
    { id: worked.session.bookingId, missed: false },
    { id: missed.session.bookingId, missed: true },
  ]);
});

test('a receipt number finds its own session, however it is typed', async () => {
  const { client } = await booked(stack, { recurrence: { weekdays: EVERY_DAY } });
  const session = (await sessionsOf(client))[40];
  const { number } = await client.call(paymentRoutes.receipt, about(session));
  for (const typed of [number, ` #${number.toLowerCase()} `, `Receipt ${number}`, session.id]) {
    expect(await find(typed)).toMatchObject([{ id: session.bookingId, sessionId: session.id }]);
  }
  expect(await find(client.email)).toMatchObject([{ sessionId: null }]);
  expect(await open(session, { sessionId: session.id })).toMatchObject({
    isSeries: true,
    sessions: [{ id: session.id, money: { number } }],
  });
});

test('a booking of 5,000 sessions opens a page at a time, from any day', async () => {
  const { session } = await booked(stack);
  await stack.database.rows(sql`
    INSERT INTO sessions
    SELECT (jsonb_populate_record(s, jsonb_build_object('id', gen_random_uuid(), 'due_at', null,
      'starts_at', starts_at + day * interval '24 hours', 'ends_at', ends_at + day * interval '24 hours'))).*
    FROM sessions s, generate_series(1, 4999) day WHERE id = ${session.id}`);
  const first = await open(session);
  expect(first.sessions).toHaveLength(100);
  const second = await open(session, { cursor: first.nextCursor, limit: 20 });
  const daysIn = ({ start }) => (Date.parse(start) - Date.parse(session.start)) / DAY_MS;
  expect([0, 19].map((index) => daysIn(second.sessions[index]))).toEqual([100, 119]);
  const from = calendarDayOf(shifted(new Date(session.start), 4998 * DAY_MS), session.timeZone);
  const last = await open(session, { from });
  expect([last.sessions.map(daysIn), last.nextCursor]).toEqual([[4998, 4999], null]);
});

import * as cast from '@tendnest/dev/cast';
import pg from 'pg';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { hoursAhead, newPair } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

const SESSIONS = 84;

/** How often the work sent the statement that it sent most. */
async function mostRepeats(work) {
  await stack.settle();
  const query = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await work();
    const texts = query.mock.calls.map(([statement]) => statement.text ?? statement);
    expect(texts).toContain('COMMIT');
    return Math.max(...texts.map((text) => texts.filter((other) => other === text).length));
  } finally {
    query.mockRestore();
  }
}

test('a daily booking is changed and cancelled with no statement for each session', async () => {
  const { client, caregiver } = await newPair(stack);
  const session = await cast.bookSession(client, caregiver, {
    start: hoursAhead(stack, 72),
    recurrence: { weekdays: [0, 1, 2, 3, 4, 5, 6] },
  });
  const change = () =>
    cast.agreeChange(client, caregiver, session, { scope: 'rest', durationMin: 240 });
  expect(await mostRepeats(change)).toBeLessThan(SESSIONS / 2);
  const cancel = () => cast.cancelSession(client, session, 'rest');
  expect(await mostRepeats(cancel)).toBeLessThan(SESSIONS / 2);

  const outcomes = await stack.database.rows(sql`
    SELECT status, amount, count(closed_at) AS closed FROM sessions
    WHERE booking_id = ${session.bookingId} GROUP BY status, amount`);
  expect(outcomes).toEqual([{ status: 'cancelled', amount: 8000, closed: SESSIONS }]);
});

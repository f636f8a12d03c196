import { setTimeout as sleep } from 'node:timers/promises';
import * as cast from '@tendnest/dev/cast';
import { DeadlinesService } from '@tendnest/server/platform';
import { bookingRoutes, caregiverRoutes, jobRoutes, quickCareRoutes } from '@tendnest/shared';
import { afterEach, expect, test } from 'vitest';
import {
  about,
  booked,
  hoursAhead,
  minutesAfter,
  newPair,
  noticesOf,
} from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

// The embedded database runs one transaction at a time, so only PostgreSQL can show a deadlock.
afterEach(() => expect(stack.database.deadlocks).toBe(0));

const several = (make) => Promise.all(Array.from({ length: 4 }, make));

/** Either side of a race may be refused, but not both, and neither may fail. */
async function race(...requests) {
  const outcomes = await Promise.allSettled(requests);
  const refusals = outcomes.flatMap(({ reason }) => reason ?? []);
  expect(refusals.length).toBeLessThan(requests.length);
  for (const { status } of refusals) expect(status).toBeLessThan(500);
}

function fireTimersAt(time) {
  stack.clock.set(time);
  stack.server.get(DeadlinesService).wake();
  return stack.settle();
}

test.each(['client', 'caregiver'])('a %s is suspended while being booked', async (side) => {
  const operator = await cast.newOperator(stack);
  for (const pair of await several(() => booked(stack))) {
    const job = await cast.postJob(pair.client, { start: hoursAhead(stack, 30) });
    const application = await cast.applyTo(pair.caregiver, job);
    await race(
      cast.suspendMember(operator, pair[side]),
      pair.client.call(bookingRoutes.accept, about(application))
    );
  }
});

test('quick care is closed while it is accepted and its hold is retried', async () => {
  for (const { client, caregiver } of await several(() => newPair(stack))) {
    const request = await cast.requestQuickCare(client);
    await race(
      client.call(jobRoutes.close, about(request)),
      client.call(quickCareRoutes.retryHold, about(request, {})),
      cast.acceptQuickCare(caregiver, request)
    );
  }
});

test('a session is cancelled just as it becomes missed', async () => {
  const bookings = await several(() => booked(stack, { hours: 1 }));
  const { start } = bookings[0].session;
  await stack.travelTo(minutesAfter(start, 29));
  for (const { client, session } of bookings) await cast.readSession(client, session);
  await race(
    fireTimersAt(minutesAfter(start, 30)),
    ...bookings.map(({ client, session }) => cast.cancelSession(client, session))
  );
});

test.each(['client', 'caregiver'])('a %s leaves just as their reminder is due', async (side) => {
  const bookings = await several(() => booked(stack, { hours: 30 }));
  const reminderAt = minutesAfter(bookings[0].session.start, -25 * 60);
  await stack.travelTo(minutesAfter(reminderAt, -1));
  for (const pair of bookings) await cast.readSession(pair[side], pair.session);
  // Each deletion stops here, with its member locked and its sessions not yet cancelled.
  const { finished } = await stack.database.transaction(async (tx) => {
    await tx.manager.query('LOCK TABLE logins IN SHARE MODE');
    const leavings = bookings.map((pair) => cast.deleteAccount(pair[side]));
    await sleep(500);
    const reminding = fireTimersAt(reminderAt);
    await sleep(500);
    return { finished: Promise.all([reminding, ...leavings]) };
  });
  await finished;

  for (const pair of bookings) {
    const staying = side === 'client' ? pair.caregiver : pair.client;
    expect((await cast.readSession(staying, pair.session)).status).toBe('cancelled');
    expect(await noticesOf(staying, 'session_reminder')).toEqual([]);
  }
});

test('a caregiver changes her name and her cover photo at once', async () => {
  for (const caregiver of await several(() => cast.newCaregiver(stack))) {
    await race(
      cast.renameMember(caregiver, 'Maya Lindqvist'),
      caregiver.call(caregiverRoutes.change, { body: { photoIds: [] } })
    );
  }
});

import * as cast from '@tendnest/dev/cast';
import { EventsService } from '@tendnest/server/platform';
import { expect, test } from 'vitest';
import { booked, hoursAhead, noticesOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();

test("no notice quotes a deleted family's job, also when listeners run in the opposite order", async () => {
  for (const listeners of stack.server.get(EventsService).listeners.values()) listeners.reverse();
  const title = 'Evenings with Zephyrine';
  const { client, caregiver } = await booked(stack, { title });
  await cast.applyTo(caregiver, await cast.postJob(client, { start: hoursAhead(stack, 9), title }));

  await cast.deleteAccount(client);

  expect(await noticesOf(caregiver, 'job_closed')).toHaveLength(1);
  expect(await noticesOf(caregiver, 'session_cancelled')).toHaveLength(1);
  expect(await tablesHolding(stack, ['Zephyrine', 'Whitlock'])).toEqual([]);
});

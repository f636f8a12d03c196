import * as cast from '@tendnest/dev/cast';
import { DAY_MS, memberOperatorRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { about, noticesOf, sessionsOf } from '../../support/bookings';
import { formatOneStackForFile } from '../../support/format-1';

const stack = await formatOneStackForFile({ inPlace: true });

test('a payee of release 1.0.0 is reminded while pay waits for her name, if she can answer', async () => {
  const operator = await cast.newOperator(stack);
  const maya = await cast.signInMember(stack, 'maya@example.com');
  const timesAskedAfter = async (days) => {
    await stack.advance(days * DAY_MS);
    const asked = await stack.database.manager.query(
      "SELECT FROM notifications WHERE user_id = $1 AND kind = 'payout_details_needed'",
      [maya.id]
    );
    return asked.length;
  };
  await stack.settle();
  expect(await noticesOf(maya, 'payout_details_needed')).toHaveLength(1);
  // Her last earnings fall due within two days, and nothing after them.
  expect([await timesAskedAfter(5), await timesAskedAfter(7)]).toEqual([2, 2]);

  const dana = await cast.signInMember(stack, 'dana@example.com');
  const [next] = await sessionsOf(maya);
  await cast.completeSession(stack, maya, await cast.readSession(dana, next));
  await stack.advance(2 * DAY_MS);
  await cast.suspendMember(operator, maya);
  expect(await timesAskedAfter(4)).toBe(2);

  await operator.call(memberOperatorRoutes.reinstate, about(maya, { reason: 'A mistake.' }));
  await cast.setUpPayouts(await cast.signInMember(stack, maya.email));
  expect(await timesAskedAfter(4)).toBe(2);
});

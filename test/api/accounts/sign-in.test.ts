import { newMember, newOperator } from '@tendnest/dev/cast';
import { Notifications } from '@tendnest/server/modules/notifications';
import { DAY_MS, meRoutes, notificationRoutes, operatorRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

test('members and operators sign in again after months away', async () => {
  const member = await newMember(stack, { role: 'client' });
  const operator = await newOperator(stack);
  await stack.database.transaction((tx) =>
    stack.server
      .get(Notifications)
      .send(tx, [member.id], {
        kind: 'hello',
        title: 'Hello',
        body: 'There',
        subject: { type: 'cards' },
        urgent: true,
      })
  );
  for (const days of [1, 200]) {
    await stack.advance(days * DAY_MS);
    expect(await member.call(meRoutes.read)).toMatchObject({ role: 'client' });
  }
  expect((await member.call(notificationRoutes.list)).items).toHaveLength(1);
  expect((await operator.call(operatorRoutes.auditLog)).items).toHaveLength(2);
});

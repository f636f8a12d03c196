import * as cast from '@tendnest/dev/cast';
import { Stack } from '@tendnest/dev/stack';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';

async function onNewStack(work) {
  const stack = await Stack.start();
  await work(stack).finally(() => stack.stop());
}

test("a new stack has neither an earlier one's rows nor its changes to the schema", async () => {
  await onNewStack((stack) => cast.newMember(stack));
  await onNewStack(async ({ database }) => {
    expect(await database.rows(sql`SELECT id FROM users`)).toEqual([]);
    await database.rows(sql`ALTER TABLE users ADD shoe_size int`);
  });
  await onNewStack(async ({ database }) => {
    await expect(database.rows(sql`SELECT shoe_size FROM users`)).rejects.toThrow('does not exist');
  });
});

import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
await stack.database.rows(sql`CREATE TABLE tally AS SELECT 0 AS running_total`);
const total = async (from) => (await from.one(sql`SELECT running_total FROM tally`)).runningTotal;

test('simultaneous transactions lose no update', async () => {
  const before = await total(stack.database);
  const increment = async (tx) => {
    await tx.lock('tally');
    await tx.rows(sql`UPDATE tally SET running_total = ${(await total(tx)) + 1}`);
  };
  await Promise.all(Array.from({ length: 100 }, () => stack.database.transaction(increment)));
  expect(await total(stack.database)).toBe(before + 100);
});

test('a failed transaction writes nothing and tells nobody', async () => {
  const before = await total(stack.database);
  const tell = vi.fn();
  const failing = stack.database.transaction(async (tx) => {
    await tx.rows(sql`UPDATE tally SET running_total = -1`);
    tx.afterCommit(tell);
    await tx.rows(sql`SELECT 1 / ${0}`);
  });
  await expect(failing).rejects.toThrow('division by zero');
  await stack.settle();
  expect(await total(stack.database)).toBe(before);
  expect(tell).not.toHaveBeenCalled();
});

import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FairQueue } from './fair-queue';

/** Queues one task per letter, all at once, and tells what became of them. */
async function flood(limits, members) {
  const queue = new FairQueue({ ...limits, refusal: () => new Error('full') });
  const started = [];
  const running = [];
  const most = { running: 0, runningEach: 0 };
  const outcomes = await Promise.allSettled(
    [...members].map((member, index) =>
      queue.run(member, async () => {
        started.push(index);
        most.running = Math.max(most.running, running.push(member));
        most.runningEach = Math.max(most.runningEach, running.filter((m) => m === member).length);
        await nextTurn();
        running.splice(running.indexOf(member), 1);
      })
    )
  );
  const refused = [...members].filter((_, index) => outcomes[index].status === 'rejected');
  return { started, order: started.map((index) => members[index]).join(''), refused, most };
}

test('a latecomer waits only for the task that is running', async () => {
  const { order } = await flood({ running: 1, runningEach: 1, waiting: 10 }, 'aaaaabbc');
  expect(order).toBe('abcabaaa');
});

test('a full queue refuses the member who filled it', async () => {
  const { order, refused } = await flood({ running: 1, runningEach: 1, waiting: 3 }, 'aaaaabc');
  expect(refused).toEqual(['a', 'a', 'a']);
  expect(order).toBe('abca');
});

test('a queue that many have filled refuses the newcomer', async () => {
  const { refused } = await flood({ running: 1, runningEach: 1, waiting: 2 }, 'abcd');
  expect(refused).toEqual(['d']);
});

test('a task that fails frees its place', async () => {
  const queue = new FairQueue({ running: 1, runningEach: 1, waiting: 1, refusal: Error });
  const failing = queue.run('a', () => Promise.reject(new Error('broken')));
  const next = queue.run('a', async () => 'done');
  await expect(failing).rejects.toThrow('broken');
  expect(await next).toBe('done');
});

test("any flood keeps the limits and each member's order, and every task gets an answer", () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  return fc.assert(
    fc.asyncProperty(
      fc.record({ running: upTo(4), runningEach: upTo(3), waiting: upTo(12) }),
      fc.array(fc.constantFrom(...'abcd'), { maxLength: 30, size: 'max' }),
      async (limits, members) => {
        const { started, refused, most } = await flood(limits, members);
        expect(most.running).toBeLessThanOrEqual(limits.running);
        expect(most.runningEach).toBeLessThanOrEqual(limits.runningEach);
        expect(started.length + refused.length).toBe(members.length);
        expect(started.length).toBeLessThanOrEqual(limits.running + limits.waiting);
        expect(started.length).toBeGreaterThanOrEqual(Math.min(members.length, limits.waiting + 1));
        for (const member of 'abcd') {
          const own = started.filter((index) => members[index] === member);
          expect(own).toEqual(own.toSorted((a, b) => a - b));
        }
      }
    ),
    { seed: 14 }
  );
});

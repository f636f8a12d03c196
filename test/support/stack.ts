import { Stack } from '@tendnest/dev/stack';
import { afterAll, expect } from 'vitest';
import { kindsOpeningNothing } from './notification-landings';

/** A running server with an empty database, stopped when the file's tests end. */
export async function stackForFile(options) {
  const stack = await Stack.start(options);
  afterAll(async () => {
    // Checked for every file, so that a new kind of notification is caught by its own tests.
    const deadEnds = await kindsOpeningNothing(stack).finally(() => stack.stop());
    expect(deadEnds, 'Notifications that open nothing').toEqual([]);
  });
  return stack;
}

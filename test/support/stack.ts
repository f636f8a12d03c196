import { Stack } from '@tendnest/dev/stack';
import { afterAll } from 'vitest';

/** A running server with an empty database, stopped when the file's tests end. */
export async function stackForFile(options) {
  const stack = await Stack.start(options);
  afterAll(() => stack.stop());
  return stack;
}

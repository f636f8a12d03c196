import { z } from 'zod';
import type { Route } from './route';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** `true` on the answer to a key that had been used already. */
export const REPLAYED_HEADER = 'Idempotent-Replayed';

export const idempotencyKeyField = z
  .string()
  .regex(/^[ -~]{1,255}$/, `An ${IDEMPOTENCY_HEADER} is 1 to 255 ASCII characters`);

/** The code of the 409 that says that an earlier request with this key went through. */
export const ALREADY_SAVED = 'already_saved';

export function isSignedInJsonWrite({ method, access, consumes }: Route): boolean {
  return method !== 'GET' && access !== 'public' && !consumes;
}

/** Whether the server carries it out only once per key. */
export function runsOncePerKey(route: Route): boolean {
  return isSignedInJsonWrite(route) && !route.repeatable;
}

import { z } from 'zod';
import { ANY_MEMBER, defineRoute, type Route, type RouteReply } from './route';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** `true` on the answer to a key that had been used already. */
export const REPLAYED_HEADER = 'Idempotent-Replayed';

export const idempotencyKeyField = z
  .string()
  .regex(/^[ -~]{1,255}$/, `An ${IDEMPOTENCY_HEADER} is 1 to 255 ASCII characters`);

/** The code of the 409 that says that an earlier request with this key went through. */
export const ALREADY_SAVED = 'already_saved';

/** The app's code for a write that went through, though its form has changed or gone since. */
export const WENT_THROUGH = 'went_through';

/** A route of its own and not a header, which an older server would ignore and so do the write. */
export const writeCheckRoute = defineRoute({
  method: 'POST',
  path: '/me/write-check',
  summary: 'What became of the write with this idempotency key. It carries nothing out',
  access: ANY_MEMBER,
  repeatable: 'look-up',
  body: z.object({ key: idempotencyKeyField }),
  response: z.object({
    /** `unused` also after a refusal or a day. `saved` went through, but has no answer to give. */
    status: z.enum(['unused', 'saved', 'answered']),
    /** With `answered`: the write's reply, where its route has one. */
    answer: z.unknown().optional(),
  }),
});
export type WriteOutcome = RouteReply<typeof writeCheckRoute>;

export function isSignedInJsonWrite({ method, access, consumes }: Route): boolean {
  return method !== 'GET' && access !== 'public' && !consumes;
}

/** Whether the server carries it out only once per key. */
export function runsOncePerKey(route: Route): boolean {
  return isSignedInJsonWrite(route) && !route.repeatable;
}

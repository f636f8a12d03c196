import type { Route } from '@tendnest/shared';
import type { Caller } from '../http/callers.service';

/** A validated request that carries an idempotency key. */
export interface KeyedWrite {
  caller: Caller;
  route: Route;
  url: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  key: string;
  isKeyInBody: boolean;
}

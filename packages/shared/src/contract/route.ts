import type { z } from 'zod';

/** A newcomer has signed in but not yet chosen between client and caregiver. */
export type CallerRole = 'newcomer' | 'client' | 'caregiver' | 'operator';

export const ANY_MEMBER = ['newcomer', 'client', 'caregiver'] as const;
export const EITHER_SIDE = ['client', 'caregiver'] as const;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  access: 'public' | readonly CallerRole[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without this or `produces`, the route answers 204. */
  response?: z.ZodType;
  /** The request's media type, where it is not JSON. */
  consumes?: string;
  /** The reply's media type, where it is not JSON. */
  produces?: string;
  /**
   * A write that runs afresh whatever its idempotency key, because it checks on a payment, ends the
   * sign-in, or hands out a secret that must not be stored. A `look-up` changes nothing at all.
   */
  repeatable?: true | 'look-up';
  /** For a write that makes one more of something each time: what its senders call that. */
  adds?: string;
  /** A field of the body that serves as an idempotency key. */
  keyField?: string;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends, in wire form: money as "60.00", instants as ISO text. */
export type RouteRequest<R extends Route> = { [P in keyof R & Part]: z.input<R[P]> };
/** What a caller receives, in wire form. */
export type RouteReply<R extends Route> = R extends { response: infer S } ? z.input<S> : void;
/** What the server's handler receives: money in cents, instants as dates. */
export type RouteInput<R extends Route> = { [P in keyof R & Part]: z.output<R[P]> };
/** What the server's handler returns. */
export type RouteOutput<R extends Route> = R extends { response: infer S } ? z.output<S> : void;

export function routeUrl(
  route: Route,
  request: { params?: unknown; query?: unknown } = {}
): string {
  const params = new Map(Object.entries(request.params ?? {}));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params.get(name)))
  );
  const pairs = Object.entries(request.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

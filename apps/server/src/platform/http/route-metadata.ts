import type { Route } from '@tendnest/shared';

export const ROUTE = Symbol('route');

export function routeOf(handler: object): Route | undefined {
  return Reflect.getMetadata(ROUTE, handler);
}

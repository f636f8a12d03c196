import { routeUrl, type Route } from '@tendnest/shared';
import type { Settings } from '../config/settings';
import { Refusal } from './refusal';

/** The address at which a browser or a calendar reaches one of the server's own routes. */
export function publicLink({ values }: Settings, route: Route, params: object = {}): string {
  if (!values.PUBLIC_URL) {
    throw Refusal.unavailable('links_not_set_up', "Links aren't set up on this server yet.");
  }
  return values.PUBLIC_URL + routeUrl(route, { params });
}

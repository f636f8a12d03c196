import {
  HOME_PARTS,
  homeRoute,
  meRoutes,
  routeUrl,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@tendnest/shared';
import { heldReplies } from './cache';
import { call } from './client';

/** For fewer, the server would mostly work out what nobody asked for. */
const FEWEST_TOGETHER = 3;

type Home = RouteReply<typeof homeRoute>;

let gathering: { reads: number; home: Promise<Home | undefined> } | undefined;

async function readGathered(): Promise<Home | undefined> {
  await new Promise<void>((resolve) => setTimeout(resolve, 0));
  const { reads = 0 } = gathering ?? {};
  gathering = undefined;
  const isClient = heldReplies(meRoutes.read)[0]?.role === 'client';
  return isClient && reads >= FEWEST_TOGETHER ? call(homeRoute) : undefined;
}

/** Sends a read. Those of Home that are asked for in the same moment share one request. */
export async function sendRead<R extends Route>(
  route: R,
  request: Partial<RouteRequest<R>>
): Promise<RouteReply<R>> {
  const part = HOME_PARTS.get(routeUrl(route, request as object));
  if (!part) return call(route, request);
  gathering ??= { reads: 0, home: readGathered() };
  gathering.reads++;
  const home = await gathering.home;
  return home ? (home[part] as RouteReply<R>) : call(route, request);
}

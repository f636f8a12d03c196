import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Route, RouteReply, RouteRequest } from '@tendnest/shared';
import { useEffect } from 'react';
import { applyAmendment, showAtOnce, type Amendment } from './amendments';
import { call, writeTries } from './client';
import { outdate } from './outdating';
import type { Ask } from './reads';
import type { Topic } from './topics';

type Order<R extends Route> = keyof RouteRequest<R> extends never ? void : RouteRequest<R>;

interface WriteRules<R extends Route> {
  /** Outdated afterwards, on this phone and on the member's others. */
  changes: readonly Topic[];
  /** What shows before the server answers, and is undone if it refuses. */
  atOnce?: (order: Order<R>) => Amendment[];
  /** What the reply tells of reads, so that they need not wait for their refresh. */
  fromReply?: (reply: RouteReply<R>) => Amendment[];
}

interface Writer<R extends Route> {
  (): UseMutationResult<RouteReply<R>, Error, Order<R>>;
  /** The same write, from outside a component. */
  send(order: Order<R>): Promise<RouteReply<R>>;
}

const declaredChanges = new Map<string, readonly Topic[]>();

const nameOf = ({ method, path }: { method: string; path: string }): string => `${method} ${path}`;

export function changesOf(route: { method: string; path: string }): readonly Topic[] {
  return declaredChanges.get(nameOf(route)) ?? [];
}

/** Makes the hook that writes through a route. */
export function writes<R extends Route>(
  route: R,
  { changes, atOnce, fromReply }: WriteRules<R>
): Writer<R> {
  declaredChanges.set(nameOf(route), [...changesOf(route), ...changes]);
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Nothing stops the next tap on what showed at once, so these take turns and the last wins. */
  function inTurn(request: () => Promise<RouteReply<R>>): Promise<RouteReply<R>> {
    const turn = lastTurn.then(request, request);
    lastTurn = turn;
    return turn;
  }

  async function send(order: Order<R>): Promise<RouteReply<R>> {
    const request = (): Promise<RouteReply<R>> => call(route, order as Ask<R>);
    const expected = atOnce?.(order) ?? [];
    try {
      const reply = await (expected.length > 0 ? showAtOnce(expected, inTurn(request)) : request());
      fromReply?.(reply).forEach(applyAmendment);
      return reply;
    } finally {
      // After a refusal too: it often means that the screen was behind.
      outdate({ topics: changes });
    }
  }

  function useWrite(): UseMutationResult<RouteReply<R>, Error, Order<R>> {
    useEffect(() => () => writeTries.leave(route), []);
    return useMutation({ mutationFn: send });
  }

  return Object.assign(useWrite, { send });
}

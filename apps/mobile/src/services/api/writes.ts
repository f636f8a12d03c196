import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Route, RouteReply, RouteRequest } from '@tendnest/shared';
import { useEffect } from 'react';
import { applyAmendment, showAtOnce, type Amendment } from './amendments';
import { call, writeTries } from './client';
import { refuseUntappedWrite } from './lostReplies';
import { outdate } from './outdating';
import type { Ask } from './reads';
import { useSender, watchEdits, type Sender } from './senders';
import type { Topic } from './topics';

type Order<R extends Route> = keyof RouteRequest<R> extends never ? void : RouteRequest<R>;

interface WriteRules<R extends Route> {
  /** Outdated afterwards, on this phone and on the member's others. */
  changes: readonly Topic[];
  /** What shows before the server answers, and is undone if it refuses. */
  atOnce?: (order: Order<R>) => Amendment[];
  /** What the reply tells of reads, so that they need not wait for their refresh. */
  fromReply?: (reply: RouteReply<R>) => Amendment[];
  /** Its screen shows an unknown outcome itself, so a lost reply is not waited for. */
  showsUnknown?: boolean;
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
  { changes, atOnce, fromReply, showsUnknown }: WriteRules<R>
): Writer<R> {
  declaredChanges.set(nameOf(route), [...changesOf(route), ...changes]);
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Nothing stops the next tap on what showed at once, so these take turns and the last wins. */
  function inTurn(request: () => Promise<RouteReply<R>>): Promise<RouteReply<R>> {
    const turn = lastTurn.then(request, request);
    lastTurn = turn;
    return turn;
  }

  async function send(order: Order<R>, sender?: Sender): Promise<RouteReply<R>> {
    if (sender) refuseUntappedWrite();
    const expected = atOnce?.(order) ?? [];
    const ifLost = sender && {
      sender,
      sentAt: Date.now(),
      isEdited: watchEdits(sender),
      // A turn that waited would hold the next ones back, to be sent later by surprise.
      mayWait: !showsUnknown && expected.length === 0,
    };
    const request = (): Promise<RouteReply<R>> => call(route, order as Ask<R>, { ifLost });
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
    const sender = useSender();
    useEffect(() => () => writeTries.leave(route), []);
    return useMutation({ mutationFn: (order) => send(order, sender) });
  }

  return Object.assign(useWrite, { send });
}

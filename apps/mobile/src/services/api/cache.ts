import {
  focusManager,
  QueryCache,
  QueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Route, type RouteReply } from '@tendnest/shared';
import { AppState } from 'react-native';
import { onSignOut } from '../storage/signIn';
import { isWithheld } from './failure';
import type { Topic } from './topics';

/** How long an answer is used without asking again, unless something outdates it. */
export const FRESH_FOR = {
  /** A price, badge or offer that is about to be acted on. */
  once: 0,
  /** Others can change it without this phone being told. */
  seconds: 15 * SECOND_MS,
  /** Every change is announced, or hardly matters. */
  minutes: 5 * MINUTE_MS,
  hour: HOUR_MS,
};
type Freshness = keyof typeof FRESH_FOR;

/** The part of a reply that a family lends to its caregiver, such as its address. */
interface PrivateDetails<Reply> {
  /** When the care that they were lent for ends. Nothing, if this reply holds none. */
  neededUntil(reply: Reply): string | null | undefined;
  /** Left out where nothing of the reply may stay. */
  without?(reply: Reply): Reply;
}

export interface ReadRules<Reply> {
  shows: readonly Topic[];
  /** `seconds` unless given. */
  fresh?: Freshness;
  /**
   * For a search that others can fill without this phone being told. People give up on "nothing
   * found", so such an answer is never reused, and goes with the last screen that showed it.
   */
  foundNothing?(reply: Reply): boolean;
  /** The path parameter that names its one subject. */
  about?: string;
  /** For what changes with time alone: how often it is read again while on screen. */
  everyMs?: number;
  /** Shows the last answer while a changed request loads. */
  keepPrevious?: boolean;
  /** Kept on the phone, so that it reads after a cold start with no network. */
  offline?: boolean;
  privateDetails?: PrivateDetails<Reply>;
  /** For a reply that also answers another read. */
  onReply?(reply: Reply): void;
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (isWithheld(error)) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: { retry: false },
    // A write is never held back to be sent later by surprise: it fails with "You're offline".
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onSignOut(() => queryClient.clear());

focusManager.setEventListener((setFocused) => {
  const watch = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => watch.remove();
});

type DeclaredRead = ReadRules<unknown> & { route: Route };

const declaredReads = new Map<unknown, DeclaredRead>();

export function declareRead<R extends Route>(route: R, rules: ReadRules<RouteReply<R>>): void {
  declaredReads.set(route.path, { ...rules, route });
}

export function rulesOf({ queryKey }: { queryKey: QueryKey }): DeclaredRead | undefined {
  return declaredReads.get(queryKey[0]);
}

export function hasFoundNothing(query: Pick<Query, 'queryKey' | 'state'>): boolean {
  const { data } = query.state;
  return data !== undefined && rulesOf(query)?.foundNothing?.(data) === true;
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  const isLeft = type === 'observerRemoved' && query.getObserversCount() === 0;
  if (isLeft && hasFoundNothing(query)) queryClient.getQueryCache().remove(query);
});

export function keyOf(route: Route, request: object = {}): QueryKey {
  return [route.path, request];
}

/** Those that hold an answer. */
export function newestFirst(queries: Query[]): Query[] {
  return queries
    .filter(({ state }) => state.data !== undefined)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
}

/** The answers to these routes that the phone holds, the newest first. */
export function heldReplies<Routes extends Route[]>(
  ...routes: Routes
): RouteReply<Routes[number]>[] {
  const held = routes.flatMap(({ path }) =>
    queryClient.getQueryCache().findAll({ queryKey: [path] })
  );
  return newestFirst(held).map(({ state }) => state.data as RouteReply<Routes[number]>);
}

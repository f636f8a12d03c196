import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  moneyText,
  SECOND_MS,
  serviceRoutes,
  type Page,
  type Route,
  type RouteReply,
} from '@tendnest/shared';
import { useEffect } from 'react';
import { toast } from '@/kit/Toasts';
import { call, queryClient, writeTries, type Sent } from './client';

export type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;

export function useRead<R extends Route>(
  route: R,
  request?: Sent<R>,
  options?: Pick<UseQueryOptions<RouteReply<R>>, 'placeholderData'>
): UseQueryResult<RouteReply<R>> {
  return useQuery({
    queryKey: ['read', route.path, request],
    queryFn: () => call(route, request),
    ...options,
  });
}

/** A paged route's items so far. */
export function usePages<R extends Route>(
  route: R,
  request?: Sent<R>
): UseInfiniteQueryResult<ItemOf<R>[]> {
  const { query } = (request ?? {}) as { query?: object };
  return useInfiniteQuery({
    queryKey: ['read', route.path, request, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      call(route, { ...request, query: { ...query, cursor } } as Sent<R>) as Promise<
        Page<ItemOf<R>>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** The payment provider answers a moment after the server has. */
const PROVIDER_LAG_MS = 2 * SECOND_MS;

const reload = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ['read'] });

/** A write. It announces `done` or the refusal, and either way reloads what is on screen. */
export function useAction<R extends Route>(
  route: R,
  done: string | ((reply: RouteReply<R>) => Parameters<typeof toast>)
): UseMutationResult<RouteReply<R>, Error, Sent<R>> {
  useEffect(() => () => writeTries.leave(route), [route]);
  return useMutation({
    mutationFn: (request: Sent<R>) => call(route, request),
    onSuccess: (reply) => (typeof done === 'string' ? toast(done) : toast(...done(reply))),
    // A dialog shows its own refusal, beside what was typed.
    onError: ({ message }) => document.querySelector('dialog[open]') ?? toast(message, 'error'),
    onSettled() {
      setTimeout(reload, PROVIDER_LAG_MS);
      return reload();
    },
  });
}

/** Writes an amount in the deployment's currency. */
export function useMoney(): (amount: string) => string {
  const { data } = useQuery({
    queryKey: ['deployment'],
    queryFn: () => call(serviceRoutes.deployment),
    staleTime: Infinity,
  });
  return (amount) => (data ? moneyText(amount, data.currency) : amount);
}

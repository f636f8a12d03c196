import { hashKey, type DehydratedState } from '@tanstack/react-query';
import type { Page } from '@tendnest/shared';
import { rulesOf } from '../api/cache';

export type SavedRead = DehydratedState['queries'][number] & { etag?: string };

/** Release 1.0.0 saved a list page by page. */
function asOnePage(saved: unknown): unknown {
  const { pages } = saved as { pages: Page<unknown>[] };
  return { ...pages.at(-1), items: pages.flatMap(({ items }) => items) };
}

/** A read that another version of the app saved, unless it no longer fits its contract. */
export function upgradeRead({
  queryKey: [path, request, paged],
  state,
  dehydratedAt,
}: SavedRead): SavedRead[] {
  const queryKey = [path, request];
  const data = paged ? asOnePage(state.data) : state.data;
  if (!rulesOf({ queryKey })?.route.response?.safeParse(data).success) return [];
  return [{ queryKey, queryHash: hashKey(queryKey), dehydratedAt, state: { ...state, data } }];
}

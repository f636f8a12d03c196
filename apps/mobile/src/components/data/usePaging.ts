import type { FlashListProps } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { Page } from '@tendnest/shared';
import { useEffect } from 'react';
import type { PagedResult } from '@/services';

export interface Paging {
  hasMore: boolean;
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
  /** For the list, so that a refresh reaches as far as the reader has. */
  viewProps: Pick<FlashListProps<unknown>, 'viewabilityConfig' | 'onViewableItemsChanged'>;
}

const AT_A_GLANCE = { minimumViewTime: 0 };

/** `rowsUpTo` is for a list that does not show its rows one by one from the top. */
export function usePaging(
  { data, readMore, setRowsReached }: PagedResult<Page<unknown>>,
  rowsUpTo = (index: number): number => index + 1
): Paging {
  const cursor = data?.nextCursor;
  const more = useMutation<void, Error, string>({ mutationFn: readMore });
  const isForThisEnd = more.variables === cursor;
  const isLoading = isForThisEnd && more.isPending;
  useEffect(() => () => setRowsReached(0), [setRowsReached]);

  return {
    hasMore: Boolean(cursor),
    isLoading,
    error: isForThisEnd ? more.error : null,
    loadMore() {
      if (cursor && !isLoading) more.mutate(cursor);
    },
    viewProps: {
      viewabilityConfig: AT_A_GLANCE,
      onViewableItemsChanged({ viewableItems }) {
        const reached = viewableItems.map(({ index }) => rowsUpTo(index ?? 0));
        // A covered list sees nothing, and still comes back where it was.
        if (reached.length > 0) setRowsReached(Math.max(...reached));
      },
    },
  };
}

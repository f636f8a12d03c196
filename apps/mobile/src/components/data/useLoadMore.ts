import { useEffect, useState } from 'react';
import type { Reading } from './Loaded';

export interface PagedReading<Item> extends Reading<{ items: Item[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/**
 * What a list calls on reaching its end. A refresh and a fetch of the next page cancel each other, and the
 * list reports its end only once, so the wish for more is kept until the list has grown.
 */
export function useLoadMore({
  data,
  error,
  hasNextPage,
  isFetching,
  fetchNextPage,
}: PagedReading<unknown>): () => void {
  const length = data?.items.length;
  const [lengthAtEnd, setLengthAtEnd] = useState<number>();
  const isDue = hasNextPage && length === lengthAtEnd && !isFetching && !error;
  useEffect(() => {
    if (isDue) fetchNextPage();
  }, [isDue, fetchNextPage]);
  return () => setLengthAtEnd(length);
}

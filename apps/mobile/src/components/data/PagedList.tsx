import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Page } from '@tendnest/shared';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import type { PagedResult } from '@/services';
import { GUTTER } from '@/theme';
import { Loaded } from './Loaded';
import { MoreRows } from './MoreRows';
import { Skeleton } from './Skeleton';
import { usePaging } from './usePaging';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'
> {
  query: PagedResult<Page<Item>>;
  empty: ReactNode;
  /** Scrolls with the list, and stays while it loads, fails or is empty. */
  header?: ReactElement;
  /** Follows the very last row. */
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList crashes in reporting what is in view if its rows become undefined. */
const NO_ROWS: never[] = [];

const idOf = (item: { id?: string }, index: number): string => item.id ?? String(index);

/**
 * The list keeps the first row in view where it is, by its key. The top row's key is its place, so
 * that a reader at the top sees a new row arrive, and one further down sees nothing move.
 */
const TOP_ROW = 'top';

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

export function PagedList<Item extends object>({
  query,
  empty,
  header,
  footer,
  keyExtractor = idOf,
  ...list
}: Props<Item>): ReactElement {
  const refreshControl = <RefreshControl {...usePullToRefresh()} />;
  const paging = usePaging(query);
  const keyOf = useCallback(
    (item: Item, index: number) => (index === 0 ? TOP_ROW : keyExtractor(item, index)),
    [keyExtractor]
  );
  const instead = <Loaded query={query}>{() => empty}</Loaded>;
  // A list cannot centre its empty state, as every other screen does.
  if (!header && !footer && !query.data?.items.length && !paging.hasMore) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.alone]}
      >
        {instead}
      </ScrollView>
    );
  }
  const more = paging.isLoading ? (
    <Skeleton cards={1} />
  ) : (
    <MoreRows paging={paging} label="Show more" />
  );
  const below = paging.hasMore ? more : footer;
  return (
    <FlashList
      data={query.data?.items ?? NO_ROWS}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={instead}
      ListFooterComponent={below ? <View style={styles.more}>{below}</View> : null}
      onEndReached={paging.loadMore}
      onEndReachedThreshold={1}
      {...paging.viewProps}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingHorizontal: GUTTER, paddingBottom: 24 },
  gap: { height: 12 },
  header: { gap: 12, paddingBottom: 12 },
  alone: { flexGrow: 1 },
  more: { paddingTop: 12 },
});

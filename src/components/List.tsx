import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useTheme } from '../themes/ThemeProvider';
import { QueryFallback, StaleDataNotice, type QueryStatus } from './QueryState';
import { useContentPadding } from './Screen';
import { SkeletonCards, SkeletonRows } from './Skeleton';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface PagedQueryStatus extends QueryStatus {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface ListProps<Item> {
  /** A query or an infinite query. Its next page loads near the end of the list. */
  query: PagedQueryStatus;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Shown when the query has data but `items` is empty. */
  empty: ReactElement | null;
  header?: ReactNode;
  footer?: ReactNode;
  /** Renders the items as rows of one card, not as separate cards. */
  isGrouped?: boolean;
  /** Replaces the query's refetch on pull to refresh. */
  onRefresh?: RefreshHandler;
}

/** A virtualized list inside a `ScreenFrame`, with every state of its query. */
export function List<Item>({
  query,
  items,
  getKey,
  renderItem,
  empty,
  header,
  footer,
  isGrouped = false,
  onRefresh = query.refetch,
}: ListProps<Item>): ReactElement {
  const { t } = useTranslation('components');
  const { colors } = useTheme();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  const getItemClasses = (index: number): string =>
    isGrouped
      ? clsx(
          'bg-surface px-4',
          index === 0 && 'rounded-t-card pt-1.5',
          index === items.length - 1 && 'rounded-b-card pb-1.5',
        )
      : clsx(index > 0 && 'pt-3');

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.error) {
      query.fetchNextPage?.();
    }
  };

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View className={getItemClasses(index)}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={<ListHeader query={query}>{header}</ListHeader>}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryFallback
            query={query}
            skeleton={isGrouped ? <SkeletonRows /> : <SkeletonCards />}
          />
        ) : (
          empty
        )
      }
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label={t('loading')}
              color={colors.primary}
            />
          )}
          {footer}
        </View>
      }
      onEndReached={loadNextPage}
      windowSize={7}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
    />
  );
}

function ListHeader({
  query,
  children,
}: {
  query: QueryStatus;
  children: ReactNode;
}): ReactElement {
  // The empty last child turns the gap into spacing below the header, unless the header is empty.
  return (
    <View className="gap-3">
      <StaleDataNotice query={query} />
      {children}
      <View />
    </View>
  );
}

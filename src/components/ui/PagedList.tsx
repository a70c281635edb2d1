import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { List, type ListProps } from './List';
import { SkeletonList } from './Skeleton';

/** The result of an RTK Query infinite query hook whose pages are `{items, nextCursor}`. */
export interface PagedQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

export interface PagedListProps<Item> extends Omit<
  ListProps<Item>,
  'items' | 'onRefresh' | 'onEndReached'
> {
  query: PagedQuery<Item>;
  /** One item's skeleton. */
  skeleton?: ReactNode;
}

/** A server list in every state: loading, failed, empty, loaded, and loading more. */
export function PagedList<Item>({
  query,
  skeleton,
  empty,
  footer,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items) ?? [],
    [currentData],
  );

  function renderEmpty() {
    if (currentData) return empty;
    if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
    return <SkeletonList>{skeleton}</SkeletonList>;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <SkeletonList count={2}>{skeleton}</SkeletonList>;
    if (!hasNextPage) return currentData && footer;
    if (!error) return null;
    return <Button variant="plain" label={t('common.loadMore')} onPress={fetchNextPage} />;
  }

  return (
    <List
      {...listProps}
      items={items}
      empty={renderEmpty()}
      footer={renderFooter()}
      onRefresh={refetch}
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
    />
  );
}

// A virtualized list of a paged query, with pull to refresh and its loading, empty and error states.

import type { Page } from '@spokewatch/shared';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { LoadingState } from './LoadingState';
import { QueryFallback } from './QueryFallback';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Completes "Couldn't load …", such as `your rides`. It also labels the list. */
  subject: string;
  renderItem: ListRenderItem<Item>;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function PagedList<Item extends { id: string }>({
  query,
  subject,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactElement {
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data]
  );
  const contentStyle = useScrollContentStyle(spacing.md);
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return <LoadingState />;
    }
    return query.hasNextPage ? (
      <Button label="Load more" variant="plain" onPress={loadNextPage} />
    ) : null;
  }

  return (
    <FlatList
      accessibilityLabel={subject}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      // After a failure only the button retries. The footer's change of height would trigger this again.
      onEndReached={
        query.isError || query.isFetching ? undefined : loadNextPage
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        items ? emptyState : <QueryFallback query={query} subject={subject} />
      }
      ListFooterComponent={renderFooter()}
    />
  );
}

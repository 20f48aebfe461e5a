import type { FlatListProps } from 'react-native';
import type { PagingState, QueryState } from './QueryState';

import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../controls/Button';
import { useRefreshControl } from '../layout/useRefreshControl';
import { LastUpdated } from './LastUpdated';
import { QueryFallback } from './QueryView';

interface QueryListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: QueryState & Partial<PagingState>;
  items: readonly Item[] | undefined;
}

/** A virtualised list of a query's items, with pull to refresh. An infinite query loads more near the end. */
export function QueryList<Item>({
  query,
  items = [],
  ListEmptyComponent,
  ListFooterComponent,
  ...props
}: QueryListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const loadNextPage = () => void query.fetchNextPage?.();
  const canLoadAutomatically = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const loadMoreButton = (
    <Button variant="text" label="Load more" isLoading={query.isFetchingNextPage} onPress={loadNextPage} />
  );

  return (
    <>
      <LastUpdated query={query} />
      <FlatList
        data={items}
        refreshControl={refreshControl}
        onEndReached={canLoadAutomatically ? loadNextPage : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={query.data === undefined ? <QueryFallback query={query} /> : ListEmptyComponent}
        ListFooterComponent={query.hasNextPage ? loadMoreButton : ListFooterComponent}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

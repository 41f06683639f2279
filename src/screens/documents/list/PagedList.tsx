import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useEffect, useRef, useState} from 'react';
import {ActivityIndicator, RefreshControl, StyleSheet, View} from 'react-native';
import {Button, ErrorState, ScrollScreen, SkeletonList} from '../../../components';
import {ListCell} from '../../../components/ListCell';
import type {DocumentListResult} from '../../../hooks/useServerDocuments';
import {SCREEN_MARGIN, useColors} from '../../../theme';

/** New rows at the top must become visible, so the list does not scroll to keep the old ones. */
const FIXED_SCROLL_POSITION = {disabled: true};

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
> {
  list: DocumentListResult;
  /** The list scrolls to the top when this value changes. */
  scrollKey?: unknown;
  /** The space below the last row. */
  bottomInset: number;
}

function PagingFooter({list}: {list: DocumentListResult}): ReactElement | null {
  const colors = useColors();
  if (!list.hasMore) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {list.error ? (
        <Button
          title="Couldn’t load more. Retry"
          variant="text"
          size="small"
          onPress={list.loadMore}
        />
      ) : (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading more"
          color={colors.textSecondary}
        />
      )}
    </View>
  );
}

/** Fills the screen while `list` has no rows: a skeleton, the failure or `emptyState`. */
export function ListPlaceholder({
  list,
  emptyState,
  bottomInset = SCREEN_MARGIN,
}: {
  list: DocumentListResult;
  emptyState: ReactNode;
  bottomInset?: number;
}): ReactElement {
  return (
    <ScrollScreen
      onRefresh={list.refreshList}
      contentStyle={[styles.placeholder, {paddingBottom: bottomInset}]}>
      {list.isLoading && <SkeletonList rowCount={6} />}
      {!list.isLoading &&
        (list.error ? (
          <ErrorState
            title="Couldn’t load the documents"
            error={list.error}
            onRetry={list.refreshList}
          />
        ) : (
          emptyState
        ))}
    </ScrollScreen>
  );
}

/** A virtualised list with pull to refresh that loads further pages of `list` near its end. */
export function PagedList<Item>({
  list,
  scrollKey,
  bottomInset,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const colors = useColors();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollKey]);

  async function refreshWithSpinner(): Promise<void> {
    setIsRefreshing(true);
    await list.refreshList();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      CellRendererComponent={ListCell}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={<PagingFooter list={list} />}
      contentContainerStyle={{paddingBottom: bottomInset}}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshWithSpinner}
          colors={[colors.primary]}
          tintColor={colors.textSecondary}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {alignItems: 'center', padding: SCREEN_MARGIN},
  placeholder: {paddingTop: 12},
});

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useDevice';
import type { Read } from '@/hooks/useRead';

type Source = Pick<Read<unknown>, 'refetch' | 'loadMore'>;

function useScrolling(
  source: Source | undefined,
): Pick<ScrollViewProps, 'refreshControl' | 'keyboardShouldPersistTaps' | 'tabIndex'> {
  const [isRefreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  function refresh(): void {
    setRefreshing(true);
    void source?.refetch().finally(() => setRefreshing(false));
  }
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: source && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refresh}
        tintColor={colors.green}
        colors={[colors.green]}
      />
    ),
  };
}

/** A page's content in the gutter. With a `source`, it pulls to refresh. */
export function Scroll({ source, children }: { source?: Source; children: ReactNode }): ReactElement {
  return (
    <ScrollView {...useScrolling(source)} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'numColumns'> {
  source?: Source;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  render: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  empty?: ReactElement;
  /** What the items were chosen by. When it changes, the list starts again from the top. */
  selection?: string;
}

/** For content that can grow long: only what is in view is drawn, and older pages load at the end. */
export function LongList<Item>({
  source,
  items,
  keyOf,
  render,
  header,
  empty,
  selection,
  ...rest
}: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [selection]);
  return (
    <FlashList
      {...rest}
      {...useScrolling(source)}
      ref={list}
      drawDistance={200}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={styles.cell}>{render(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={source?.loadMore}
      // Otherwise a search would scroll to keep its old first result in view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.cells}
    />
  );
}

export function idOf({ id }: { id: string }): string {
  return id;
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  cells: { paddingHorizontal: space.lg - space.md / 2, paddingBottom: space.xl },
  cell: { flexGrow: 1, gap: space.md, padding: space.md / 2 },
});

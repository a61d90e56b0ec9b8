import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useLayoutEffect,
  type RefObject,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useDeferredValue,
  createContext,
  use,
  useReducer,
  useMemo,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { type Source, useScrolling } from './useScrolling';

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

const ListRef = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>>({ current: null });

/** FlashList throws when a row reports its size after the list has shrunk past it. */
function Cell({ index, onLayout, ...rest }: ViewProps & { index: number }): ReactElement {
  const list = use(ListRef);
  return <View {...rest} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />;
}

function List<Item>({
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
    <ListRef value={list}>
      <FlashList
        {...rest}
        {...useScrolling(source)}
        ref={list}
        // What is in view is drawn first.
        drawDistance={useDeferredValue(200, 0)}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={styles.cell}>{render(item, index)}</View>}
        ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
        ListEmptyComponent={empty}
        CellRendererComponent={Cell}
        onEndReached={source?.loadMore}
        // Otherwise a search would scroll to keep its old first result in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.cells}
      />
    </ListRef>
  );
}

/** For content that can grow long: only what is in view is drawn, and older pages load at the end. */
export function LongList<Item>(props: ListProps<Item>): ReactElement {
  // FlashList changes its own layout as it renders, so it crashes if React interrupts a deferred render of it.
  // Handing props on only once they are committed makes each of its renders run to the end.
  const [committed, commit] = useReducer((_earlier, latest: ListProps<Item>) => latest, props);
  useLayoutEffect(() => commit(props), [props]);
  return useMemo(() => <List {...committed} />, [committed]);
}

const styles = StyleSheet.create({
  cells: { paddingHorizontal: space.lg - space.md / 2, paddingBottom: space.xl },
  cell: { flexGrow: 1, gap: space.md, padding: space.md / 2 },
});

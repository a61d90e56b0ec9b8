import { startTransition, useOptimistic } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

export interface TabChoice<Key extends string> {
  labels: Record<Key, string>;
  chosen: Key;
  onChoose: (key: Key) => void;
}

interface Props<Key extends string> extends TabChoice<Key> {
  style: StyleProp<ViewStyle>;
  tabStyle: (isChosen: boolean) => StyleProp<ViewStyle>;
  children: (key: Key, isChosen: boolean) => ReactNode;
}

/** The tabs inside a page, however they are drawn. */
export function TabRow<Key extends string>({
  labels,
  chosen,
  onChoose,
  style,
  tabStyle,
  children,
}: Props<Key>): ReactElement {
  // The tapped tab is marked at once, and what it chooses follows when it is drawn.
  const [marked, mark] = useOptimistic(chosen);
  const choose = (key: Key): void =>
    startTransition(() => {
      mark(key);
      onChoose(key);
    });
  return (
    <View role="tablist" style={style}>
      {(Object.keys(labels) as Key[]).map((key) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === marked}
          onPress={() => choose(key)}
          style={tabStyle(key === marked)}
        >
          {children(key, key === marked)}
        </Touchable>
      ))}
    </View>
  );
}

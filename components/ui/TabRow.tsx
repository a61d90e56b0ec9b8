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
  return (
    <View role="tablist" style={style}>
      {(Object.keys(labels) as Key[]).map((key) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === chosen}
          onPress={() => onChoose(key)}
          style={tabStyle(key === chosen)}
        >
          {children(key, key === chosen)}
        </Touchable>
      ))}
    </View>
  );
}

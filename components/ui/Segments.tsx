import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, radius, space } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Key extends string> {
  labels: Record<Key, string>;
  chosen: Key;
  onChoose: (key: Key) => void;
}

export function Segments<Key extends string>({ labels, chosen, onChoose }: Props<Key>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {(Object.keys(labels) as Key[]).map((key) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === chosen}
          onPress={() => onChoose(key)}
          style={[styles.segment, key === chosen && styles.chosen]}
        >
          <Text variant="small" weight="semibold" color={key === chosen ? 'ink' : 'secondary'} centered>
            {labels[key]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.small + 2,
    backgroundColor: colors.neutralTint,
  },
  segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.small },
  chosen: { backgroundColor: colors.white, boxShadow: cardShadow },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone, tones } from '@/constants/theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  count: number | string;
  label: string;
  tone?: Tone;
  outlined?: boolean;
}

export function CountTile({ count, label, tone, outlined }: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      style={[styles.tile, tone && { backgroundColor: tones[tone].fill }, outlined && styles.outlined]}
    >
      <Text variant="title" tabular numberOfLines={1}>
        {count}
      </Text>
      <Text variant="tiny" color={tone ? tones[tone].color : 'secondary'} centered>
        {label}
      </Text>
    </View>
  );
}

interface TabsProps<Key extends string> {
  labels: Record<Key, string>;
  countOf: (key: Key) => number | string;
  chosen: Key;
  onChoose: (key: Key) => void;
}

/** Tiles that each choose a part of the list under them. */
export function CountTabs<Key extends string>({
  labels,
  countOf,
  chosen,
  onChoose,
}: TabsProps<Key>): ReactElement {
  return (
    <Row role="tablist" align="stretch">
      {(Object.keys(labels) as Key[]).map((key) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === chosen}
          onPress={() => onChoose(key)}
          style={styles.tab}
        >
          <CountTile
            count={countOf(key)}
            label={labels[key]}
            tone={key === chosen ? 'good' : undefined}
            outlined={key === chosen}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
  outlined: { borderColor: colors.green },
  tab: { flex: 1, flexDirection: 'row' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone, tones } from '@/constants/theme';
import { type TabChoice, TabRow } from './TabRow';
import { Text } from './Text';

interface Props {
  count: number;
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

interface TabsProps<Key extends string> extends TabChoice<Key> {
  countOf: (key: Key) => number;
}

/** Tiles that each choose a part of the list under them. */
export function CountTabs<Key extends string>({ countOf, ...choice }: TabsProps<Key>): ReactElement {
  return (
    <TabRow {...choice} style={styles.tabs} tabStyle={() => styles.tab}>
      {(key, isChosen) => (
        <CountTile
          count={countOf(key)}
          label={choice.labels[key]}
          tone={isChosen ? 'good' : undefined}
          outlined={isChosen}
        />
      )}
    </TabRow>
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
  tabs: { flexDirection: 'row', gap: space.sm },
  tab: { flex: 1, flexDirection: 'row' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cardShadow, colors, radius, space } from '@/constants/theme';
import { type TabChoice, TabRow } from './TabRow';
import { Text } from './Text';

export function Segments<Key extends string>(choice: TabChoice<Key>): ReactElement {
  return (
    <TabRow
      {...choice}
      style={styles.track}
      tabStyle={(isChosen) => [styles.segment, isChosen && styles.chosen]}
    >
      {(key, isChosen) => (
        <Text variant="small" weight="semibold" color={isChosen ? 'ink' : 'secondary'} centered>
          {choice.labels[key]}
        </Text>
      )}
    </TabRow>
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone, tones } from '@/constants/theme';
import { Text } from './Text';

export interface Status {
  label: string;
  tone: Tone;
}

export function Capsule({ label, tone }: Status): ReactElement {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.capsule, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="tiny" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** How many things are waiting. Shows nothing for none. */
export function WaitingCount({ count }: { count: number | undefined }): ReactElement | null {
  if (!count) return null;
  return (
    <View style={styles.count}>
      <Text variant="label" weight="bold" color="white" tabular numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
});

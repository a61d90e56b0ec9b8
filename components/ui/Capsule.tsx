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
});

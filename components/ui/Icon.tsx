import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radius, type Tone, tones } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons only decorate: whatever holds one carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconDisc({
  name,
  size = 36,
  tone = 'good',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={name} size={Math.round(size * 0.48)} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});

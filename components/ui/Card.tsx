import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { cardShadow, colors, radius, space } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props {
  look?: 'raised' | 'quiet' | 'highlighted';
  onPress?: () => void;
  /** Names a card that holds several controls, for those who cannot see which belong together. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ look = 'raised', onPress, label, style, children }: Props): ReactElement {
  const shared = { 'aria-label': label, style: [styles.card, styles[look], style], children };
  return onPress ? (
    <Touchable {...shared} onPress={() => onPress()} />
  ) : (
    <View {...shared} role={label ? 'group' : undefined} />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: space.md, borderRadius: radius.card, backgroundColor: colors.white },
  raised: { borderWidth: 1, borderColor: colors.hairline, boxShadow: cardShadow },
  highlighted: { borderWidth: 1, borderColor: colors.decoration, boxShadow: cardShadow },
  quiet: { backgroundColor: colors.quiet },
  divider: { height: 1, backgroundColor: colors.hairline },
});

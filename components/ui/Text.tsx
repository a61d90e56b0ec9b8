import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors, fonts, typeScale } from '@/constants/theme';
import { stylesFor } from '@/utils/stylesFor';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  color?: ColorName;
  centered?: boolean;
  /** Digits of one width, for timers and counts. */
  tabular?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'ink',
  centered,
  tabular,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        variants[variant],
        inks[color],
        weight && weights[weight],
        centered && styles.centered,
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** The quiet line under or beside something. */
export function Caption(props: Props): ReactElement {
  return <Text variant="caption" color="secondary" {...props} />;
}

const variants = StyleSheet.create(typeScale);
const inks = stylesFor(colors, (color) => ({ color }));
const weights = stylesFor(fonts, (fontFamily) => ({ fontFamily }));

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});

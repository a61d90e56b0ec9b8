import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  solid: { fill: colors.green, color: 'white' },
  tinted: { fill: colors.tint, color: 'green' },
  plain: { fill: 'transparent', color: 'green' },
  quiet: { fill: colors.neutralTint, color: 'ink' },
  white: { fill: colors.white, color: 'ink' },
  danger: { fill: colors.danger, color: 'white' },
  dangerTinted: { fill: colors.dangerTint, color: 'danger' },
  dangerPlain: { fill: 'transparent', color: 'danger' },
  disabled: { fill: colors.neutralTint, color: 'hint' },
} as const satisfies Record<string, { fill: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  small?: boolean;
  /** Shares its row equally with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'solid',
  icon,
  small,
  grow,
  disabled,
  busy,
}: ButtonProps): ReactElement {
  const isPlain = LOOKS[look].fill === 'transparent';
  const { fill, color } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        isPlain ? styles.plain : { backgroundColor: fill },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'look' | 'disabled'> {
  icon: IconName;
  square?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  look = 'quiet',
  square,
  disabled,
}: IconButtonProps): ReactElement {
  const { fill, color } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.icon, { backgroundColor: fill, borderRadius: square ? radius.small : radius.full }]}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md, borderRadius: radius.small },
  grow: { flex: 1 },
  plain: { paddingHorizontal: 0 },
  icon: { alignItems: 'center' },
});

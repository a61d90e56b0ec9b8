import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
}

export function Chip({ label, onPress, role = 'button', selected }: Props): ReactElement {
  return (
    <Touchable role={role} aria-checked={selected} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="caption" weight="semibold" color={selected ? 'white' : 'ink'} numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface GroupProps<Value> {
  label: string;
  hideLabel?: boolean;
  options: readonly Value[];
  labelOf?: (value: Value) => string;
  /** A list lets several be chosen. */
  chosen: Value | Value[] | undefined;
  onChoose: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  label,
  hideLabel,
  options,
  labelOf = String,
  chosen,
  onChoose,
}: GroupProps<Value>): ReactElement {
  const takesSeveral = Array.isArray(chosen);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      )}
      <Row wrap role={takesSeveral ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((value) => (
          <Chip
            key={value}
            role={takesSeveral ? 'checkbox' : 'radio'}
            label={labelOf(value)}
            selected={takesSeveral ? chosen.includes(value) : chosen === value}
            onPress={() => onChoose(value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 280, paddingVertical: space.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.green, borderColor: colors.green },
});

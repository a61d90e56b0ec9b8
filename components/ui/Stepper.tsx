import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 1, max, onChange }: Props): ReactElement {
  const step = (name: string, icon: 'remove' | 'add', to: number): ReactElement => {
    const isOutOfRange = to < min || to > max;
    return (
      <Touchable aria-label={name} disabled={isOutOfRange} onPress={() => onChange(to)} style={styles.step}>
        <Icon name={icon} color={isOutOfRange ? 'fieldEdge' : 'green'} />
      </Touchable>
    );
  };
  return (
    <Row role="group" aria-label={label} gap="xs" style={styles.stepper}>
      {step('Fewer', 'remove', value - 1)}
      <Text variant="heading" weight="bold" tabular centered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      {step('More', 'add', value + 1)}
    </Row>
  );
}

export function LabelledStepper(props: Props): ReactElement {
  return (
    <Row>
      <Text variant="strong" grow>
        {props.label}
      </Text>
      <Stepper {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    minHeight: size.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
  step: { alignItems: 'center' },
  value: { minWidth: 18 },
});

import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, size, space, inputText } from '@/constants/theme';
import { Column } from './Stack';
import { Caption, Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  problem?: string;
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, problem, grow, onBlur, ...input }: FieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="small" weight="semibold" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={colors.hint}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputText,
          styles.input,
          input.multiline && styles.tall,
          isFocused && styles.focused,
          Boolean(problem) && styles.wrong,
        ]}
      />
      {problem ? (
        <Caption color="danger" role="alert">
          {problem}
        </Caption>
      ) : hint ? (
        <Caption>{hint}</Caption>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.button,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  tall: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.green, boxShadow: `0 0 0 1px ${colors.green}` },
  wrong: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});

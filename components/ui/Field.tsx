import { type ReactElement, type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radius, size, space, typeScale } from '@/constants/theme';
import { Column } from './Stack';
import { Caption, Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  problem?: string;
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, problem, grow, onBlur, ...input }: Props): ReactElement {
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

interface FormFieldProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
    />
  );
}

/** With no line height, which would push a single line off centre on iOS. */
export const inputText = {
  fontSize: typeScale.body.fontSize,
  fontFamily: fonts.regular,
  color: colors.ink,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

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

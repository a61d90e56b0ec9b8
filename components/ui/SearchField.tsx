import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, space, inputText } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;

  /** A button beside the field. */
  children?: ReactNode;
}

export function SearchField({ placeholder, value, onChange, children }: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <Row align="stretch">
      <Row grow style={[styles.field, isFocused && styles.focused]}>
        <Icon name="search-outline" color="secondary" />
        <TextInput
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxLength={100}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[inputText, styles.input]}
        />
        {value !== '' && (
          <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
            <Icon name="close-circle" color="hint" />
          </Touchable>
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
  focused: { borderColor: colors.green },
  input: { flex: 1, minWidth: 0, minHeight: 46 },
  clear: { alignItems: 'center' },
});

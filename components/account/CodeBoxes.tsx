import { SIGN_IN } from '@heartnote/domain/signIn';
import { latinDigits } from '@heartnote/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, size } from '@/constants/theme';

/** One unseen field lies over the boxes, so that paste and the system's autofill work. */
export function CodeBoxes({
  code,
  onChange,
}: {
  code: string;
  onChange: (code: string) => void;
}): ReactElement {
  return (
    <View>
      <Row aria-hidden gap="sm" style={styles.boxes}>
        {Array.from({ length: SIGN_IN.codeLength }, (_, index) => (
          <View key={index} style={[styles.box, index === code.length && styles.next]}>
            <Text variant="title" tabular>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Code"
        value={code}
        onChangeText={(typed) => onChange(latinDigits(typed).replace(/\D/g, '').slice(0, SIGN_IN.codeLength))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { justifyContent: 'center' },
  box: {
    flexShrink: 1,
    width: size.touch,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    borderRadius: radius.small,
  },
  next: { borderWidth: 2, borderColor: colors.green },
  // iOS ignores touches on a view that is wholly transparent.
  field: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: 'transparent' },
});

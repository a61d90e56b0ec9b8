import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Caption } from '@/components/ui/Text';
import { inputText, colors, radius, space } from '@/constants/theme';

interface Props {
  placeholder: string;
  maxLength: number;
  /** Calls `clear` once it has taken the text. */
  onSend: (text: string, clear: () => void) => void;
}

export function Composer({ placeholder, maxLength, onSend }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  // A pasted text is never cut short without a word.
  const isTooLong = text.length > maxLength;
  const canSend = text !== '' && !isTooLong;

  function send(): void {
    if (canSend) onSend(text, () => setTyped(''));
  }

  return (
    <>
      {text.length > 0.9 * maxLength && (
        <Caption color={isTooLong ? 'danger' : 'secondary'} aria-live="polite">
          {text.length} of {maxLength} characters{isTooLong && '. Shorten it to send'}
        </Caption>
      )}
      <Row>
        <TextInput
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.hint}
          value={typed}
          onChangeText={setTyped}
          multiline
          numberOfLines={Math.min(Math.ceil((typed.length + 1) / 34), 4)}
          style={[inputText, styles.input]}
        />
        <IconButton look="solid" icon="arrow-up" label="Send" disabled={!canSend} onPress={send} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 48,
    maxHeight: 120,
    paddingHorizontal: 14,
    paddingVertical: space.md + 1,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
});

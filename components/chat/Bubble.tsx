import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

interface Props {
  text: string;
  mine: boolean;
  /** Who and when. */
  footnote?: string;
  beside?: ReactNode;
  children?: ReactNode;
}

export function Bubble({ text, mine, footnote, beside, children }: Props): ReactElement {
  return (
    <Column gap="xs" align={mine ? 'flex-end' : 'flex-start'}>
      <Row gap="xs" align="flex-end" style={[styles.line, mine && styles.fromRight]}>
        <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <Text selectable color={mine ? 'white' : 'ink'}>
            {text}
          </Text>
        </View>
        {beside}
      </Row>
      {footnote && <Caption variant="tiny">{footnote}</Caption>}
      {children}
    </Column>
  );
}

export function NotDelivered({
  why,
  label,
  onRetry,
}: {
  why: string;
  label: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <Row gap="xs" style={styles.failure}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Caption color="danger" role="alert">
        {why}
      </Caption>
      <Chip label={label} onPress={onRetry} />
    </Row>
  );
}

export function TypingDots(): ReactElement {
  return (
    <Row
      role="progressbar"
      aria-label="The assistant is typing"
      gap="xs"
      style={[styles.bubble, styles.theirs, styles.typing]}
    >
      {[1, 0.65, 0.35].map((opacity) => (
        <View key={opacity} style={[styles.dot, { opacity }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch' },
  fromRight: { justifyContent: 'flex-end' },
  bubble: { flexShrink: 1, maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  mine: { borderBottomRightRadius: space.xs, backgroundColor: colors.green },
  theirs: {
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
  },
  failure: { maxWidth: '100%' },
  typing: { alignSelf: 'flex-start', paddingVertical: space.lg },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.full, backgroundColor: colors.green },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Space, space } from '@/constants/theme';
import { stylesFor } from '@/utils/stylesFor';

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Column({ gap, align, grow, style, ...rest }: Props): ReactElement {
  return (
    <View {...rest} style={[gap && rowGaps[gap], align && alignments[align], grow && styles.grow, style]} />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Column
      {...rest}
      align={align}
      style={[styles.row, columnGaps[gap], wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

/** The aside moves under the content when large text or a narrow phone would leave the content less than `least`. */
export function WithAside({
  least,
  aside,
  align,
  children,
}: Pick<Props, 'align' | 'children'> & { least: number; aside: ReactNode }): ReactElement {
  return (
    <Row wrap align={align} style={styles.line}>
      <Column style={[styles.line, { flexBasis: least }]}>{children}</Column>
      {aside ? (
        <Column gap="xs" align="flex-end" style={styles.aside}>
          {aside}
        </Column>
      ) : null}
    </Row>
  );
}

const rowGaps = stylesFor(space, (rowGap) => ({ rowGap }));
const columnGaps = stylesFor(space, (columnGap) => ({ columnGap }));

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  line: { flexGrow: 1, flexShrink: 1 },
  aside: { marginLeft: 'auto' },
});

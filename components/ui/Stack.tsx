import type { ReactElement, ReactNode } from 'react';
import { type FlexAlignType, StyleSheet, View, type ViewProps } from 'react-native';
import { type Space, space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Column({ gap, align, grow, style, ...rest }: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[{ gap: gap && space[gap], alignItems: align, flex: grow ? 1 : undefined }, style]}
    />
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
  const flow = {
    flexWrap: wrap ? 'wrap' : undefined,
    justifyContent: spread ? 'space-between' : undefined,
  } as const;
  return (
    <Column
      {...rest}
      align={align}
      style={[{ flexDirection: 'row', columnGap: space[gap], ...flow }, style]}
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

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1 },
  aside: { marginLeft: 'auto' },
});

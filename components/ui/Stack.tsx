import type { ReactElement } from 'react';
import { type FlexAlignType, View, type ViewProps } from 'react-native';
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

import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from '@/constants/bottles';
import { colors } from '@/constants/theme';
import { Row } from './Stack';
import { Text } from './Text';

export function Wordmark(): ReactElement {
  return (
    <Row>
      <Svg viewBox="0 0 100 100" width={34} height={34} aria-hidden>
        <Rect width={100} height={100} rx={24} fill={colors.green} />
        <Path d={MARK.cap} fill={MARK.gold} />
        <Path d={MARK.heart} fill={colors.white} />
      </Svg>
      <Text variant="title" color="green" role="heading" allowFontScaling={false}>
        Heartnote
      </Text>
    </Row>
  );
}

import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { type BottleShape, METALS, type Palette } from '@/constants/bottles';
import { colors, fonts } from '@/constants/theme';
import { useSvgId } from './useSvgId';

interface Props {
  shape: BottleShape;
  palette: Palette;
  initials: string;
  height: number;
  /** How strongly the liquid is coloured, up to 1. */
  depth?: number;
}

export const Bottle = memo(function Bottle({
  shape,
  palette,
  initials,
  height,
  depth = 1,
}: Props): ReactElement {
  const id = useSvgId();
  const [light, deep] = palette.liquid;
  const { y, width } = shape.label;
  const metals = [...new Set(['gold', shape.capMetal] as const)];

  return (
    <Svg viewBox="0 0 100 120" height={height} width={(height * 100) / 120} style={styles.bottle} aria-hidden>
      <Defs>
        <LinearGradient id={`${id}liquid`} x1="0" y1="0" x2="0.7" y2="1">
          <Stop offset="0" stopColor={light} />
          <Stop offset="1" stopColor={deep} stopOpacity={depth} />
        </LinearGradient>
        <LinearGradient id={`${id}shine`} x1="0.04" x2="0.3">
          {[0, 0.6, 0].map((opacity, index) => (
            <Stop key={index} offset={index / 2} stopColor={colors.white} stopOpacity={opacity} />
          ))}
        </LinearGradient>
        {metals.map((metal) => (
          <LinearGradient key={metal} id={id + metal}>
            {METALS[metal].map((color, index) => (
              <Stop key={color} offset={[0, 0.38, 1][index]} stopColor={color} />
            ))}
          </LinearGradient>
        ))}
      </Defs>
      <Ellipse cx={50} cy={111.5} rx={34} ry={3.5} fill={deep} opacity={0.18} />
      <Rect x={43} y={shape.shoulder - 7} width={14} height={8} fill={`url(#${id}gold)`} />
      <Path d={shape.cap} fill={`url(#${id}${shape.capMetal})`} />
      <Path d={shape.glass} fill="#FFFDFB" stroke={deep} strokeOpacity={0.4} strokeWidth={0.8} />
      <Path d={shape.liquid} fill={`url(#${id}liquid)`} />
      <Path d={shape.liquid} fill={`url(#${id}shine)`} />
      <Rect
        x={49.6}
        y={shape.shoulder + 2}
        width={0.8}
        height={98 - shape.shoulder}
        fill={colors.white}
        opacity={0.45}
      />
      <Rect x={50 - width / 2} y={y} width={width} height={20} rx={1.5} fill="#FFFEFA" />
      <Text
        x={50.3}
        y={y + 11.5}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={7.6}
        letterSpacing={0.6}
        fill={colors.ink}
      >
        {initials}
      </Text>
      <Rect x={44.5} y={y + 14.8} width={11} height={0.8} fill={deep} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  // Unlike a view, a browser's SVG would otherwise be painted under a backdrop that comes before it.
  bottle: { position: 'relative' },
});

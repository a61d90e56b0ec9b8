import { type ReactElement, Fragment } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { space, radius, colors, size } from '@/constants/theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

function Bone({ width, height }: { width?: DimensionValue; height: number }): ReactElement {
  return <View style={[styles.bone, { width, height }]} />;
}

function times(count: number, part: ReactElement): ReactElement[] {
  return Array.from({ length: count }, (_, index) => <Fragment key={index}>{part}</Fragment>);
}

const styles = StyleSheet.create({
  bones: { flexShrink: 1, paddingHorizontal: space.lg, paddingTop: space.xs, overflow: 'hidden' },
  bone: { borderRadius: radius.small, backgroundColor: colors.neutralTint },
  lines: { flexGrow: 1 },
  tile: { flex: 1 },
  row: { paddingVertical: space.xs },
  dial: {
    alignSelf: 'center',
    width: 196,
    height: 196,
    borderWidth: 12,
    borderColor: colors.neutralTint,
    borderRadius: radius.full,
  },
});

const lines = (
  <Column gap="sm" style={styles.lines}>
    <Bone width="40%" height={10} />
    <Bone width="75%" height={14} />
    <Bone width="55%" height={10} />
  </Column>
);

const pictured = (side: number): ReactElement => (
  <Row gap="md" style={styles.row}>
    <Bone width={side} height={side} />
    {lines}
  </Row>
);

const sideBySide = (count: number, height: number): ReactElement => (
  <Row>
    {times(
      count,
      <Column grow>
        <Bone height={height} />
      </Column>,
    )}
  </Row>
);

const tile = (
  <Card style={styles.tile}>
    <Bone height={130} />
    {lines}
  </Card>
);

const field = (
  <Column gap="sm">
    <Bone width="25%" height={14} />
    <Bone height={size.button} />
  </Column>
);

const exchange = (
  <>
    <Column align="flex-end">
      <Bone width="60%" height={44} />
    </Column>
    <Bone width="75%" height={72} />
  </>
);

const SHAPES = {
  cards: times(4, <Card>{pictured(64)}</Card>),
  rows: times(6, pictured(44)),
  tiles: times(2, <Row gap="md">{times(2, tile)}</Row>),
  bubbles: times(2, exchange),
  form: times(4, field),
  perfume: (
    <>
      <Bone height={220} />
      {lines}
      <Bone height={150} />
    </>
  ),
  stock: (
    <>
      {pictured(96)}
      {sideBySide(3, 62)}
      {times(3, pictured(36))}
    </>
  ),
  record: (
    <>
      <Card>
        <Bone height={220} />
        {pictured(64)}
      </Card>
      <Card>{lines}</Card>
    </>
  ),
  clock: (
    <>
      <Card>
        <View style={styles.dial} />
        {times(2, sideBySide(2, size.touch))}
      </Card>
      <Card>{lines}</Card>
    </>
  ),
};

export type BonesShape = keyof typeof SHAPES;

/** Holds the place of content that is loading, in its shape. */
export function Bones({ shape }: { shape: BonesShape }): ReactElement {
  return (
    <Column gap="md" role="progressbar" aria-label="Loading" style={styles.bones}>
      {SHAPES[shape]}
    </Column>
  );
}

import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

function Bone({ width, height }: { width?: DimensionValue; height: number }): ReactElement {
  return <View style={[styles.bone, { width, height }]} />;
}

const lines = (
  <Column gap="sm" style={{ flexGrow: 1 }}>
    <Bone width="40%" height={10} />
    <Bone width="75%" height={14} />
    <Bone width="55%" height={10} />
  </Column>
);

const tile = (
  <Card style={{ flex: 1 }}>
    <Bone height={130} />
    {lines}
  </Card>
);

const SHAPES = {
  cards: (
    <Card>
      <Row gap="md">
        <Bone width={64} height={64} />
        {lines}
      </Row>
    </Card>
  ),
  rows: (
    <Row gap="md" style={{ paddingVertical: space.sm }}>
      <Bone width={44} height={44} />
      {lines}
    </Row>
  ),
  tiles: (
    <Row gap="md">
      {tile}
      {tile}
    </Row>
  ),
  detail: (
    <Card>
      <Bone height={220} />
      {lines}
    </Card>
  ),
  bubbles: (
    <Column gap="md">
      <Column align="flex-end">
        <Bone width="60%" height={44} />
      </Column>
      <Bone width="75%" height={72} />
    </Column>
  ),
};

export type BonesShape = keyof typeof SHAPES;

/** Holds the place of content that is loading, in its shape. */
export function Bones({ shape }: { shape: BonesShape }): ReactElement {
  return (
    <Column grow gap="md" role="progressbar" aria-label="Loading" style={styles.bones}>
      {SHAPES[shape]}
      {SHAPES[shape]}
    </Column>
  );
}

const styles = StyleSheet.create({
  bones: { paddingHorizontal: space.lg, overflow: 'hidden' },
  bone: { borderRadius: radius.small, backgroundColor: colors.neutralTint },
});

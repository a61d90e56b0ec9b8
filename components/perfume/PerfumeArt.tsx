import type { PerfumeLabel } from '@heartnote/domain/contracts/catalogue';
import { type ReactElement, useDeferredValue } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Bottle } from '@/components/ui/Bottle';
import { Glow } from '@/components/ui/Glow';
import { depthOf, paletteOf, shapeOf } from '@/utils/bottleLook';
import { initialsOf } from '@/utils/format';

interface Props {
  perfume: PerfumeLabel;
  height: number;
  lit?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A perfume's drawn bottle on its family's backdrop. */
export function PerfumeArt({ perfume: { name, house, family }, height, lit, style }: Props): ReactElement {
  const palette = paletteOf(family);
  // Like a photograph, the bottle follows its words: it is most of the cost of drawing a product.
  const isDue = useDeferredValue(true, false);
  return (
    <View style={[styles.backdrop, { height, backgroundColor: palette.backdrop }, style]}>
      {isDue && lit && <Glow />}
      {isDue && (
        <Bottle
          shape={shapeOf(house)}
          palette={palette}
          initials={initialsOf(house)}
          depth={depthOf(name)}
          height={height * 0.86}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
});

import type { PerfumeLabel } from '@heartnote/domain/contracts/catalogue';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Bottle } from '@/components/ui/Bottle';
import { depthOf, paletteOf, shapeOf } from '@/utils/bottleLook';
import { initialsOf } from '@/utils/format';

interface Props {
  perfume: PerfumeLabel;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A perfume's drawn bottle on its family's backdrop. */
export function PerfumeArt({ perfume: { name, house, family }, height, style }: Props): ReactElement {
  const palette = paletteOf(family);
  return (
    <View style={[styles.backdrop, { height, backgroundColor: palette.backdrop }, style]}>
      <Bottle
        shape={shapeOf(house)}
        palette={palette}
        initials={initialsOf(house)}
        depth={depthOf(name)}
        height={height * 0.86}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/theme';

const FAMILIES_SHOWN = 12;

interface Props {
  families: string[];
  chosen: string[];
  onChoose: (families: string[]) => void;
}

export function FamilyStrip({ families, chosen, onChoose }: Props): ReactElement | null {
  if (families.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip role="checkbox" label="All" selected={chosen.length === 0} onPress={() => onChoose([])} />
      {families.slice(0, FAMILIES_SHOWN).map((family) => {
        const isChosen = chosen.includes(family);
        return (
          <Chip
            key={family}
            role="checkbox"
            label={family}
            selected={isChosen}
            onPress={() => onChoose(isChosen ? [] : [family])}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});

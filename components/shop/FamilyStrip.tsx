import type { ShelfFilter } from '@heartnote/domain/catalogue';
import { type ReactElement, memo, useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/constants/theme';

const FAMILIES_SHOWN = 12;

interface Props {
  families: string[];
  filter: ShelfFilter;
  onChange: (filter: ShelfFilter) => void;
}

export const FamilyStrip = memo(function FamilyStrip({
  families,
  filter,
  onChange,
}: Props): ReactElement | null {
  const chosen = filter.families;
  const onChoose = (only: string[]): void => onChange({ ...filter, families: only });
  // The strip keeps its place from the start, and its chips follow the first products.
  const shown = useDeferredValue(families, []).slice(0, FAMILIES_SHOWN);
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
      {shown.map((family) => {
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
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});

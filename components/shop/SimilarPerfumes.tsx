import { similarTo } from '@heartnote/domain/catalogue';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PerfumeTile } from '@/components/perfume/PerfumeTile';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { space } from '@/constants/theme';
import { availableOf, EMPTY_SHELF, useShelf } from '@/hooks/useShelf';
import { useStore } from '@/hooks/useStores';

const SUGGESTIONS = 4;

export function SimilarPerfumes({
  productId,
  storeId,
}: {
  productId: string;
  storeId: string;
}): ReactElement | null {
  const { currency } = useStore(storeId);
  const shelf = useShelf(storeId).data ?? EMPTY_SHELF;
  // These lie below the fold, so the page opens first and they follow.
  const perfumes = useDeferredValue(shelf.perfumes, EMPTY_SHELF.perfumes);
  const closestFirst = useMemo(() => {
    const perfume = perfumes.find(({ id }) => id === productId);
    return perfume ? similarTo(perfume, perfumes) : [];
  }, [perfumes, productId]);

  const suggestions = closestFirst.filter((perfume) => availableOf(shelf, perfume) > 0).slice(0, SUGGESTIONS);
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionTitle title="Similar, in stock" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {suggestions.map((perfume) => (
          <View key={perfume.id} style={styles.tile}>
            <PerfumeTile perfume={perfume} available={availableOf(shelf, perfume)} currency={currency} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  tiles: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  tile: { width: 156 },
});

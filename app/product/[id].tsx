import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { AvailabilityCapsule } from '@/components/perfume/AvailabilityCapsule';
import { NotesCard } from '@/components/perfume/NotesCard';
import { PerfumeArt } from '@/components/perfume/PerfumeArt';
import { PerfumeName } from '@/components/perfume/PerfumeLine';
import { ReserveBar } from '@/components/shop/ReserveBar';
import { SimilarPerfumes } from '@/components/shop/SimilarPerfumes';
import { WhereToGetIt } from '@/components/shop/WhereToGetIt';
import { IconButton } from '@/components/ui/Button';
import { WithAside } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLastUpdated, usePerfume } from '@/hooks/useShelf';
import { useStore } from '@/hooks/useStores';
import { dotted, formatPrice, formatSize } from '@/utils/format';
import { goBack } from '@/utils/goBack';

function askAbout({ name, house }: { name: string; house: string }): void {
  router.dismissTo({ pathname: '/assistant', params: { ask: `Tell me about ${name} by ${house}` } });
}

export default function PerfumeDetail(): ReactElement {
  const read = usePerfume(useLocalSearchParams<{ id: string }>().id);
  const { currency } = useStore(read.data?.storeId);
  return (
    <Page
      back={!read.data}
      offlineNote={useLastUpdated()}
      footer={read.data && <ReserveBar key={read.data.id} product={read.data} />}
    >
      <Loaded read={read} bones="perfume">
        {(product) => (
          <>
            <View style={[styles.floating, styles.left]}>
              <IconButton look="white" icon="arrow-back" label="Back" onPress={goBack} />
            </View>
            <View style={[styles.floating, styles.right]}>
              <IconButton
                look="white"
                icon="sparkles-outline"
                label="Ask the assistant about it"
                onPress={() => askAbout(product)}
              />
            </View>
            <Scroll source={read}>
              <PerfumeArt lit perfume={product} height={262} style={styles.art} />
              <WithAside
                least={160}
                align="flex-end"
                aside={
                  <>
                    <Text variant="title" color="green">
                      {formatPrice(product.price, currency)}
                    </Text>
                    {!product.archived && <AvailabilityCapsule withCount available={product.available} />}
                  </>
                }
              >
                <PerfumeName
                  prominent
                  perfume={product}
                  detail={dotted(formatSize(product.sizeMl), product.family)}
                />
              </WithAside>
              {product.description !== '' && (
                <Text variant="small" color="secondary">
                  {product.description}
                </Text>
              )}
              <NotesCard scent={product} />
              {!product.archived && <WhereToGetIt product={product} />}
              <SimilarPerfumes productId={product.id} storeId={product.storeId} />
            </Scroll>
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  art: { marginHorizontal: -space.lg, marginTop: -space.xs },
  floating: { position: 'absolute', zIndex: 1, top: space.md },
  left: { left: space.lg },
  right: { right: space.lg },
});

import { formatBarcode } from '@heartnote/domain/barcodes';
import type { Product } from '@heartnote/domain/contracts/catalogue';
import { availabilityOf, mayAdjust } from '@heartnote/domain/stock';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { AVAILABILITY } from '@/components/perfume/AvailabilityCapsule';
import { NotesCard } from '@/components/perfume/NotesCard';
import { PerfumeLine } from '@/components/perfume/PerfumeLine';
import { AdjustSheet } from '@/components/stock/AdjustSheet';
import { HeldFor } from '@/components/stock/HeldFor';
import { StockHistory } from '@/components/stock/StockHistory';
import { Button, IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { CountTile } from '@/components/ui/CountTile';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segments } from '@/components/ui/Segments';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLastUpdated, usePerfume } from '@/hooks/useShelf';
import { useStore } from '@/hooks/useStores';
import { useIsManager } from '@/stores/account';
import { dotted, formatPrice, formatSize } from '@/utils/format';

function Counters({ product }: { product: Product }): ReactElement {
  const store = useStore();
  const isManager = useIsManager();
  const [sheet, setSheet] = useState<'sale' | 'other'>();
  const { label, tone } = AVAILABILITY[availabilityOf(product.available)];
  const isShort = tone !== 'good';
  return (
    <>
      <Row align="stretch">
        <CountTile label="On hand" count={product.onHand ?? 0} />
        <CountTile label="Reserved" count={product.reserved ?? 0} />
        <CountTile
          label={dotted('Available', isShort && label)}
          count={product.available}
          tone={isShort ? tone : undefined}
        />
      </Row>
      {mayAdjust(isManager ? 'manager' : 'staff', 'sale', store) && (
        <Row align="stretch">
          <Button small grow label="Sold at counter" onPress={() => setSheet('sale')} />
          {isManager && <Button small grow look="tinted" label="Adjust" onPress={() => setSheet('other')} />}
        </Row>
      )}
      {sheet && (
        <AdjustSheet product={product} isSale={sheet === 'sale'} onClose={() => setSheet(undefined)} />
      )}
    </>
  );
}

export default function StockItem(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = usePerfume(id);
  const { currency } = useStore();
  const [part, setPart] = useState<'history' | 'about'>('history');
  const edit = useIsManager() && (
    <IconButton
      icon="create-outline"
      label="Edit product"
      onPress={() => router.push(`/manage/product?id=${id}`)}
    />
  );
  return (
    <Page back title="Stock" actions={read.data && edit} offlineNote={useLastUpdated()}>
      <Loaded read={read} bones="stock">
        {(product) => (
          <Scroll source={read}>
            <PerfumeLine
              prominent
              perfume={product}
              detail={`${dotted(formatSize(product.sizeMl), formatPrice(product.price, currency))}\n${product.barcode ? formatBarcode(product.barcode) : 'No barcode'}`}
            />
            {product.archived && (
              <Callout
                tone="neutral"
                icon="archive-outline"
                title="Archived"
                detail="Shoppers cannot see or reserve it."
              />
            )}
            <Counters product={product} />
            <HeldFor productId={id} />
            <Segments labels={{ history: 'History', about: 'Details' }} chosen={part} onChoose={setPart} />
            {part === 'history' ? (
              <StockHistory productId={id} />
            ) : (
              <>
                <SectionTitle title={product.family || 'No family'} />
                <Text variant="small" color="secondary">
                  {product.description || 'No description yet.'}
                </Text>
                <NotesCard scent={product} />
              </>
            )}
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}

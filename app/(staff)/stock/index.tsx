import { findInStockroom } from '@heartnote/domain/catalogue';
import type { Perfume } from '@heartnote/domain/contracts/catalogue';
import { availabilityOf } from '@heartnote/domain/stock';
import { router } from 'expo-router';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { StockRow } from '@/components/stock/StockRow';
import { Button, IconButton } from '@/components/ui/Button';
import { CountTabs } from '@/components/ui/CountTile';
import { Prompt } from '@/components/ui/Prompt';
import { SearchField } from '@/components/ui/SearchField';
import { availableOf, useLastUpdated, useShelf } from '@/hooks/useShelf';
import { useStore } from '@/hooks/useStores';
import { useIsManager } from '@/stores/account';
import { idOf } from '@/utils/lists';

const VIEWS = { all: 'All', low: 'Low', out: 'Out' };
type View = keyof typeof VIEWS;

function NoProducts(): ReactElement {
  const importFile = { label: 'Import a catalogue', onPress: () => router.push('/manage/import') };
  return (
    <Prompt
      icon="cube-outline"
      title="No products yet"
      detail="A manager can import a spreadsheet, or add them one by one."
      action={useIsManager() ? importFile : undefined}
    />
  );
}

const StockList = memo(function StockList({ query }: { query: string }): ReactElement {
  const read = useShelf(useStore().id);
  const [view, setView] = useState<View>('all');
  return (
    <Loaded read={read} bones="rows">
      {(shelf) => {
        if (shelf.perfumes.length === 0) return <NoProducts />;
        const all = findInStockroom(shelf.perfumes, query);
        const thatAre = (wanted: View): Perfume[] =>
          all.filter((it) => availabilityOf(availableOf(shelf, it)) === wanted);
        const views = { all, low: thatAre('low'), out: thatAre('out') };
        return (
          <LongList
            source={read}
            header={
              <CountTabs
                labels={VIEWS}
                countOf={(key) => views[key].length}
                chosen={view}
                onChoose={setView}
              />
            }
            items={views[view]}
            selection={query}
            keyOf={idOf}
            render={(perfume) => <StockRow perfume={perfume} level={shelf.levels[perfume.id]} />}
            empty={
              <Prompt
                icon="search-outline"
                title="Nothing matches"
                detail="Try another word, or scan the box."
              />
            }
          />
        );
      }}
    </Loaded>
  );
});

export default function Stock(): ReactElement {
  const [typed, setTyped] = useState('');
  const add = useIsManager() && (
    <IconButton icon="add" label="Add product" onPress={() => router.push('/manage/product')} />
  );
  const search = (
    <SearchField placeholder="Name or barcode" value={typed} onChange={setTyped}>
      <Button small icon="scan-outline" label="Scan" onPress={() => router.push('/scan')} />
    </SearchField>
  );
  return (
    <Page title="Stock" actions={add} toolbar={search} offlineNote={useLastUpdated()}>
      <StockList query={useDeferredValue(typed)} />
    </Page>
  );
}

import { browse, familiesIn, NO_FILTER } from '@heartnote/domain/catalogue';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState, memo } from 'react';
import { Page } from '@/components/layout/Page';
import { FamilyStrip } from '@/components/shop/FamilyStrip';
import { RefineButton } from '@/components/shop/RefineSheet';
import { ShelfGrid } from '@/components/shop/ShelfGrid';
import { StoreChip } from '@/components/shop/StoreChip';
import { SearchField } from '@/components/ui/SearchField';
import { Wordmark } from '@/components/ui/Wordmark';
import { availableOf, EMPTY_SHELF, useLastUpdated, useShelf } from '@/hooks/useShelf';
import { useStore } from '@/hooks/useStores';

export default memo(function Shop(): ReactElement {
  const { perfumes, levels } = useShelf(useStore().id).data ?? EMPTY_SHELF;
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);

  const query = useDeferredValue(typed);
  const applied = useDeferredValue(filter);
  const found = useMemo(
    () => browse(perfumes, query, applied, (perfume) => availableOf({ levels }, perfume) > 0),
    [perfumes, levels, query, applied],
  );
  const showAll = useCallback(() => {
    setTyped('');
    setFilter(NO_FILTER);
  }, []);

  const search = (
    <SearchField placeholder="Name, house or note" value={typed} onChange={setTyped}>
      <RefineButton perfumes={perfumes} filter={filter} onChange={setFilter} matchCount={found.length} />
    </SearchField>
  );
  return (
    <Page title={<Wordmark />} actions={<StoreChip />} toolbar={search} offlineNote={useLastUpdated()}>
      <FamilyStrip families={familiesIn(perfumes)} filter={filter} onChange={setFilter} />
      <ShelfGrid found={found} selection={JSON.stringify([query, applied])} onShowAll={showAll} />
    </Page>
  );
});

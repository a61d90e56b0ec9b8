import { notesIn, searchIndexOf } from '@heartnote/domain/catalogue';
import { SECOND } from '@heartnote/domain/durations';
import { type ReactElement, useEffect } from 'react';
import { useShelf } from '@/hooks/useShelf';
import { useStoreIfLoaded } from '@/hooks/useStores';

function KeptShelf({ storeId }: { storeId: string }): null {
  const perfumes = useShelf(storeId).data?.perfumes;
  useEffect(() => {
    // After the first screen is up, and before anyone types.
    const timer = perfumes && setTimeout(() => [searchIndexOf(perfumes), notesIn(perfumes)], 2 * SECOND);
    return () => clearTimeout(timer);
  }, [perfumes]);
  return null;
}

/** Draws nothing. It loads the catalogue while the fonts load, and keeps it current for use offline. */
export function ShelfKeeper(): ReactElement | undefined {
  const store = useStoreIfLoaded();
  return store && <KeptShelf storeId={store.id} />;
}

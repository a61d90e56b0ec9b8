import type { listBranchesWith, Perfume, Product } from '@heartnote/domain/contracts/catalogue';
import type { OutputOf } from '@heartnote/domain/contracts/endpoint';
import { dayOf, wallClock } from '@heartnote/domain/storeTime';
import { formatDate } from '@heartnote/domain/timeText';
import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { type Catalogue, fetchCatalogue } from '@/api/catalogue';
import { call, itemsOf, callOpen } from '@/api/client';
import { queryClient } from '@/services/cache/queryClient';
import { fetchLevels, type Levels, STOCK_KEY } from '@/services/cache/stockLevels';
import { useIsOnTeam } from '@/stores/account';
import { useClientId } from './useClientId';
import { useIsOnline } from './useDevice';
import { both, type Read, useRead } from './useRead';
import { useStore } from './useStores';

export interface Shelf {
  perfumes: Perfume[];
  levels: Levels;
  updatedAt: Date;
}

export const EMPTY_SHELF: Shelf = { perfumes: [], levels: {}, updatedAt: new Date(0) };

/** A store's whole catalogue with its live quantities. */
export function useShelf(storeId: string): Read<Shelf> {
  const catalogueKey: QueryKey = ['catalogue', storeId];
  // The team's levels include the counters, which must go when they sign out.
  const levelsKey: QueryKey = [useIsOnTeam() ? 'account' : 'public', STOCK_KEY, storeId];
  const read = both(
    useRead({
      key: catalogueKey,
      fetch: () => fetchCatalogue(storeId, queryClient.getQueryData<Catalogue>(catalogueKey)),
      refreshOn: ['catalogue'],
      offline: true,
      large: true,
    }),
    useRead({
      key: levelsKey,
      fetch: () => fetchLevels(storeId),
      refreshOn: ['catalogue'],
      offline: true,
      large: true,
    }),
  );
  const updatedAt = new Date(queryClient.getQueryState(levelsKey)?.dataUpdatedAt ?? 0);
  return { ...read, data: read.data && { perfumes: read.data[0].perfumes, levels: read.data[1], updatedAt } };
}

/** What the offline strip says wherever stock is shown. */
export function useLastUpdated(): string | undefined {
  const { id, timezone } = useStore();
  const updatedAt = useShelf(id).data?.updatedAt;
  if (useIsOnline() || !updatedAt) return undefined;
  const { day, time } = wallClock(updatedAt, timezone);
  return `Last updated ${time}${day === dayOf(new Date(), timezone) ? '' : ` on ${formatDate(day)}`}`;
}

export function availableOf({ levels }: Pick<Shelf, 'levels'>, { id }: { id: string }): number {
  return levels[id]?.available ?? 0;
}

/** From the shelf, at once and offline. Only an archived product, or another store's, is fetched. */
export function usePerfume(id: string): Read<Product> {
  const shelf = useShelf(useStore().id);
  const perfumes = shelf.data?.perfumes;
  const listed = useMemo(() => perfumes?.find((perfume) => perfume.id === id), [perfumes, id]);
  const fetched = useRead({
    key: ['account', 'product', id],
    fetch: () => call('GET /products/:id', { params: { id } }),
    refreshOn: ['catalogue', 'stock'],
    enabled: !listed,
  });
  if (!listed) return fetched;
  return {
    ...shelf,
    data: { ...listed, archived: false, available: 0, version: 0, ...shelf.data?.levels[id] },
  };
}

/** Always read afresh: a form must not start from an old or shortened copy, and save that over the real one. */
export function useProductRecord(id: string): Read<Product> {
  const [visit] = useClientId();
  return useRead({
    key: ['account', 'product', id, visit],
    fetch: () => call('GET /products/:id', { params: { id } }),
  });
}

export function useBranchesWith(id: string): Read<OutputOf<typeof listBranchesWith>['items']> {
  return useRead({
    key: ['public', 'branches', id],
    fetch: () => itemsOf(callOpen('GET /products/:id/branches', { params: { id } })),
    refreshOn: ['catalogue'],
  });
}

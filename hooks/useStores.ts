import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { type Store, type updateStore } from '@heartnote/domain/contracts/stores';
import { call, itemsOf, callOpen } from '@/api/client';
import { useAccount } from '@/stores/account';
import { useVisit } from '@/stores/visit';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, useRead } from './useRead';

export function useStores(): Read<Store[]> {
  return useRead({
    key: ['public', 'stores'],
    fetch: () => itemsOf(callOpen('GET /stores', {})),
    refreshOn: ['store'],
    offline: true,
  });
}

/** The store with this id; without one, the member's own or the one that the shopper has chosen. */
export function useStoreIfLoaded(id?: string): Store | undefined {
  const stores = useStores().data;
  const ownId = useAccount(({ user }) => user?.storeId);
  const chosenId = useVisit(({ chosenStoreId }) => chosenStoreId);
  return stores?.find((store) => store.id === (id ?? ownId ?? chosenId)) ?? stores?.[0];
}

/** For screens, which `withStore` holds back until the stores have loaded. */
export function useStore(id?: string): Store {
  const store = useStoreIfLoaded(id);
  if (!store) throw new Error('useStore was called before the stores had loaded');
  return store;
}

export function useSaveStore(id: string, reaction: Reaction<Store>): Change<BodyOf<typeof updateStore>> {
  return useChange({
    ...reaction,
    send: (body) => call('PATCH /stores/:id', { params: { id }, body }),
    refreshes: ['store'],
  });
}

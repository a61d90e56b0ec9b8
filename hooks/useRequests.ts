import type { Paged } from '@heartnote/domain/contracts/fields';
import type { StockRequest } from '@heartnote/domain/contracts/requests';
import { call, itemsOf } from '@/api/client';
import { useIsManager, useUser } from '@/stores/account';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, usePagedRead, useRead } from './useRead';

export function useMyRequests(): Read<Paged<StockRequest>> {
  const user = useUser();
  return usePagedRead({
    key: ['account', 'requests', user?.id],
    fetch: (cursor) => call('GET /stock-requests', { query: { cursor } }),
    refreshOn: ['request'],
    enabled: Boolean(user),
  });
}

export function useRequestQueue(): Read<StockRequest[]> {
  return useRead({
    key: ['account', 'requestQueue'],
    fetch: () => itemsOf(call('GET /stock-requests/queue', {})),
    refreshOn: ['request'],
    enabled: useIsManager(),
  });
}

export function useRequest(id: string): Read<StockRequest> {
  return useRead({
    key: ['account', 'request', id],
    fetch: () => call('GET /stock-requests/:id', { params: { id } }),
  });
}

export function useAskFor(productId: string, reaction: Reaction<StockRequest>): Change<string> {
  return useChange({
    ...reaction,
    send: (note) => call('POST /stock-requests', { body: { productId, note } }),
    refreshes: ['request', 'catalogue'],
  });
}

export function useEndRequest(id: string, reaction: Reaction<StockRequest>): Change<'cancel' | 'close'> {
  return useChange({
    ...reaction,
    send: (how) => call(`POST /stock-requests/:id/${how}`, { params: { id } }),
    refreshes: ['request'],
  });
}

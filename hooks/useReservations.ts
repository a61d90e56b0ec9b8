import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import type { Paged } from '@heartnote/domain/contracts/fields';
import type { cancelReservation, Reservation } from '@heartnote/domain/contracts/reservations';
import type { QueryKey } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { call } from '@/api/client';
import { queryClient } from '@/services/cache/queryClient';
import { inBackground } from '@/services/faults';
import { useUser } from '@/stores/account';
import { type Change, type Reaction, useChange } from './useChange';
import { useClientId } from './useClientId';
import { type Read, usePagedRead, useRead } from './useRead';

function keyOf(id: string): QueryKey {
  return ['account', 'reservation', id];
}

export function useMyReservations(): Read<Paged<Reservation>> {
  const user = useUser();
  return usePagedRead({
    key: ['account', 'reservations', user?.id],
    fetch: (cursor) => call('GET /reservations', { query: { cursor } }),
    refreshOn: ['reservation'],
    offline: true,
    enabled: Boolean(user),
  });
}

/** From the shopper's list where it is there, so that the pass opens at once and offline. */
export function useReservation(id: string): Read<Reservation> {
  const mine = useMyReservations();
  const listed = mine.data?.items.find((hold) => hold.id === id);
  const fetched = useRead({
    key: keyOf(id),
    fetch: () => call('GET /reservations/:id', { params: { id } }),
    refreshOn: ['reservation'],
    enabled: !listed,
  });
  return listed ? { ...mine, data: listed } : fetched;
}

export function useReserve(productId: string, reaction: Reaction<Reservation>): Change<number> {
  const [id, renewId] = useClientId();
  async function send(qty: number): Promise<Reservation> {
    const hold = await call('POST /reservations', { body: { id, productId, qty } });
    queryClient.setQueryData(keyOf(hold.id), hold);
    renewId();
    inBackground(notificationAsync(NotificationFeedbackType.Success));
    return hold;
  }
  return useChange({ ...reaction, send, refreshes: ['reservation', 'request', 'catalogue'] });
}

export function useCancelHold(
  id: string,
  reaction: Reaction<Reservation>,
): Change<BodyOf<typeof cancelReservation>> {
  return useChange({
    ...reaction,
    send: (body) => call('POST /reservations/:id/cancel', { params: { id }, body }),
    refreshes: ['reservation'],
  });
}

import type { BodyOf, OutputOf } from '@heartnote/domain/contracts/endpoint';
import type { collectReservation, listPickups, Reservation } from '@heartnote/domain/contracts/reservations';
import { call } from '@/api/client';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, usePagedRead } from './useRead';

export function useCollectHold(
  id: string,
  reaction: Reaction<Reservation>,
): Change<BodyOf<typeof collectReservation>> {
  return useChange({
    ...reaction,
    send: (body) => call('POST /reservations/:id/collect', { params: { id }, body }),
    refreshes: ['reservation'],
  });
}

export function useHoldStep(id: string, reaction: Reaction<Reservation>): Change<'ready' | 'put-back'> {
  return useChange({
    ...reaction,
    send: (step) => call(`POST /reservations/:id/${step}`, { params: { id } }),
    refreshes: ['reservation'],
  });
}

/** Without `q`, the queue, which is kept for use offline. */
export function usePickups(q?: string): Read<OutputOf<typeof listPickups>> {
  return usePagedRead({
    key: ['account', 'pickups', q],
    fetch: (cursor) => call('GET /pickups', { query: { q, cursor } }),
    refreshOn: ['reservation'],
    offline: !q,
  });
}

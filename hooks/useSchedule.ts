import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { type createShift, type Shift } from '@heartnote/domain/contracts/shifts';
import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import { addDays, type Day } from '@heartnote/domain/storeTime';
import type { SwapStep } from '@heartnote/domain/swaps';
import { call, itemsOf } from '@/api/client';
import { type Change, type Reaction, useChange } from './useChange';
import { useClientId } from './useClientId';
import { type Read, useRead } from './useRead';
import { useSaveRecord } from './useSaveRecord';

/** The server turns the days into the store's own bounds. */
export function useShifts(from: Day, days: number): Read<Shift[]> {
  return useRead({
    key: ['account', 'shifts', from, days],
    fetch: () => itemsOf(call('GET /shifts', { query: { from, to: addDays(from, days) } })),
    refreshOn: ['shift', 'team'],
  });
}

export function useSaveShift(
  existingId: string | undefined,
  reaction: Reaction<Shift>,
): Change<BodyOf<typeof createShift>> {
  return useSaveRecord(existingId, {
    ...reaction,
    create: (body) => call('POST /shifts', { body }),
    update: (id, body) => call('PATCH /shifts/:id', { params: { id }, body }),
    refreshes: ['shift', 'swap'],
  });
}

export function useDeleteShift(reaction: Reaction<unknown>): Change<string> {
  return useChange({
    ...reaction,
    send: (id) => call('DELETE /shifts/:id', { params: { id } }),
    refreshes: ['shift', 'swap'],
  });
}

export function useCopyLastWeek(reaction: Reaction<{ copied: number; skipped: number }>): Change<Day> {
  return useChange({
    ...reaction,
    send: (week) => call('POST /shifts/copy-last-week', { body: { week } }),
    refreshes: ['shift'],
  });
}

export function usePublishWeek(reaction: Reaction<unknown>): Change<Day> {
  return useChange({
    ...reaction,
    send: (week) => call('POST /shifts/publish', { body: { week } }),
    refreshes: ['shift'],
  });
}

export function useSwaps(): Read<SwapOffer[]> {
  return useRead({
    key: ['account', 'swaps'],
    fetch: () => itemsOf(call('GET /swaps', {})),
    refreshOn: ['swap'],
  });
}

export function useOfferSwap(fromShiftId: string, reaction: Reaction<SwapOffer>): Change<string> {
  const [id] = useClientId();
  return useChange({
    ...reaction,
    send: (toShiftId) => call('POST /swaps', { body: { id, fromShiftId, toShiftId } }),
    refreshes: ['swap'],
  });
}

export function useSwapStep(id: string, reaction: Reaction<SwapOffer>): Change<SwapStep> {
  return useChange({
    ...reaction,
    send: (step) => call(`POST /swaps/:id/${step}`, { params: { id } }),
    refreshes: ['swap', 'shift'],
  });
}

import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import {
  copyLastWeek,
  createShift,
  deleteShift,
  listShifts,
  publishWeek,
  type Shift,
  updateShift,
} from '@heartnote/domain/contracts/shifts';
import { listSwaps, offerSwap, type SwapOffer, swapSteps } from '@heartnote/domain/contracts/swaps';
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
    fetch: () => itemsOf(call(listShifts, { query: { from, to: addDays(from, days) } })),
    refreshOn: ['shift', 'team'],
  });
}

export function useSaveShift(
  existingId: string | undefined,
  reaction: Reaction<Shift>,
): Change<BodyOf<typeof createShift>> {
  return useSaveRecord(existingId, {
    ...reaction,
    create: (body) => call(createShift, { body }),
    update: (id, body) => call(updateShift, { params: { id }, body }),
    refreshes: ['shift', 'swap'],
  });
}

export function useDeleteShift(reaction: Reaction<unknown>): Change<string> {
  return useChange({
    ...reaction,
    send: (id) => call(deleteShift, { params: { id } }),
    refreshes: ['shift', 'swap'],
  });
}

export function useCopyLastWeek(reaction: Reaction<{ copied: number; skipped: number }>): Change<Day> {
  return useChange({
    ...reaction,
    send: (week) => call(copyLastWeek, { body: { week } }),
    refreshes: ['shift'],
  });
}

export function usePublishWeek(reaction: Reaction<unknown>): Change<Day> {
  return useChange({
    ...reaction,
    send: (week) => call(publishWeek, { body: { week } }),
    refreshes: ['shift'],
  });
}

export function useSwaps(): Read<SwapOffer[]> {
  return useRead({
    key: ['account', 'swaps'],
    fetch: () => itemsOf(call(listSwaps, {})),
    refreshOn: ['swap'],
  });
}

export function useOfferSwap(fromShiftId: string, reaction: Reaction<SwapOffer>): Change<string> {
  const [id] = useClientId();
  return useChange({
    ...reaction,
    send: (toShiftId) => call(offerSwap, { body: { id, fromShiftId, toShiftId } }),
    refreshes: ['swap'],
  });
}

export function useSwapStep(id: string, reaction: Reaction<SwapOffer>): Change<SwapStep> {
  return useChange({
    ...reaction,
    send: (step) => call(swapSteps[step], { params: { id } }),
    refreshes: ['swap', 'shift'],
  });
}

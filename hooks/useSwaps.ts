import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import type { SwapStep } from '@heartnote/domain/swaps';
import { call, itemsOf } from '@/api/client';
import { type Change, type Reaction, useChange } from './useChange';
import { useClientId } from './useClientId';
import { type Read, useRead } from './useRead';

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

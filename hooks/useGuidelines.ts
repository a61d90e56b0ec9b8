import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { type createGuideline, type Guideline } from '@heartnote/domain/contracts/guidelines';
import { call, itemsOf } from '@/api/client';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, useRead } from './useRead';
import { useSaveRecord } from './useSaveRecord';

export function useGuidelines(): Read<Guideline[]> {
  return useRead({
    key: ['account', 'guidelines'],
    fetch: () => itemsOf(call('GET /guidelines', {})),
    refreshOn: ['guideline'],
  });
}

export function useSaveGuideline(
  existingId: string | undefined,
  reaction: Reaction<Guideline>,
): Change<BodyOf<typeof createGuideline>> {
  return useSaveRecord(existingId, {
    ...reaction,
    create: (body) => call('POST /guidelines', { body }),
    update: (id, body) => call('PATCH /guidelines/:id', { params: { id }, body }),
    refreshes: ['guideline'],
  });
}

export function useDeleteGuideline(reaction: Reaction<unknown>): Change<string> {
  return useChange({
    ...reaction,
    send: (id) => call('DELETE /guidelines/:id', { params: { id } }),
    refreshes: ['guideline'],
  });
}

import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import {
  createGuideline,
  deleteGuideline,
  type Guideline,
  listGuidelines,
  updateGuideline,
} from '@heartnote/domain/contracts/guidelines';
import { call, itemsOf } from '@/api/client';
import { type Change, type Reaction, useChange } from './useChange';
import { useClientId } from './useClientId';
import { type Read, useRead } from './useRead';

export function useGuidelines(): Read<Guideline[]> {
  return useRead({
    key: ['account', 'guidelines'],
    fetch: () => itemsOf(call(listGuidelines, {})),
    refreshOn: ['guideline'],
  });
}

/** Edits the guideline with this id or, with none, adds one. */
export function useSaveGuideline(
  id: string | undefined,
  reaction: Reaction<Guideline>,
): Change<BodyOf<typeof createGuideline>> {
  const [newId] = useClientId();
  return useChange({
    ...reaction,
    send: (body) =>
      id
        ? call(updateGuideline, { params: { id }, body })
        : call(createGuideline, { body: { ...body, id: newId } }),
    refreshes: ['guideline'],
  });
}

export function useDeleteGuideline(reaction: Reaction<unknown>): Change<string> {
  return useChange({
    ...reaction,
    send: (id) => call(deleteGuideline, { params: { id } }),
    refreshes: ['guideline'],
  });
}

import { useRef } from 'react';
import type { Cause } from '@/services/cache/queryClient';
import { type Change, type Reaction, useChange } from './useChange';
import { useClientId } from './useClientId';

interface Saving<Fields, Saved> extends Reaction<Saved> {
  create: (fields: Fields & { id: string }) => Promise<Saved>;
  update: (id: string, fields: Fields) => Promise<Saved>;
  refreshes: Cause[];
}

/** Edits the record with this id or, with none, adds one. */
export function useSaveRecord<Fields, Saved>(
  id: string | undefined,
  { create, update, ...options }: Saving<Fields, Saved>,
): Change<Fields> {
  const [newId] = useClientId();
  const attempts = useRef(0);

  async function send(fields: Fields): Promise<Saved> {
    if (id) return update(id, fields);
    attempts.current += 1;
    const created = await create({ ...fields, id: newId });
    // An earlier try may have arrived unanswered, and the form may have been corrected since.
    return attempts.current > 1 ? update(newId, fields) : created;
  }
  return useChange({ ...options, send });
}

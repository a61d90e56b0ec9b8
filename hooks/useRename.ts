import { call } from '@/api/client';
import { adoptProfile } from '@/services/session';
import { type Change, type Reaction, useChange } from './useChange';

export function useRename(reaction: Reaction<void>): Change<{ name: string }> {
  return useChange({ ...reaction, send: async (body) => adoptProfile(await call('PATCH /me', { body })) });
}

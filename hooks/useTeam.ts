import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { listTeam, putOnTeam, removeFromTeam, type TeamMember } from '@heartnote/domain/contracts/team';
import { call, itemsOf } from '@/api/client';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, useRead } from './useRead';

export function useTeam(): Read<TeamMember[]> {
  return useRead({ key: ['account', 'team'], fetch: () => itemsOf(call(listTeam, {})), refreshOn: ['team'] });
}

export function usePutOnTeam(reaction: Reaction<TeamMember>): Change<BodyOf<typeof putOnTeam>> {
  return useChange({ ...reaction, send: (body) => call(putOnTeam, { body }), refreshes: ['team'] });
}

export function useRemoveFromTeam(reaction: Reaction<TeamMember>): Change<string> {
  return useChange({
    ...reaction,
    send: (userId) => call(removeFromTeam, { params: { userId } }),
    refreshes: ['team'],
  });
}

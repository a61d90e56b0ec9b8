import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { type putOnTeam, type TeamMember } from '@heartnote/domain/contracts/team';
import { call, itemsOf } from '@/api/client';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, useRead } from './useRead';

export function useTeam(): Read<TeamMember[]> {
  return useRead({
    key: ['account', 'team'],
    fetch: () => itemsOf(call('GET /team', {})),
    refreshOn: ['team'],
  });
}

export function usePutOnTeam(reaction: Reaction<TeamMember>): Change<BodyOf<typeof putOnTeam>> {
  return useChange({ ...reaction, send: (body) => call('POST /team', { body }), refreshes: ['team'] });
}

export function useRemoveFromTeam(reaction: Reaction<TeamMember>): Change<string> {
  return useChange({
    ...reaction,
    send: (userId) => call('DELETE /team/:userId', { params: { userId } }),
    refreshes: ['team'],
  });
}

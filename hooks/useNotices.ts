import type { OutputOf } from '@heartnote/domain/contracts/endpoint';
import type { listNotices } from '@heartnote/domain/contracts/notices';
import { call } from '@/api/client';
import { useUser } from '@/stores/account';
import { type Change, useChange } from './useChange';
import { type Read, usePagedRead } from './useRead';

export function useNotices(): Read<OutputOf<typeof listNotices>> {
  const user = useUser();
  return usePagedRead({
    key: ['account', 'notices', user?.id],
    fetch: (cursor) => call('GET /notices', { query: { cursor } }),
    refreshOn: ['notice'],
    enabled: Boolean(user),
  });
}

export function useMarkNoticesRead(): Change<void> {
  return useChange({ send: () => call('POST /notices/read', {}), refreshes: ['notice'], inline: true });
}

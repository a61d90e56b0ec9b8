import { type listChat } from '@heartnote/domain/contracts/assistant';
import type { OutputOf } from '@heartnote/domain/contracts/endpoint';
import { MINUTE } from '@heartnote/domain/durations';
import type { QueryKey } from '@tanstack/react-query';
import { call } from '@/api/client';
import { fromThisDevice } from '@/api/guest';
import { queryClient } from '@/services/cache/queryClient';
import { useUser } from '@/stores/account';
import { type Change, type Reaction, useChange } from './useChange';
import { type Outbox, useOutbox } from './useOutbox';
import { type Read, usePagedRead } from './useRead';
import { useStore } from './useStores';

function useChatKey(): QueryKey {
  return ['account', 'chat', useUser()?.id];
}

export function useChat(): Read<OutputOf<typeof listChat>> {
  return usePagedRead({
    key: useChatKey(),
    fetch: (cursor) => call('GET /assistant', { query: { cursor } }, fromThisDevice()),
    oldestFirst: true,
  });
}

export function useChatOutbox(): Outbox {
  const storeId = useStore().id;
  return useOutbox(useChatKey(), (draft) =>
    call('POST /assistant', { body: { ...draft, storeId } }, { ...fromThisDevice(), timeout: MINUTE }),
  );
}

export function useClearChat(reaction: Reaction<void>): Change<void> {
  const queryKey = useChatKey();
  return useChange({
    ...reaction,
    send: () =>
      call('DELETE /assistant', {}, fromThisDevice()).then(() => queryClient.resetQueries({ queryKey })),
  });
}

export function useReportReply(reaction: Reaction<void>): Change<string> {
  const queryKey = useChatKey();
  return useChange({
    ...reaction,
    send: (id) =>
      call('POST /assistant/:id/report', { params: { id } }, fromThisDevice()).then(() =>
        queryClient.invalidateQueries({ queryKey }),
      ),
  });
}

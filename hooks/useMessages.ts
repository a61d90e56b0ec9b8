import type { OutputOf } from '@heartnote/domain/contracts/endpoint';
import { type listMessages, type Thread } from '@heartnote/domain/contracts/messages';
import type { QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { call, itemsOf } from '@/api/client';
import { dependsOn, refreshWhere } from '@/services/cache/queryClient';
import { inBackground } from '@/services/faults';
import { useIsManager } from '@/stores/account';
import { useIsInForeground } from './useDevice';
import { type Outbox, useOutbox } from './useOutbox';
import { type Read, usePagedRead, useRead } from './useRead';

function keyOf(threadId: string | undefined): QueryKey {
  return ['account', 'messages', threadId];
}

export function useInbox(): Read<Thread[]> {
  return useRead({
    key: ['account', 'inbox'],
    fetch: () => itemsOf(call('GET /threads', {})),
    refreshOn: ['message', 'team'],
    enabled: useIsManager(),
  });
}

export function useThread(threadId: string | undefined): Read<OutputOf<typeof listMessages>> {
  return usePagedRead({
    key: keyOf(threadId),
    fetch: (cursor) => call('GET /messages', { query: { threadId, cursor } }),
    refreshOn: ['message'],
    oldestFirst: true,
    enabled: threadId !== undefined,
  });
}

export function useThreadOutbox(threadId: string): Outbox {
  return useOutbox(keyOf(threadId), (draft) => call('POST /messages', { body: { ...draft, threadId } }));
}

export function useMarkReadWhileInView(threadId: string): void {
  const thread = useThread(threadId).data;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!thread?.unread || !isFocused || !isInForeground) return;
    inBackground(
      call('POST /threads/:id/read', { params: { id: threadId } }).then(() =>
        refreshWhere(dependsOn(['message'])),
      ),
    );
  }, [thread, threadId, isFocused, isInForeground]);
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ThreadPage } from '@/components/chat/ThreadPage';
import { useInbox } from '@/hooks/useMessages';

export default function StaffThread(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useInbox().data?.find((it) => it.id === id);
  return (
    <ThreadPage
      back
      key={id}
      threadId={id}
      title={thread?.name ?? 'Messages'}
      closed={thread?.onTeam === false}
    />
  );
}

import type { Thread } from '@heartnote/domain/contracts/messages';
import { formatRecent } from '@heartnote/domain/timeText';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ThreadPage } from '@/components/chat/ThreadPage';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { Card } from '@/components/ui/Card';
import { Initials } from '@/components/ui/Initials';
import { Prompt } from '@/components/ui/Prompt';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { WaitingCount } from '@/components/ui/WaitingCount';
import { useNow } from '@/hooks/useDevice';
import { useInbox } from '@/hooks/useMessages';
import { useStore } from '@/hooks/useStores';
import { useUser } from '@/stores/account';
import { idOf } from '@/utils/lists';

function ThreadCard({ thread: { id, name, unread, lastText, lastAt } }: { thread: Thread }): ReactElement {
  const { timezone } = useStore();
  const now = useNow();
  const isUnread = unread > 0;
  return (
    <Card
      look={isUnread ? 'highlighted' : 'raised'}
      label={isUnread ? `${name}, ${unread} unread` : undefined}
      onPress={() => router.push(`/messages/${id}`)}
    >
      <Row gap="md">
        <Initials name={name} />
        <Column grow>
          <Row>
            <Text variant="strong" grow numberOfLines={1}>
              {name}
            </Text>
            {lastAt && <Caption variant="tiny">{formatRecent(lastAt, timezone, now)}</Caption>}
          </Row>
          <Row>
            <Caption grow numberOfLines={1} color={isUnread ? 'ink' : 'secondary'}>
              {lastText ?? 'No messages yet'}
            </Caption>
            <WaitingCount count={unread} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function Inbox(): ReactElement {
  const inbox = useInbox();
  const addStaff = { label: 'Open Team', onPress: () => router.navigate('/more/team', { withAnchor: true }) };
  return (
    <Page title="Messages" subtitle="Shared by all managers">
      <Loaded read={inbox} bones="rows">
        {(threads) => (
          <LongList
            source={inbox}
            items={threads}
            keyOf={idOf}
            render={(thread) => <ThreadCard thread={thread} />}
            empty={
              <Prompt
                icon="chatbubbles-outline"
                title="No staff yet"
                detail="Everyone that you add to the team gets a thread here."
                action={addStaff}
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

export default function Messages(): ReactElement {
  const user = useUser();
  const { name } = useStore();
  return user?.role === 'staff' ? (
    <ThreadPage threadId={user.id} title="Messages" subtitle={`With the managers of ${name}`} />
  ) : (
    <Inbox />
  );
}

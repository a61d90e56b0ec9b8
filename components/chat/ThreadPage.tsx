import { MESSAGE_LENGTH } from '@heartnote/domain/limits';
import { formatRecent } from '@heartnote/domain/timeText';
import type { ReactElement } from 'react';
import { explain, isFinal } from '@/api/errors';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Prompt } from '@/components/ui/Prompt';
import { Caption } from '@/components/ui/Text';
import { useNow } from '@/hooks/useDevice';
import { useMarkReadWhileInView, useThread, useThreadOutbox } from '@/hooks/useMessages';
import { useStore } from '@/hooks/useStores';
import { useUser } from '@/stores/account';
import { dotted, shortName } from '@/utils/format';
import { Bubble, NotDelivered } from './Bubble';
import { Composer } from './Composer';
import { Transcript } from './Transcript';

interface Props {
  threadId: string;
  title: string;
  subtitle?: string;
  back?: boolean;
  /** When the staff member has left the team. */
  closed?: boolean;
}

export function ThreadPage({ threadId, closed, ...heading }: Props): ReactElement {
  const thread = useThread(threadId);
  const { outgoing, send } = useThreadOutbox(threadId);
  const myId = useUser()?.id;
  const { timezone } = useStore();
  const now = useNow();
  useMarkReadWhileInView(threadId);

  const composer = closed ? (
    <Caption centered>This person is no longer on the team.</Caption>
  ) : (
    <Composer
      placeholder="Write a message"
      maxLength={MESSAGE_LENGTH}
      onSend={(text, clear) => {
        send(text);
        clear();
      }}
    />
  );
  return (
    <Page {...heading} footer={thread.data && composer}>
      <Loaded read={thread} bones="bubbles">
        {({ items }) => (
          <Transcript loadEarlier={thread.loadMore}>
            {items.length + outgoing.length === 0 && (
              <Prompt
                icon="chatbubbles-outline"
                title="No messages yet"
                detail="All the store's managers can read this thread."
              />
            )}
            {items.map(({ id, text, senderId, senderName, at, readAt }) => {
              const isOurSide = (senderId === threadId) === (myId === threadId);
              const footnote = dotted(
                senderId !== myId && shortName(senderName),
                formatRecent(at, timezone, now),
                isOurSide && readAt && 'Read',
              );
              return <Bubble key={id} text={text} mine={isOurSide} footnote={footnote} />;
            })}
            {outgoing
              .filter(({ id }) => !items.some((message) => message.id === id))
              .map(({ id, text, error }) => (
                <Bubble key={id} mine text={text} footnote={error ? undefined : 'Sending'}>
                  {error ? (
                    <NotDelivered
                      why={isFinal(error) ? explain(error) : 'Not sent'}
                      label="Retry"
                      onRetry={() => send(text, id)}
                    />
                  ) : null}
                </Bubble>
              ))}
          </Transcript>
        )}
      </Loaded>
    </Page>
  );
}

import { ASSISTANT } from '@heartnote/domain/assistant/limits';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Conversation } from '@/components/assistant/Conversation';
import { Composer } from '@/components/chat/Composer';
import { Transcript } from '@/components/chat/Transcript';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useChat, useChatOutbox, useClearChat } from '@/hooks/useAssistant';
import { useStore } from '@/hooks/useStores';
import { useAccount } from '@/stores/account';

function ClearButton(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const clear = useClearChat({ inline: true, onDone: close });
  return (
    <>
      <IconButton icon="trash-outline" label="Clear history" onPress={() => setAsking(true)} />
      {isAsking && (
        <ChangeSheet
          title="Clear the history?"
          detail="The assistant forgets this conversation."
          action={{ label: 'Clear', look: 'danger', onPress: clear.run }}
          change={clear}
          onClose={close}
        />
      )}
    </>
  );
}

export default function Assistant(): ReactElement {
  const chat = useChat();
  const { outgoing, send } = useChatOutbox();
  const store = useStore();
  const hasAgreed = useAccount(({ agreedToAssistant }) => agreedToAssistant);
  const [heldBack, setHeldBack] = useState<{ send: () => void }>();

  // A product's page hands its question over in the route.
  const { ask } = useLocalSearchParams<{ ask?: string }>();
  const askHandedQuestion = useEffectEvent((text: string) => {
    router.setParams({ ask: '' });
    send(text.slice(0, ASSISTANT.messageLength));
  });
  useEffect(() => {
    if (ask && hasAgreed) askHandedQuestion(ask);
  }, [ask, hasAgreed]);

  function onceAgreed(action: () => void): void {
    if (hasAgreed) action();
    else setHeldBack({ send: action });
  }
  function answerConsent(agreed: boolean): void {
    useAccount.setState({ agreedToAssistant: agreed });
    if (agreed) heldBack?.send();
    else router.setParams({ ask: '' });
    setHeldBack(undefined);
  }

  const composer = (
    <Composer
      placeholder="Ask about a scent"
      maxLength={ASSISTANT.messageLength}
      onSend={(text, clear) =>
        onceAgreed(() => {
          send(text);
          clear();
        })
      }
    />
  );
  const hasHistory = Boolean(chat.data?.items.length) || outgoing.length > 0;
  return (
    <Page
      title="Assistant"
      subtitle={`Suggests only what is in stock at ${store.name}`}
      actions={hasHistory && <ClearButton />}
      footer={chat.data && composer}
    >
      <Loaded read={chat} bones="bubbles">
        {({ items }) => (
          <Transcript loadEarlier={chat.loadMore}>
            <Conversation
              messages={items}
              outgoing={outgoing}
              onSend={(text, id) => onceAgreed(() => send(text, id))}
            />
          </Transcript>
        )}
      </Loaded>
      {!hasAgreed && chat.data && Boolean(heldBack ?? ask) && (
        <Sheet
          title="Before you ask"
          detail={`What you write goes to an AI model${chat.data.provider ? ` run by ${chat.data.provider}` : " on the store's own server"}, without your name or number. It can make mistakes.`}
          action={{ label: 'Continue', onPress: () => answerConsent(true) }}
          closeLabel="Not now"
          onClose={() => answerConsent(false)}
        />
      )}
    </Page>
  );
}

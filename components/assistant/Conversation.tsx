import { ASSISTANT_UNAVAILABLE } from '@heartnote/domain/assistant/limits';
import type { ChatMessage } from '@heartnote/domain/contracts/assistant';
import type { ReactElement } from 'react';
import { explain, isFinal } from '@/api/errors';
import { Bubble, NotDelivered, TypingDots } from '@/components/chat/Bubble';
import { Chip } from '@/components/ui/Chip';
import { Prompt } from '@/components/ui/Prompt';
import { Column } from '@/components/ui/Stack';
import type { Draft, Outgoing } from '@/hooks/useOutbox';
import { Reply } from './Reply';

const QUICK_PROMPTS = [
  'Something woody for the office',
  'A floral gift, nothing too sweet',
  'Help me choose my notes',
  'What do top and base notes mean?',
];

interface Props {
  messages: ChatMessage[];
  outgoing: Outgoing[];
  onSend: (text: string, id?: string) => void;
}

export function Conversation({ messages, outgoing, onSend }: Props): ReactElement {
  if (messages.length + outgoing.length === 0) {
    return (
      <Prompt
        icon="sparkles-outline"
        title="What are you after?"
        detail="Name a mood, a note or a favourite perfume."
      >
        <Column align="center">
          {QUICK_PROMPTS.map((prompt) => (
            <Chip key={prompt} label={prompt} onPress={() => onSend(prompt)} />
          ))}
        </Column>
      </Prompt>
    );
  }

  const isAnswered = ({ id }: Draft): boolean => messages.some(({ replyTo }) => replyTo === id);

  function question(draft: Draft): ReactElement {
    const attempt = outgoing.find(({ id }) => id === draft.id);
    const hasFailed = !isAnswered(draft) && (!attempt || Boolean(attempt.error));
    const why = isFinal(attempt?.error) ? explain(attempt?.error) : ASSISTANT_UNAVAILABLE;
    return (
      <Bubble key={draft.id} mine text={draft.text}>
        {hasFailed && <NotDelivered why={why} label="Resend" onRetry={() => onSend(draft.text, draft.id)} />}
      </Bubble>
    );
  }

  return (
    <>
      {messages.map((message) =>
        message.role === 'user' ? question(message) : <Reply key={message.id} message={message} />,
      )}
      {outgoing.filter(({ id }) => !messages.some((message) => message.id === id)).map(question)}
      {outgoing.some((draft) => !draft.error && !isAnswered(draft)) && <TypingDots />}
    </>
  );
}

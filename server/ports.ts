import type { Clock } from '@heartnote/domain/durations';
import type { PushSender } from '@heartnote/domain/push';

export interface SmsSender {
  /** `phone` is in E.164. Rejects when the message was not accepted for delivery. */
  send(phone: string, text: string): Promise<void>;
}

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface LanguageModel {
  /** Gives the model's whole reply as JSON text in the asked shape, or rejects. */
  complete(messages: PromptMessage[], replySchema: Record<string, unknown>): Promise<string>;
}

/** What the server needs from the world outside its database. */
export interface ServerPorts {
  clock: Clock;
  sms: SmsSender;
  /** Without one, notices stay in the app. */
  push?: PushSender;
  /** Without one, the assistant answers that it is unavailable. */
  model?: LanguageModel;
}

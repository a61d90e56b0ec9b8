import { z } from 'zod';
import { ASSISTANT } from '../assistant/limits';
import { endpoint } from './endpoint';
import { byId, clientId, cursor, done, id, instant, pageOf, text } from './fields';

export const chatMessage = z.object({
  id,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  productIds: z.array(id),
  /** On a reply, the message that it answers. A message with no reply can be sent again under its id. */
  replyTo: id.nullable(),
  reported: z.boolean(),
  createdAt: instant,
});
export type ChatMessage = z.infer<typeof chatMessage>;

const forShopperOrGuest = { access: 'anyone', personalised: true } as const;

export const askAssistant = endpoint({
  ...forShopperOrGuest,
  method: 'POST',
  path: '/assistant',
  summary: 'Ask the assistant and get its reply; a guest sends X-Device-Id',
  body: z.object({ id: clientId, storeId: id, text: text(ASSISTANT.messageLength, 'Type a message') }),
  output: chatMessage,
  refusals: ['daily_limit', 'assistant_unavailable'],
});

export const listChat = endpoint({
  ...forShopperOrGuest,
  method: 'GET',
  path: '/assistant',
  summary: 'Read your thread, the latest page first and each page oldest first, and who runs the model',
  query: z.object({ cursor }),
  output: pageOf(chatMessage).extend({ provider: z.string().nullable() }),
});

export const clearChat = endpoint({
  ...forShopperOrGuest,
  method: 'DELETE',
  path: '/assistant',
  summary: "Delete your thread; the day's count stays",
  output: done,
});

export const reportReply = endpoint({
  ...forShopperOrGuest,
  method: 'POST',
  path: '/assistant/:id/report',
  summary: "Report a reply to the store's managers",
  params: byId,
  output: chatMessage,
});

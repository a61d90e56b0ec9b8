import { z } from 'zod';
import { MESSAGE_LENGTH } from '../limits';
import { endpoint } from './endpoint';
import { byId, clientId, cursor, done, id, instant, listOf, pageOf, text } from './fields';

export const staffMessage = z.object({
  id,
  /** The id of the staff member whose thread it is. */
  threadId: id,
  senderId: id,
  senderName: z.string(),
  text: z.string(),
  at: instant,
  readAt: instant.nullable(),
});
export type StaffMessage = z.infer<typeof staffMessage>;

export const sendMessage = endpoint({
  method: 'POST',
  path: '/messages',
  access: 'staff',
  summary: 'Write to the managers or, as a manager, in a thread',
  body: z.object({ id: clientId, threadId: id.optional(), text: text(MESSAGE_LENGTH, 'Type a message') }),
  output: staffMessage,
});

export const listMessages = endpoint({
  method: 'GET',
  path: '/messages',
  access: 'staff',
  summary: 'Read a thread: the latest page first, each page oldest first',
  query: z.object({ threadId: id.optional(), cursor }),
  output: pageOf(staffMessage).extend({ unread: z.int() }),
});

const thread = z.object({
  id,
  name: z.string(),
  onTeam: z.boolean(),
  unread: z.int(),
  lastText: z.string().nullable(),
  lastAt: instant.nullable(),
});
export type Thread = z.infer<typeof thread>;

export const listThreads = endpoint({
  method: 'GET',
  path: '/threads',
  access: 'manager',
  summary: "List the managers' shared inbox, the latest first",
  output: listOf(thread),
});

export const markThreadRead = endpoint({
  method: 'POST',
  path: '/threads/:id/read',
  access: 'staff',
  summary: "Mark the other side's messages read; for one manager is for all",
  params: byId,
  output: done,
});

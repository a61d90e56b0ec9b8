import { listMessages, listThreads, markThreadRead, sendMessage } from '@heartnote/domain/contracts/messages';
import { readPage } from '../../db/paging';
import { transact } from '../../db/transact';
import { DONE, type Route, route } from '../../http/route';
import { inboxOf, markRead, messagesIn, openConversation, unreadIn, write } from './threads';

export const messageRoutes: Route[] = [
  route(sendMessage, (context, { caller, body }) =>
    transact(context, async (tx) => write(tx, await openConversation(tx.db, caller, body.threadId), body)),
  ),

  route(listMessages, async ({ db }, { caller, query }) => {
    const conversation = await openConversation(db, caller, query.threadId);
    const [{ items, next }, unread] = await Promise.all([
      readPage(messagesIn(db, conversation), 'seq', query.cursor),
      db.selectFrom('staffMessages').select('id').where(unreadIn(conversation)).execute(),
    ]);
    return { items: items.reverse(), next, unread: unread.length };
  }),

  route(listThreads, async ({ db }, { caller }) => ({ items: await inboxOf(db, caller) })),

  route(markThreadRead, async (context, { caller, params }) => {
    await transact(context, async (tx) => markRead(tx, await openConversation(tx.db, caller, params.id)));
    return DONE;
  }),
];

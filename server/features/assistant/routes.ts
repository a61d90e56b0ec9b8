import { randomUUID } from 'node:crypto';
import { askAssistant, clearChat, listChat, reportReply } from '@heartnote/domain/contracts/assistant';
import { shortened } from '@heartnote/domain/text';
import type { Config } from '../../config';
import { readPage } from '../../db/paging';
import { transact } from '../../db/transact';
import { networkOf } from '../../http/network';
import { found } from '../../http/refusal';
import { DONE, type Route, route } from '../../http/route';
import { notifyManagers } from '../notices/notify';
import { readStore } from '../stores/readStore';
import { ask } from './ask';
import { ownerOf, threadOf } from './threads';

/** Shoppers are told who gets their text before they send any. */
function providerName({ LLM_PROVIDER_NAME, LLM_BASE_URL }: Config): string | null {
  return LLM_PROVIDER_NAME ?? (LLM_BASE_URL ? new URL(LLM_BASE_URL).hostname : null);
}

export const assistantRoutes: Route[] = [
  route(askAssistant, async (context, call) => {
    const { id = randomUUID(), storeId, text } = call.body;
    const owner = await ownerOf(context.db, call);
    const store = await readStore(context.db, storeId);
    return ask(context, { id, text, owner, store, network: networkOf(call.request) });
  }),

  route(listChat, async ({ db, config }, call) => {
    const { items, next } = await readPage(threadOf(db, await ownerOf(db, call)), 'seq', call.query.cursor);
    return { items: items.reverse(), next, provider: providerName(config) };
  }),

  route(clearChat, async ({ db }, call) => {
    const owner = await ownerOf(db, call);
    await db
      .deleteFrom('chatMessages')
      .where((where) => where.and(owner))
      .execute();
    return DONE;
  }),

  route(reportReply, async (context, call) => {
    const owner = await ownerOf(context.db, call);
    return transact(context, async (tx) => {
      const replies = threadOf(tx.db, owner).where('role', '=', 'assistant');
      const reply = found(
        await replies.where('id', '=', call.params.id).forNoKeyUpdate().executeTakeFirst(),
        'reply',
      );
      if (reply.reported) return reply;

      await tx.db.updateTable('chatMessages').set({ reported: true }).where('id', '=', reply.id).execute();
      await notifyManagers(tx, reply, {
        title: "A shopper reported the assistant's reply",
        body: shortened(reply.text, 1000),
        subject: 'reply',
        subjectId: reply.id,
        quotedUserId: call.caller?.id,
      });
      return { ...reply, reported: true };
    });
  }),
];

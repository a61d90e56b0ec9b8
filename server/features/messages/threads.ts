import type { StaffMessage, Thread } from '@heartnote/domain/contracts/messages';
import { shortened } from '@heartnote/domain/text';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { notFound, Refusal } from '../../http/refusal';
import { room } from '../../live/rooms';
import { lockCaller, type Member } from '../auth/callers';
import { notify, notifyManagers } from '../notices/notify';

type Writer = Pick<Member, 'id' | 'name' | 'role' | 'storeId'>;

/** One thread, as one of its two sides sees it. */
export interface Conversation {
  storeId: string;
  threadId: string;
  reader: Writer;
  onTeam: boolean;
}

export async function openConversation(
  db: Db,
  reader: Writer,
  threadId: string = reader.id,
): Promise<Conversation> {
  const { storeId } = reader;
  if (threadId === reader.id) return { storeId, threadId, reader, onTeam: true };

  const member = await db
    .selectFrom('users')
    .select('storeId')
    .where('id', '=', threadId)
    .where((where) => where.or({ storeId, formerStoreId: storeId }))
    .executeTakeFirst();
  if (!member || reader.role !== 'manager') throw notFound('thread');
  return { storeId, threadId, reader, onTeam: member.storeId === storeId };
}

export function messagesIn(
  db: Db,
  { storeId, threadId }: Conversation,
): SelectQueryBuilder<Tables, 'staffMessages', StaffMessage> {
  return db
    .selectFrom('staffMessages')
    .selectAll()
    .select(sql<string>`(select name from users where id = sender_id)`.as('senderName'))
    .where((where) => where.and({ storeId, threadId }));
}

export function unreadIn({ storeId, threadId, reader }: Conversation): Expression<boolean> {
  const readerIsManager = reader.id !== threadId;
  return sql`store_id = ${storeId} and thread_id = ${threadId} and read_at is null
    and (sender_id = thread_id) = ${readerIsManager}`;
}

function announce(tx: Tx, { storeId, threadId }: Conversation): void {
  tx.emit([room.user(threadId), room.managers(storeId)], { type: 'message', id: threadId });
}

export async function write(
  tx: Tx,
  conversation: Conversation,
  { id, text }: { id?: string; text: string },
): Promise<StaffMessage> {
  const { storeId, threadId, reader: sender } = conversation;
  await lockCaller(tx, sender.id);
  const sent = messagesIn(tx.db, conversation).where('senderId', '=', sender.id);
  const repeated = id && (await sent.where('id', '=', id).executeTakeFirst());
  if (repeated) return repeated;
  if (!conversation.onTeam) throw new Refusal('not_found', 'This person is no longer on the team');

  const message = await tx.db
    .insertInto('staffMessages')
    .values({ id, storeId, threadId, senderId: sender.id, text, at: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const notice = {
    title: sender.name,
    body: shortened(text, 140),
    subject: 'thread',
    subjectId: threadId,
  } as const;
  if (sender.id === threadId) await notifyManagers(tx, { storeId, actorId: sender.id }, notice);
  else await notify(tx, [{ ...notice, userId: threadId }]);
  announce(tx, conversation);
  return { ...message, senderName: sender.name };
}

export async function markRead(tx: Tx, conversation: Conversation): Promise<void> {
  const { storeId, threadId, reader } = conversation;
  await tx.db.updateTable('staffMessages').set({ readAt: tx.now }).where(unreadIn(conversation)).execute();
  // The same side's notices of those messages have nothing more to say.
  await tx.db
    .updateTable('notices')
    .set({ readAt: tx.now })
    .where((where) => where.and({ subject: 'thread', subjectId: threadId, readAt: null }))
    .where('userId', reader.id === threadId ? '=' : '<>', threadId)
    .execute();
  announce(tx, conversation);
  tx.emit([reader.id === threadId ? room.user(threadId) : room.managers(storeId)], { type: 'notice' });
}

/** Every staff member has a thread. A manager or a former member has one only if it holds messages. */
export async function inboxOf(db: Db, { id: readerId, storeId }: Writer): Promise<Thread[]> {
  const inThread = sql`staff_messages m where m.thread_id = users.id and m.store_id = ${storeId}`;
  const { rows } = await sql<Thread>`
    select users.id, name, store_id is not distinct from ${storeId} as on_team, last.text as last_text, last.at as last_at,
      (select count(*) from ${inThread} and read_at is null and (sender_id = thread_id) = (thread_id <> ${readerId})) as unread
    from users left join lateral (select text, at from ${inThread} order by seq desc limit 1) last on true
    where (store_id = ${storeId} or former_store_id = ${storeId})
      and (last.at is not null or (store_id = ${storeId} and role = 'staff'))
    order by last.at desc nulls last, name`.execute(db);
  return rows;
}

import { randomUUID } from 'node:crypto';
import { ASSISTANT, ASSISTANT_UNAVAILABLE } from '@heartnote/domain/assistant/limits';
import type { ChatMessage } from '@heartnote/domain/contracts/assistant';
import { id as uuid } from '@heartnote/domain/contracts/fields';
import type { Store } from '@heartnote/domain/contracts/stores';
import { dayOf } from '@heartnote/domain/storeTime';
import { withinTime } from '@heartnote/domain/withinTime';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { type Allowance, refund, spend } from '../../db/allowances';
import { anyOf } from '../../db/anyOf';
import type { Db } from '../../db/connect';
import { transact, type Tx } from '../../db/transact';
import { Refusal } from '../../http/refusal';
import { lockCaller } from '../auth/callers';
import { available } from '../catalogue/products';
import { catalogueOf } from '../catalogue/snapshot';
import { spanOfDays } from '../stores/calendar';
import { type ModelReply, modelReply, promptFor, REPLY_SCHEMA } from './prompt';
import { type Owner, threadOf } from './threads';

export interface Question {
  id: string;
  text: string;
  owner: Owner;
  store: Store;
  network: string;
}

function allowancesFor(
  { clock, config, secrets }: Context,
  { owner, store, network }: Question,
): (Allowance & { whenSpent: string })[] {
  const resetAt = new Date(spanOfDays(dayOf(clock.now(), store.timezone), 1, store.timezone).end);
  const personal = {
    key: `assistant:${secrets.hash(JSON.stringify(owner))}`,
    limit: ASSISTANT.messagesPerDay,
    resetAt,
    whenSpent: `That is today's ${ASSISTANT.messagesPerDay} messages. The assistant is back tomorrow`,
  };
  const perNetwork = {
    key: `assistant:${secrets.hash(network)}`,
    limit: config.GUEST_QUESTIONS_PER_ADDRESS_PER_DAY,
    resetAt,
    whenSpent: "Guests on this network have used today's messages. Sign in to go on",
  };
  return 'userId' in owner ? [personal] : [personal, perNetwork];
}

/** Saved before the model is asked, so that a failure keeps it for Resend. */
async function keepQuestion({ db, now }: Tx, { id, text, owner, store }: Question): Promise<ChatMessage> {
  const resent = await threadOf(db, owner).where('id', '=', id).where('role', '=', 'user').executeTakeFirst();
  if (resent) return resent;
  return db
    .insertInto('chatMessages')
    .values({ ...owner, id, storeId: store.id, role: 'user', text, productIds: [], createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Whole exchanges only: some models reject turns that do not alternate. */
async function recentExchanges(db: Db, owner: Owner): Promise<ChatMessage[]> {
  const recent = await threadOf(db, owner)
    .orderBy('seq', 'desc')
    .limit(ASSISTANT.messagesRemembered + 1)
    .execute();
  return recent.reverse().flatMap((reply) => {
    const question = recent.find(({ id }) => id === reply.replyTo);
    return question ? [question, reply] : [];
  });
}

async function availableIdsIn(db: Db, storeId: string, among?: string[]): Promise<Set<string>> {
  const { ids } = await db
    .selectFrom('products')
    .select(sql<string[] | null>`json_agg(id)`.as('ids'))
    .where((where) => where.and({ storeId, archived: false }))
    .where(available, '>', 0)
    .$if(among !== undefined, (all) => all.where('id', '=', anyOf(among ?? [])))
    .executeTakeFirstOrThrow();
  return new Set(ids);
}

async function consultModel(
  { db, model, config, log }: Context,
  { owner, store }: Question,
  asked: ChatMessage,
): Promise<ModelReply> {
  const [earlier, { items: catalogue }, availableIds] = await Promise.all([
    recentExchanges(db, owner),
    catalogueOf(db, store.id),
    availableIdsIn(db, store.id),
  ]);
  const prompt = promptFor(
    [...earlier, asked],
    { store, catalogue, availableIds },
    config.LLM_PROMPT_PRODUCTS,
  );
  try {
    if (!model) throw new Error('LLM_BASE_URL is not set');
    return modelReply.parse(
      JSON.parse(await withinTime(config.LLM_TIMEOUT_MS, model.complete(prompt, REPLY_SCHEMA))),
    );
  } catch (error) {
    log.error({ err: error }, 'the language model failed');
    throw new Refusal('assistant_unavailable', ASSISTANT_UNAVAILABLE);
  }
}

async function keepReply(
  { db, now }: Tx,
  question: Question,
  { text, productIds }: ModelReply,
): Promise<ChatMessage> {
  // Stock is read again, because the model may have taken a while, and may have made ids up.
  const named = [...new Set(productIds.flatMap((given) => uuid.safeParse(given).data ?? []))];
  const availableIds = await availableIdsIn(db, question.store.id, named);
  const cards = named.filter((id) => availableIds.has(id)).slice(0, ASSISTANT.cardsPerReply);
  const reply = {
    role: 'assistant',
    text,
    productIds: cards,
    replyTo: question.id,
    createdAt: now.toISOString(),
  } as const;

  // Meanwhile the thread may have been cleared, or have moved to an account.
  const home = await db
    .selectFrom('chatMessages')
    .select(['userId', 'deviceId'])
    .where('id', '=', question.id)
    .forShare()
    .executeTakeFirst();
  if (!home) return { ...reply, id: randomUUID(), reported: false };
  return db
    .insertInto('chatMessages')
    .values({ ...reply, ...home, storeId: question.store.id })
    .onConflict((conflict) => conflict.column('replyTo').doUpdateSet({ replyTo: question.id }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function ask(context: Context, question: Question): Promise<ChatMessage> {
  const { owner } = question;
  const answered = await threadOf(context.db, owner).where('replyTo', '=', question.id).executeTakeFirst();
  if (answered) return answered;

  const allowances = allowancesFor(context, question);
  const asked = await transact(context, async (tx) => {
    if ('userId' in owner) await lockCaller(tx, owner.userId);
    for (const allowance of allowances) {
      if (!(await spend(tx, allowance))) throw new Refusal('daily_limit', allowance.whenSpent);
    }
    return keepQuestion(tx, question);
  });

  try {
    const reply = await consultModel(context, question, asked);
    return await transact(context, (tx) => keepReply(tx, question, reply));
  } catch (error) {
    for (const allowance of allowances) await refund(context.db, allowance);
    throw error;
  }
}

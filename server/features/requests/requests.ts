import type { Paged } from '@heartnote/domain/contracts/fields';
import type { StockRequest } from '@heartnote/domain/contracts/requests';
import { after, DAY } from '@heartnote/domain/durations';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Workplace } from '../../context';
import type { Db } from '../../db/connect';
import { readPage } from '../../db/paging';
import type { Tables } from '../../db/tables';
import { transact } from '../../db/transact';
import { found, Refusal } from '../../http/refusal';
import { lockCaller } from '../auth/callers';
import { lockProduct } from '../catalogue/products';
import { expireOverdueHolds } from '../reservations/deadlines';
import { productAndCustomer } from '../reservations/reading';
import { announceRequests } from './waitingShoppers';

const NOTIFIED_STAY_IN_QUEUE = 14 * DAY;

type Owner = { userId: string } | { storeId: string };
type Filter = Partial<Pick<StockRequest, 'id' | 'userId' | 'storeId' | 'productId' | 'status'>>;

function requestsWhere(db: Db, filter: Filter): SelectQueryBuilder<Tables, 'stockRequests', StockRequest> {
  return db
    .selectFrom('stockRequests')
    .selectAll()
    .select(productAndCustomer)
    .where((where) => where.and(filter));
}

export async function askFor(
  workplace: Workplace,
  userId: string,
  { id, productId, note }: { id?: string; productId: string; note?: string | null },
): Promise<StockRequest> {
  await expireOverdueHolds(workplace, productId);
  return transact(workplace, async (tx) => {
    await lockCaller(tx, userId);
    const open = requestsWhere(tx.db, { userId, productId, status: 'open' });
    const repeated = id ? await requestsWhere(tx.db, { userId, id }).executeTakeFirst() : undefined;
    const earlier = repeated ?? (await open.executeTakeFirst());
    if (earlier) return earlier;

    // The lock keeps a restock from slipping in between this check and the insert.
    const { storeId, onHand, reserved, archived } = await lockProduct(tx, productId);
    if (archived) throw new Refusal('not_found', 'The store no longer sells this perfume');
    if (onHand > reserved) throw new Refusal('in_stock', 'It is in stock now, so you can reserve it');

    await tx.db
      .insertInto('stockRequests')
      .values({ id, userId, storeId, productId, note: note || null, createdAt: tx.now })
      .execute();
    const request = await open.executeTakeFirstOrThrow();
    announceRequests(tx, [request]);
    return request;
  });
}

export async function readRequest(db: Db, filter: Owner & { id: string }): Promise<StockRequest> {
  return found(await requestsWhere(db, filter).executeTakeFirst(), 'request');
}

const ENDS_FROM = { cancelled: ['open'], closed: ['open', 'notified'] } as const;

export function endRequest(
  workplace: Workplace,
  filter: Owner & { id: string },
  status: keyof typeof ENDS_FROM,
): Promise<StockRequest> {
  return transact(workplace, async (tx) => {
    const request = await readRequest(tx.db, filter);
    await tx.db
      .updateTable('stockRequests')
      .set({ status })
      .where('id', '=', request.id)
      .where('status', 'in', ENDS_FROM[status])
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('wrong_status', 'This request is no longer open'));
    announceRequests(tx, [request]);
    return { ...request, status };
  });
}

export async function requestsOf(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<Paged<StockRequest>> {
  const [open, others] = await Promise.all([
    cursor ? [] : requestsWhere(db, { userId, status: 'open' }).orderBy('seq', 'desc').execute(),
    readPage(requestsWhere(db, { userId }).where('status', '<>', 'open'), 'seq', cursor),
  ]);
  return { items: [...open, ...others.items], next: others.next };
}

export function requestQueue({ db, clock }: Workplace, storeId: string): Promise<StockRequest[]> {
  const since = after(clock.now(), -NOTIFIED_STAY_IN_QUEUE);
  return requestsWhere(db, { storeId })
    .where(sql<boolean>`(status = 'open' or (status = 'notified' and told_at > ${since}))`)
    .orderBy('seq')
    .execute();
}

import { after, DAY } from '@heartnote/domain/durations';
import { type Expression, sql, type SqlBool } from 'kysely';
import { anyOf } from '../../db/anyOf';
import type { Tx } from '../../db/transact';
import { room } from '../../live/rooms';
import { notify } from '../notices/notify';

export function announceRequests(tx: Tx, requests: { id: string; userId: string; storeId: string }[]): void {
  for (const { id, userId, storeId } of requests) {
    tx.emit([room.user(userId), room.managers(storeId)], { type: 'request', id });
  }
}

interface Telling {
  productIds: string[];
  only?: Expression<SqlBool>;
  status: 'open' | 'notified';
  news: string;
}

async function tell(tx: Tx, { productIds, only = sql`true`, status, news }: Telling): Promise<void> {
  const told = await tx.db
    .updateTable('stockRequests as r')
    .from('products')
    .innerJoin('stores', 'stores.id', 'products.storeId')
    .set({ status, toldAt: tx.now })
    .whereRef('products.id', '=', 'r.productId')
    .where('r.productId', '=', anyOf(productIds))
    .where('r.status', '=', 'open')
    .where(only)
    .returning(['r.id', 'r.userId', 'r.storeId', 'r.productId', 'products.name', 'stores.name as storeName'])
    .execute();

  announceRequests(tx, told);
  await notify(
    tx,
    told.map(({ userId, productId, name, storeName }) => ({
      userId,
      title: `${name} ${news}`,
      body: `Nothing is held for you yet. Reserve it to pick it up at ${storeName}.`,
      subject: 'product',
      subjectId: productId,
    })),
  );
}

export function tellOfRestock(tx: Tx, productIds: string[]): Promise<void> {
  return tell(tx, { productIds, status: 'notified', news: 'is back in stock' });
}

/** A released bottle may go in minutes, so the requests stay open for the real restock. */
export function tellOfRelease(tx: Tx, productIds: string[]): Promise<void> {
  const notToldToday = sql<boolean>`(r.told_at is null or r.told_at <= ${after(tx.now, -DAY)})`;
  return tell(tx, { productIds, only: notToldToday, status: 'open', news: 'has just become available' });
}

/** Closes a product's requests: one shopper's when they reserve it, or everyone's when it is archived. */
export async function closeRequestsFor(tx: Tx, productId: string, userId?: string): Promise<void> {
  const closed = await tx.db
    .updateTable('stockRequests')
    .set({ status: 'closed' })
    .where((where) => where.and({ productId, userId }))
    .where('status', 'in', ['open', 'notified'])
    .returning(['id', 'userId', 'storeId'])
    .execute();
  announceRequests(tx, closed);
}

import type { PerfumeLabel, Product } from '@heartnote/domain/contracts/catalogue';
import { type Selectable, sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { found } from '../../http/refusal';

export type ProductRow = Selectable<Tables['products']>;

export const available = sql<number>`products.on_hand - products.reserved`;

/** Only the store's own team sees the counters behind `available`. */
export function productFor(viewer: { storeId: string | null } | null, row: ProductRow): Product {
  const { onHand, reserved, ...shown } = row;
  const counters = viewer?.storeId === row.storeId && { onHand, reserved };
  return { ...shown, ...counters, available: onHand - reserved };
}

export async function readProduct(db: Db, id: string): Promise<ProductRow> {
  return found(
    await db.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst(),
    'product',
  );
}

export async function readStoreProduct(db: Db, storeId: string, id: string): Promise<ProductRow> {
  const product = await readProduct(db, id);
  return found(product.storeId === storeId ? product : undefined, 'product');
}

export type LockedProduct = Pick<ProductRow, 'storeId' | 'price' | 'archived' | 'onHand' | 'reserved'> &
  PerfumeLabel;

export async function lockProduct({ db }: Tx, id: string): Promise<LockedProduct> {
  const product = await db
    .selectFrom('products')
    .select(['storeId', 'price', 'archived', 'onHand', 'reserved', 'name', 'house', 'sizeMl', 'family'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return found(product, 'product');
}

/** Always in id order, so that two changes of several products cannot deadlock. */
export async function lockProducts({ db }: Tx, ids: string[]): Promise<void> {
  await sql`select from products where id = any(${ids}) order by id for no key update`.execute(db);
}

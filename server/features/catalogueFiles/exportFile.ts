import { PRODUCT_FIELDS } from '@heartnote/domain/productFields';
import type { Db } from '../../db/connect';
import { toCsv } from '../../http/csv';

export async function exportFile(db: Db, storeId: string): Promise<string> {
  const products = await db
    .selectFrom('products')
    .select(PRODUCT_FIELDS)
    .where('storeId', '=', storeId)
    .where('archived', '=', false)
    .orderBy('house')
    .orderBy('name')
    .orderBy('sizeMl')
    .execute();
  const cellOf = (value: unknown): unknown => (Array.isArray(value) ? value.join(', ') : value);
  return toCsv([
    [...PRODUCT_FIELDS],
    ...products.map((it) => PRODUCT_FIELDS.map((field) => cellOf(it[field]))),
  ]);
}

import { productDetails } from '@heartnote/domain/productFields';
import type { Db } from '../../db/connect';
import { toCsv } from '../../http/csv';
import { catalogueOf } from '../catalogue/snapshot';

const DETAILS = productDetails.keyof().options;

function cellOf(value: unknown): unknown {
  return Array.isArray(value) ? value.join(', ') : value;
}

export async function exportFile(db: Db, storeId: string): Promise<string> {
  const { items } = await catalogueOf(db, storeId);
  const stock = await db
    .selectFrom('products')
    .select(['id', 'onHand'])
    .where('storeId', '=', storeId)
    .execute();
  const onHandOf = new Map(stock.map(({ id, onHand }) => [id, onHand]));
  const rows = items
    .toSorted((a, b) => a.house.localeCompare(b.house))
    .map((perfume) => [...DETAILS.map((field) => cellOf(perfume[field])), onHandOf.get(perfume.id)]);
  return toCsv([[...DETAILS, 'onHand'], ...rows]);
}

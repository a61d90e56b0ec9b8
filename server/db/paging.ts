import type { Paged } from '@heartnote/domain/contracts/fields';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';

const PAGE_SIZE = 30;

/** One page, newest first, keyed on a column that counts upwards. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  column: StringReference<Schema, Table>,
  cursor: string | undefined,
): Promise<Paged<Row>> {
  const position = sql.ref<number>(column);
  const older = cursor === undefined ? query : query.where(position, '<', sql<number>`${cursor}`);
  const rows = (await older
    .select(position.as('position'))
    .orderBy(position, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute()) as (Row & { position: number })[];
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? String(items.at(-1)?.position) : null };
}

/** One page of a list that is already in memory. Its cursor is a position. */
export function slicePage<Item>(all: Item[], cursor: string = '0'): Paged<Item> {
  const end = Number(cursor) + PAGE_SIZE;
  return { items: all.slice(Number(cursor), end), next: end < all.length ? String(end) : null };
}

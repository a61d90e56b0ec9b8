import type { PerfumeLabel } from '@heartnote/domain/contracts/catalogue';
import type { Paged } from '@heartnote/domain/contracts/fields';
import type { StockRequest } from '@heartnote/domain/contracts/requests';
import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { readPage } from '../../db/paging';
import type { Tables } from '../../db/tables';
import type { Caller } from '../auth/callers';

export type Holds = SelectQueryBuilder<Tables, 'reservations', Reservation>;

/** Subqueries rather than joins, so that a lock takes only the record itself and a page reads only its own rows. */
export const productAndCustomer = [
  sql<PerfumeLabel>`(
    select json_build_object('name', name, 'house', house, 'sizeMl', size_ml, 'family', family)
    from products where id = product_id)`.as('product'),
  sql<StockRequest['customer']>`(
    select json_build_object('name', name, 'phone', phone) from users where id = user_id)`.as('customer'),
] as const;

export function holds(db: Db): Holds {
  return db.selectFrom('reservations').selectAll().select(productAndCustomer);
}

export function activeHolds(db: Db): Holds {
  return holds(db).where('closedSeq', 'is', null);
}

export function closedHolds(db: Db): Holds {
  return holds(db).where('closedSeq', 'is not', null);
}

/** A reservation is seen by its shopper and by its store's team. */
export function holdSeenBy(db: Db, { id: userId, storeId }: Caller, id: string): Holds {
  return holds(db)
    .where('id', '=', id)
    .where((where) => where.or({ userId, storeId: storeId ?? undefined }));
}

export async function holdsOf(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<Paged<Reservation>> {
  const [active, past] = await Promise.all([
    cursor ? [] : activeHolds(db).where('userId', '=', userId).orderBy('createdAt', 'desc').execute(),
    readPage(closedHolds(db).where('userId', '=', userId), 'closedSeq', cursor),
  ]);
  return { items: [...active, ...past.items], next: past.next };
}

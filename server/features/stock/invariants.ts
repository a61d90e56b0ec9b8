import { sql } from 'kysely';
import type { Db } from '../../db/connect';

/** Describes each product whose counters disagree with its holds or its history. Safe on a live database. */
export async function findStockFaults(db: Db): Promise<string[]> {
  const { rows } = await sql<{ fault: string }>`
    select format('%s (%s): on hand %s and reserved %s, but active holds total %s and the history gives %s and %s',
      name, id, on_hand, reserved, held, moved_on_hand, moved_reserved) as fault
    from products,
      lateral (
        select coalesce(sum(qty), 0) as held from reservations
        where product_id = products.id and closed_seq is null
      ) holds,
      lateral (
        select coalesce(sum(on_hand_change), 0) as moved_on_hand, coalesce(sum(reserved_change), 0) as moved_reserved
        from stock_movements where product_id = products.id
      ) history
    where not (reserved between 0 and on_hand and (reserved, on_hand, reserved) = (held, moved_on_hand, moved_reserved))
    order by name`.execute(db);
  return rows.map(({ fault }) => fault);
}

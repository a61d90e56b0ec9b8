import type { MovementReason } from '@heartnote/domain/stock';
import { sql } from 'kysely';
import type { Tx } from '../../db/transact';
import { room } from '../../live/rooms';
import { lockProducts } from '../catalogue/products';
import { announceCatalogue } from '../catalogue/snapshot';
import { tellOfRelease, tellOfRestock } from '../requests/waitingShoppers';

export interface Movement {
  productId: string;
  reason: MovementReason;
  onHandChange?: number;
  reservedChange?: number;
  /** Null when the server or the operator acts. */
  actorId: string | null;
  reservationId?: string;
  clientId?: string;
}

interface MovedProduct {
  productId: string;
  storeId: string;
  onHand: number;
  reserved: number;
  version: number;
  availableChange: number;
}

/** Past this many products, one hint to refetch is cheaper than an event for each. */
const MOST_SINGLE_EVENTS = 50;

async function record({ db, now }: Tx, movements: Movement[]): Promise<MovedProduct[]> {
  const column = (key: keyof Movement): unknown[] => movements.map((movement) => movement[key]);
  const { rows } = await sql<MovedProduct>`
    with history as (
      insert into stock_movements
        (product_id, reason, on_hand_change, reserved_change, actor_id, reservation_id, client_id, at)
      select product, reason, coalesce(on_hand, 0), coalesce(reserved, 0), actor, reservation, client, ${now}
      from unnest(
        ${column('productId')}::uuid[], ${column('reason')}::text[], ${column('onHandChange')}::int[],
        ${column('reservedChange')}::int[], ${column('actorId')}::uuid[], ${column('reservationId')}::uuid[],
        ${column('clientId')}::uuid[]
      ) as movement (product, reason, on_hand, reserved, actor, reservation, client)
      returning product_id, on_hand_change, reserved_change
    ), net as (
      select product_id, sum(on_hand_change) as on_hand, sum(reserved_change) as reserved
      from history group by product_id
    )
    update products p
    set on_hand = p.on_hand + net.on_hand, reserved = p.reserved + net.reserved, version = p.version + 1
    from net where p.id = net.product_id
    returning net.product_id, p.store_id, p.on_hand, p.reserved, p.version,
      net.on_hand - net.reserved as available_change`.execute(db);
  return rows;
}

function announce(tx: Tx, moved: MovedProduct[]): void {
  if (moved.length > MOST_SINGLE_EVENTS) {
    for (const storeId of new Set(moved.map((product) => product.storeId))) announceCatalogue(tx, storeId);
    return;
  }
  for (const { productId, storeId, onHand, reserved, version } of moved) {
    const level = { type: 'stock', productId, available: onHand - reserved, version } as const;
    tx.emit([room.visitors(storeId)], level);
    tx.emit([room.team(storeId)], { ...level, onHand, reserved });
  }
}

async function tellWaitingShoppers(tx: Tx, movements: Movement[], moved: MovedProduct[]): Promise<void> {
  const raised = new Set(movements.filter((it) => (it.onHandChange ?? 0) > 0).map((it) => it.productId));
  const restocked: string[] = [];
  const released: string[] = [];
  for (const { productId, onHand, reserved, availableChange } of moved) {
    const available = onHand - reserved;
    if (available === 0) continue;
    if (raised.has(productId)) restocked.push(productId);
    else if (availableChange === available) released.push(productId);
  }
  if (restocked.length > 0) await tellOfRestock(tx, restocked);
  if (released.length > 0) await tellOfRelease(tx, released);
}

/**
 * The only way that onHand or reserved changes. Each movement becomes a history row, and a product's
 * movements apply as one, so nobody is told of a bottle that is released and written off together.
 */
export async function moveStock(tx: Tx, requested: Movement[]): Promise<void> {
  const movements = requested.filter(({ onHandChange, reservedChange }) => onHandChange || reservedChange);
  const productIds = [...new Set(movements.map(({ productId }) => productId))];
  if (productIds.length === 0) return;
  if (productIds.length > 1) await lockProducts(tx, productIds);

  const moved = await record(tx, movements);
  announce(tx, moved);
  await tellWaitingShoppers(tx, movements, moved);
}

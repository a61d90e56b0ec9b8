import type { ParsedInputOf } from '@heartnote/domain/contracts/endpoint';
import { type Reservation, reservation } from '@heartnote/domain/contracts/reservations';
import type { adjustStock } from '@heartnote/domain/contracts/stockroom';
import { bottlesIn, type CancelReason } from '@heartnote/domain/holds';
import { type Adjustment, MAX_ON_HAND, onHandAfter } from '@heartnote/domain/stock';
import { counted } from '@heartnote/domain/text';
import type { Tx } from '../../db/transact';
import { invalid, Refusal } from '../../http/refusal';
import { lockProduct } from '../catalogue/products';
import { activeHolds } from '../reservations/reading';
import { cancelForStore, releaseOf } from '../reservations/steps';
import { moveStock } from './moveStock';

type Change = ParsedInputOf<typeof adjustStock>['body'] & { productId: string; actorId: string };

const SHOPPERS_ARE_TOLD: Record<Adjustment, CancelReason> = {
  count: 'missing',
  damage: 'damaged',
  sale: 'other',
  delivery: 'other',
};

function lockChosenHolds({ db }: Tx, { productId, cancelReservationIds }: Change): Promise<Reservation[]> {
  if (!cancelReservationIds?.length) return Promise.resolve([]);
  return activeHolds(db)
    .where('productId', '=', productId)
    .where('id', 'in', cancelReservationIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Whether this change has arrived before. One that was altered between tries must not pass for saved. */
async function isRepeat(
  { db }: Tx,
  { id, productId, reason, qty, expectedOnHand = 0 }: Change,
): Promise<boolean> {
  if (!id) return false;
  const earlier = await db
    .selectFrom('stockMovements')
    .select('onHandChange')
    .where((where) => where.and({ productId, clientId: id }))
    .executeTakeFirst();
  if (earlier && earlier.onHandChange !== onHandAfter(expectedOnHand, reason, qty) - expectedOnHand) {
    throw new Refusal('stale_count', 'Your first try was saved after all. Close this and check the history');
  }
  return earlier !== undefined;
}

async function belowReserved(
  { db }: Tx,
  productId: string,
  onHand: number,
  shortfall: number,
): Promise<Refusal> {
  const active = await activeHolds(db)
    .where('productId', '=', productId)
    .orderBy('createdAt', 'desc')
    .execute();
  const message =
    shortfall > bottlesIn(active)
      ? `The store has only ${counted(onHand, 'bottle')} on hand`
      : `That leaves the reservations ${counted(shortfall, 'bottle')} short`;
  return new Refusal('below_reserved', message, {
    shortfall,
    holds: active.map((hold) => reservation.parse(hold)),
  });
}

/** Changes onHand and, where the holds would then lack bottles, cancels the chosen ones in the same step. */
export async function adjust(tx: Tx, change: Change): Promise<void> {
  const { id: clientId, productId, actorId, reason, qty, expectedOnHand } = change;
  const chosen = await lockChosenHolds(tx, change);
  const { onHand, reserved } = await lockProduct(tx, productId);
  if (await isRepeat(tx, change)) return;
  if (reason === 'count' && expectedOnHand !== onHand) {
    throw new Refusal('stale_count', `Stock changed to ${onHand} while you counted. Check the shelf again`, {
      onHand,
    });
  }

  const remaining = onHandAfter(onHand, reason, qty);
  if (remaining > MAX_ON_HAND) throw invalid('qty', 'Is more than a store can hold');
  const shortfall = reserved - remaining;
  const cancelled = shortfall > 0 ? chosen : [];
  if (shortfall > bottlesIn(cancelled)) throw await belowReserved(tx, productId, onHand, shortfall);

  // Bottles set aside are the last to be thought lost, so that any left over get put back.
  let unaccounted = shortfall;
  for (const hold of cancelled.toSorted((a, b) => a.status.localeCompare(b.status))) {
    const lost = Math.min(unaccounted, hold.qty);
    unaccounted -= lost;
    await cancelForStore(tx, hold, { reason: SHOPPERS_ARE_TOLD[reason], lost });
  }
  await moveStock(tx, [
    ...cancelled.map((hold) => releaseOf(hold, 'cancelled', actorId)),
    { productId, reason, onHandChange: remaining - onHand, actorId, clientId },
  ]);
}

import { randomInt } from 'node:crypto';
import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { after } from '@heartnote/domain/durations';
import { canReserve, HOLD } from '@heartnote/domain/holds';
import { PICKUP_CODE_ALPHABET, PICKUP_CODE_LENGTH } from '@heartnote/domain/pickups';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Workplace } from '../../context';
import type { Tables } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { Refusal } from '../../http/refusal';
import { type Caller, lockCaller } from '../auth/callers';
import { lockProduct } from '../catalogue/products';
import { closeRequestsFor } from '../requests/waitingShoppers';
import { moveStock } from '../stock/moveStock';
import { expireOverdueHolds } from './deadlines';
import { holds } from './reading';
import { announceHold } from './steps';

type Shopper = Pick<Caller, 'id' | 'name' | 'phone'>;

interface Wish {
  id?: string;
  productId: string;
  qty: number;
}

function randomPickupCode(): string {
  const randomCharacter = (): string => PICKUP_CODE_ALPHABET.charAt(randomInt(PICKUP_CODE_ALPHABET.length));
  return Array.from({ length: PICKUP_CODE_LENGTH }, randomCharacter).join('');
}

async function insertWithFreeCode(
  tx: Tx,
  values: Omit<Insertable<Tables['reservations']>, 'code'>,
): Promise<Selectable<Tables['reservations']>> {
  const inserted = await tx.db
    .insertInto('reservations')
    .values({ ...values, code: randomPickupCode() })
    .onConflict((conflict) =>
      conflict.columns(['storeId', 'code']).where('closedSeq', 'is', null).doNothing(),
    )
    .returningAll()
    .executeTakeFirst();
  return inserted ?? insertWithFreeCode(tx, values);
}

/** A statement of its own after the shopper's lock, so that it sees the holds made while it waited. */
async function readEarlierHolds(
  { db, now }: Tx,
  userId: string,
  id: string | undefined,
): Promise<{ active: number; repeated: boolean }> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from reservations where user_id = ${userId} and closed_seq is null
        and (hold_until is null or hold_until > ${now}))`.as('active'),
      sql<boolean>`exists (select from reservations where id = ${id} and user_id = ${userId})`.as('repeated'),
    ])
    .executeTakeFirstOrThrow();
}

/** Gives undefined when the stock does not allow it. */
async function placeHold(
  tx: Tx,
  shopper: Shopper,
  { id, productId, qty }: Wish,
): Promise<Reservation | undefined> {
  await lockCaller(tx, shopper.id);
  const { active, repeated } = await readEarlierHolds(tx, shopper.id, id);
  if (id && repeated) return holds(tx.db).where('id', '=', id).executeTakeFirst();
  if (active >= HOLD.maxActive) {
    const message = `You already have ${HOLD.maxActive} active reservations. Pick one up or cancel one first`;
    throw new Refusal('too_many_holds', message);
  }

  const product = await lockProduct(tx, productId);
  if (product.archived || !canReserve(qty, product.onHand - product.reserved)) return undefined;

  const inserted = await insertWithFreeCode(tx, {
    id,
    userId: shopper.id,
    storeId: product.storeId,
    productId,
    qty,
    unitPrice: product.price,
    createdAt: tx.now,
    remindAt: after(tx.now, HOLD.tellManagersAfter),
  });
  const hold = { ...inserted, product, customer: shopper };
  await moveStock(tx, [
    { productId, reason: 'reserved', reservedChange: qty, actorId: shopper.id, reservationId: hold.id },
  ]);
  await closeRequestsFor(tx, productId, shopper.id);
  announceHold(tx, hold);
  return hold;
}

export async function reserve(workplace: Workplace, shopper: Shopper, wish: Wish): Promise<Reservation> {
  const attempt = (): Promise<Reservation | undefined> =>
    transact(workplace, (tx) => placeHold(tx, shopper, wish));
  // Holds past their deadline give up their bottles now, without waiting for the sweep.
  const hold = (await attempt()) ?? (await expireOverdueHolds(workplace, wish.productId).then(attempt));
  if (!hold) throw new Refusal('stock_changed', 'Stock just changed');
  return hold;
}

import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { HOUR } from '@heartnote/domain/durations';
import { HOLD, isOverdue } from '@heartnote/domain/holds';
import { spacedPickupCode } from '@heartnote/domain/pickups';
import { formatDayAndTime } from '@heartnote/domain/timeText';
import type { Workplace } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { notifyManagers } from '../notices/notify';
import { readStore } from '../stores/readStore';
import { type Holds, holds } from './reading';
import { expire, tellShopper } from './steps';

/** One hold per transaction: locking several, and then their products, would invite deadlocks. */
async function eachDue(
  workplace: Workplace,
  due: (tx: Tx) => Holds,
  handle: (tx: Tx, hold: Reservation) => Promise<void>,
): Promise<void> {
  let hold: Reservation | undefined;
  do {
    hold = await transact(workplace, async (tx) => {
      const next = await due(tx).limit(1).executeTakeFirst();
      if (next) await handle(tx, next);
      return next;
    });
  } while (hold);
}

/** For one product it waits for a hold that another server is expiring, since the caller needs those bottles. */
export function expireOverdueHolds(workplace: Workplace, productId?: string): Promise<void> {
  const overdue = ({ db, now }: Tx): Holds => {
    const all = holds(db)
      .where('status', '=', 'ready')
      .where('holdUntil', '<=', now.toISOString())
      .forNoKeyUpdate();
    return productId ? all.where('productId', '=', productId) : all.skipLocked();
  };
  return eachDue(workplace, overdue, expire);
}

async function remind(tx: Tx, hold: Reservation): Promise<void> {
  await tx.db.updateTable('reservations').set({ remindAt: null }).where('id', '=', hold.id).execute();
  if (hold.holdUntil === null) {
    await notifyManagers(tx, hold, {
      title: `A reservation has waited ${HOLD.tellManagersAfter / HOUR} hours`,
      body: `${hold.qty} × ${hold.product.name} (${spacedPickupCode(hold.code)}) is still to prepare.`,
      subject: 'pickups',
    });
  } else if (!isOverdue(hold, tx.now)) {
    const store = await readStore(tx.db, hold.storeId);
    await tellShopper(tx, hold, {
      title: `${HOLD.remindWhenLeft / HOUR} hours left to pick up ${hold.product.name}`,
      body: `${store.name} holds it until ${formatDayAndTime(hold.holdUntil, store.timezone)}.`,
    });
  }
}

export function sendHoldReminders(workplace: Workplace): Promise<void> {
  const due = ({ db, now }: Tx): Holds =>
    holds(db).where('remindAt', '<=', now.toISOString()).forNoKeyUpdate().skipLocked();
  return eachDue(workplace, due, remind);
}

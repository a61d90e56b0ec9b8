import type { Reservation } from '@heartnote/domain/contracts/reservations';
import {
  CANCEL_EXPLANATIONS,
  type CancelReason,
  HOLD_STEPS,
  type HoldStatus,
  type HoldStep,
  isActive,
} from '@heartnote/domain/holds';
import { sql, type Updateable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { Refusal } from '../../http/refusal';
import { room } from '../../live/rooms';
import { notify, type NoticeText } from '../notices/notify';
import { type Movement, moveStock } from '../stock/moveStock';

const STATUS_NEWS: Record<HoldStatus, string> = {
  pending: 'This reservation is not ready yet',
  ready: 'This reservation is already ready for pickup',
  collected: 'This reservation was already collected',
  cancelled: 'This reservation was cancelled',
  expired: 'This reservation has expired',
};

export function wrongStatus(status: HoldStatus): Refusal {
  return new Refusal('wrong_status', STATUS_NEWS[status], { status });
}

export function announceHold(tx: Tx, { id, userId, storeId }: Reservation): void {
  tx.emit([room.team(storeId), ...(userId ? [room.user(userId)] : [])], { type: 'reservation', id });
}

export function tellShopper(
  tx: Tx,
  hold: Reservation,
  text: Pick<NoticeText, 'title' | 'body'>,
): Promise<void> {
  return notify(tx, [{ ...text, userId: hold.userId, subject: 'reservation', subjectId: hold.id }]);
}

/** The status is checked by the statement that changes it, so of two racing steps one wins. */
export async function takeStep(
  tx: Tx,
  hold: Reservation,
  step: HoldStep,
  changes: Updateable<Tables['reservations']> = {},
): Promise<Reservation> {
  const { from, to } = HOLD_STEPS[step];
  const closing = {
    closedAt: tx.now,
    closedSeq: sql<number>`nextval('reservation_closings')`,
    remindAt: null,
  };
  const changed = await tx.db
    .updateTable('reservations')
    .set({ ...changes, ...(!isActive(to) && closing), status: to })
    .where('id', '=', hold.id)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirstOrThrow(() => wrongStatus(hold.status));
  announceHold(tx, hold);
  return { ...hold, ...changed };
}

/** The movement that frees a closed hold's bottles. */
export function releaseOf(
  hold: Reservation,
  reason: 'cancelled' | 'expired' | 'collected',
  actorId: string | null,
): Movement {
  return { productId: hold.productId, reservationId: hold.id, reason, actorId, reservedChange: -hold.qty };
}

/**
 * Cancels on the store's side. `lost` bottles are not there to put back.
 * The caller applies the release, together with any other movement of the same change.
 */
export async function cancelForStore(
  tx: Tx,
  hold: Reservation,
  { reason, lost }: { reason: CancelReason; lost: number },
): Promise<Reservation> {
  const putBackQty = hold.status === 'ready' ? hold.qty - lost : 0;
  const cancelled = await takeStep(tx, hold, 'cancelByStore', { cancelReason: reason, putBackQty });
  await tellShopper(tx, hold, {
    title: `Your ${hold.product.name} reservation was cancelled`,
    body: `${CANCEL_EXPLANATIONS[reason]}.`,
  });
  return cancelled;
}

export async function expire(tx: Tx, hold: Reservation): Promise<void> {
  await takeStep(tx, hold, 'expire', { putBackQty: hold.qty });
  await moveStock(tx, [releaseOf(hold, 'expired', null)]);
  await tellShopper(tx, hold, {
    title: `Your ${hold.product.name} reservation has expired`,
    body: 'It was not picked up in time. You can reserve it again.',
  });
}

import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { after } from '@heartnote/domain/durations';
import { type CancelReason, HOLD, writesOff } from '@heartnote/domain/holds';
import { spacedPickupCode } from '@heartnote/domain/pickups';
import { counted } from '@heartnote/domain/text';
import { formatDayAndTime } from '@heartnote/domain/timeText';
import type { Tx } from '../../db/transact';
import { invalid, Refusal } from '../../http/refusal';
import { notifyManagers } from '../notices/notify';
import { type Movement, moveStock } from '../stock/moveStock';
import { readStore } from '../stores/readStore';
import { announceHold, cancelForStore, releaseOf, takeStep, tellShopper } from './steps';

/** A locked hold, and the person changing it. */
export interface Handling {
  tx: Tx;
  hold: Reservation;
  actor: { id: string; name: string };
}

function readyTimes(now: Date): { readyAt: Date; holdUntil: Date } {
  return { readyAt: now, holdUntil: after(now, HOLD.keptOnceReady) };
}

async function releaseAndWriteOff(
  { tx, hold, actor }: Handling,
  release: Movement,
  lost: number,
): Promise<void> {
  await moveStock(tx, [release, { ...release, reason: 'write_off', reservedChange: 0, onHandChange: -lost }]);
  if (lost === 0) return;
  await notifyManagers(
    tx,
    { storeId: hold.storeId, actorId: actor.id },
    {
      title: `${counted(lost, 'bottle')} of ${hold.product.name} written off`,
      body: `By ${actor.name}, from reservation ${spacedPickupCode(hold.code)}.`,
      subject: 'stock',
      subjectId: hold.productId,
    },
  );
}

export async function setAside({ tx, hold }: Handling): Promise<Reservation> {
  const times = readyTimes(tx.now);
  const remindAt = after(times.holdUntil, -HOLD.remindWhenLeft);
  const ready = await takeStep(tx, hold, 'markReady', { ...times, remindAt });
  const store = await readStore(tx.db, hold.storeId);
  await tellShopper(tx, hold, {
    title: `${hold.product.name} is ready`,
    body: `Pick it up at ${store.name} by ${formatDayAndTime(times.holdUntil, store.timezone)}.`,
  });
  return ready;
}

export async function handOver(
  handling: Handling,
  { qty = handling.hold.qty, writeOff = 0 }: { qty?: number; writeOff?: number },
): Promise<Reservation> {
  const { tx, hold, actor } = handling;
  if (qty > hold.qty) throw invalid('qty', `The reservation is for ${counted(hold.qty, 'bottle')}`);
  if (qty + writeOff > hold.qty) {
    throw invalid('writeOff', 'Only bottles that are not handed over can be written off');
  }

  const passingThroughReady = hold.status === 'pending' && readyTimes(tx.now);
  const collected = await takeStep(tx, hold, 'collect', { ...passingThroughReady, collectedQty: qty });
  await releaseAndWriteOff(
    handling,
    { ...releaseOf(hold, 'collected', actor.id), onHandChange: -qty },
    writeOff,
  );
  return collected;
}

export async function cancelAtCounter(
  handling: Handling,
  { reason, writeOff }: { reason?: CancelReason; writeOff?: number },
): Promise<Reservation> {
  const { tx, hold, actor } = handling;
  if (!reason) throw invalid('reason', 'Say why the reservation is cancelled');
  const lost = writeOff ?? (writesOff(reason) ? hold.qty : 0);
  if (lost > 0 && !writesOff(reason)) {
    throw invalid('writeOff', 'Only missing or damaged bottles are written off');
  }
  if (lost > hold.qty) throw invalid('writeOff', `The reservation is for ${counted(hold.qty, 'bottle')}`);

  const cancelled = await cancelForStore(tx, hold, { reason, lost });
  await releaseAndWriteOff(handling, releaseOf(hold, 'cancelled', actor.id), lost);
  return cancelled;
}

export async function cancelOwn({ tx, hold, actor }: Handling): Promise<Reservation> {
  const cancelled = await takeStep(tx, hold, 'cancelByShopper');
  await moveStock(tx, [releaseOf(hold, 'cancelled', actor.id)]);
  return cancelled;
}

export async function putBack({ tx, hold }: Handling): Promise<Reservation> {
  if (hold.putBackQty === 0) {
    throw new Refusal('wrong_status', 'Nothing from this reservation is left to put back');
  }
  await tx.db.updateTable('reservations').set({ putBackQty: 0 }).where('id', '=', hold.id).execute();
  announceHold(tx, hold);
  return { ...hold, putBackQty: 0 };
}

import {
  cancelReservation,
  collectReservation,
  confirmPutBack,
  createReservation,
  getReservation,
  listPickups,
  listReservations,
  markReady,
  type Reservation,
} from '@heartnote/domain/contracts/reservations';
import { isOverdue } from '@heartnote/domain/holds';
import type { Context } from '../../context';
import { readConsistently, transact } from '../../db/transact';
import { found, notFound } from '../../http/refusal';
import { type Route, route } from '../../http/route';
import type { Caller } from '../auth/callers';
import { cancelAtCounter, cancelOwn, type Handling, handOver, putBack, setAside } from './counter';
import { pickupsOf } from './pickups';
import { holdSeenBy, holdsOf } from './reading';
import { reserve } from './reserve';
import { expire, wrongStatus } from './steps';

interface Target {
  caller: Caller;
  params: { id: string };
}

type Change = (handling: Handling) => Promise<Reservation>;

function changeHold(context: Context, { caller, params }: Target, change: Change): Promise<Reservation> {
  return transact(context, async (tx) => {
    const locked = await holdSeenBy(tx.db, caller, params.id).forNoKeyUpdate().executeTakeFirst();
    const hold = found(locked, 'reservation');
    if (!isOverdue(hold, tx.now)) return change({ tx, hold, actor: caller });
    await expire(tx, hold);
    return wrongStatus('expired');
  });
}

/** Staff who shop at another branch are only shoppers there. */
function changeAtCounter(context: Context, target: Target, change: Change): Promise<Reservation> {
  return changeHold(context, target, (handling) => {
    if (handling.hold.storeId !== target.caller.storeId) throw notFound('reservation');
    return change(handling);
  });
}

export const reservationRoutes: Route[] = [
  route(createReservation, (context, { caller, body }) => reserve(context, caller, body)),

  route(listReservations, (context, { caller, query }) =>
    readConsistently(context, (db) => holdsOf(db, caller.id, query.cursor)),
  ),

  route(getReservation, async ({ db }, { caller, params }) =>
    found(await holdSeenBy(db, caller, params.id).executeTakeFirst(), 'reservation'),
  ),

  route(listPickups, (context, { caller, query }) =>
    readConsistently(context, (db) =>
      pickupsOf(db, { ...query, storeId: caller.storeId, now: context.clock.now() }),
    ),
  ),

  route(markReady, (context, call) => changeAtCounter(context, call, setAside)),

  route(collectReservation, (context, call) =>
    changeAtCounter(context, call, (handling) => handOver(handling, call.body)),
  ),

  route(confirmPutBack, (context, call) => changeAtCounter(context, call, putBack)),

  route(cancelReservation, (context, call) =>
    changeHold(context, call, (handling) => {
      const { caller, body } = call;
      const { userId, storeId } = handling.hold;
      const actsForStore = storeId === caller.storeId && (userId !== caller.id || body.reason !== undefined);
      return actsForStore ? cancelAtCounter(handling, body) : cancelOwn(handling);
    }),
  ),
];

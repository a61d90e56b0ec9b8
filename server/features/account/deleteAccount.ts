import { sql } from 'kysely';
import { takeTurn, type Tx } from '../../db/transact';

import { room } from '../../live/rooms';
import { type Caller, lockCaller } from '../auth/callers';
import { announceRequests } from '../requests/waitingShoppers';
import { activeHolds } from '../reservations/reading';
import { cancelForStore, releaseOf } from '../reservations/steps';
import { openRoster } from '../schedule/roster';
import { moveStock } from '../stock/moveStock';
import { dismiss } from '../team/leaving';

async function releaseHolds(tx: Tx, userId: string): Promise<void> {
  const holds = await activeHolds(tx.db)
    .where('userId', '=', userId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const hold of holds) await cancelForStore(tx, hold, { reason: 'customer_asked', lost: 0 });
  await moveStock(
    tx,
    holds.map((hold) => releaseOf(hold, 'cancelled', null)),
  );
}

async function erasePersonalRecords(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  await sql`
    delete from notices where quoted_user_id = ${userId} or subject in ('thread', 'reply')
      and subject_id = any(array(select id from chat_messages where user_id = ${userId} and reported) || ${userId}::uuid)
  `.execute(db);
  announceRequests(
    tx,
    await db.deleteFrom('stockRequests').where('userId', '=', userId).returningAll().execute(),
  );
  for (const table of ['chatMessages', 'notices', 'sessions'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db.deleteFrom('staffMessages').where('threadId', '=', userId).execute();
  await sql`
    with theirs as (update reservations set user_id = null where user_id = ${userId} returning id)
    update stock_movements set actor_id = null
    where actor_id = ${userId} and reservation_id in (select id from theirs)`.execute(db);
}

/** Someone with work records keeps a row that holds only their name. */
async function eraseProfile({ db }: Tx, id: string): Promise<void> {
  await sql`
    delete from users where id = ${id} and not exists (
      select from time_entries where staff_id = ${id}
      union all select from shifts where staff_id = ${id}
      union all select from swap_offers where ${id} in (from_staff_id, to_staff_id)
      union all select from staff_messages where sender_id = ${id}
      union all select from stock_movements where actor_id = ${id})`.execute(db);
  await db.updateTable('users').set({ phone: null }).where('id', '=', id).execute();
}

export async function deleteAccount(tx: Tx, caller: Caller): Promise<void> {
  const { id } = caller;
  if (caller.storeId) await takeTurn(tx, 'roster', caller.storeId);
  const { storeId } = await lockCaller(tx, id);
  if (storeId) await dismiss(await openRoster(tx, { id, storeId }), id);

  await releaseHolds(tx, id);
  await erasePersonalRecords(tx, id);
  await eraseProfile(tx, id);
  tx.emit([room.user(id)], { type: 'disconnect' });
}

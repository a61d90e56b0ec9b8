import type { OutputOf } from '@heartnote/domain/contracts/endpoint';
import type { listPickups } from '@heartnote/domain/contracts/reservations';
import { readPickupSearch } from '@heartnote/domain/pickups';
import { dayOf } from '@heartnote/domain/storeTime';
import { type Expression, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { readPage } from '../../db/paging';
import { spanOfDays } from '../stores/calendar';
import { readStore } from '../stores/readStore';
import { closedHolds, type Holds, holds } from './reading';

/** A search reads this many finished holds at most, so that it stays quick after years of trading. */
const FINISHED_HOLDS_SEARCHED = 1000;

/** The database's twin of `matchesPickup`, which searches the queue on the phone. */
function matching(typed: string): Expression<boolean> {
  const { codeStart, namePart, phoneEnd } = readPickupSearch(typed);
  return sql`(starts_with(code, ${codeStart}) or (
    select strpos(lower(unaccent(name)), ${namePart}) > 0 or phone like '%' || ${phoneEnd}::text
    from users where id = user_id))`;
}

function recentlyFinished(storeId: string): Expression<boolean> {
  return sql`closed_seq > coalesce((
    select closed_seq from reservations where store_id = ${storeId} and closed_seq is not null
    order by closed_seq desc offset ${FINISHED_HOLDS_SEARCHED} limit 1), 0)`;
}

async function countDoneToday(db: Db, storeId: string, now: Date): Promise<number> {
  const { timezone } = await readStore(db, storeId);
  const { count } = await db
    .selectFrom('reservations')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('storeId', '=', storeId)
    .where('closedAt', '>=', spanOfDays(dayOf(now, timezone), 1, timezone).start)
    .where('putBackQty', '=', 0)
    .executeTakeFirstOrThrow();
  return count;
}

export async function pickupsOf(
  db: Db,
  { storeId, now, q, cursor }: { storeId: string; now: Date; q?: string; cursor?: string },
): Promise<OutputOf<typeof listPickups>> {
  const wanted = (query: Holds): Holds =>
    (q ? query.where(matching(q)) : query).where('storeId', '=', storeId);
  const needingWork = wanted(holds(db)).where(sql<boolean>`(closed_seq is null or put_back_qty > 0)`);
  const finished = wanted(closedHolds(db)).where('putBackQty', '=', 0);

  const [open, done, doneToday] = await Promise.all([
    cursor ? [] : needingWork.orderBy('createdAt').execute(),
    readPage(q ? finished.where(recentlyFinished(storeId)) : finished, 'closedSeq', cursor),
    countDoneToday(db, storeId, now),
  ]);
  return { items: [...open, ...done.items], next: done.next, doneToday };
}

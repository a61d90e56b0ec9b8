import type { Shift } from '@heartnote/domain/contracts/shifts';
import { after, DAY } from '@heartnote/domain/durations';
import { formatDayAndRange } from '@heartnote/domain/timeText';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { found, Refusal } from '../../http/refusal';
import type { Roster } from './roster';

export type Shifts = SelectQueryBuilder<Tables, 'shifts', Shift>;
export type Slot = Pick<Shift, 'staffId' | 'start' | 'end'>;

export const LONGEST_SHIFT = DAY;

export const staffName = sql<string>`(select name from users where id = staff_id)`.as('staffName');

export function shiftsOf(db: Db, storeId: string): Shifts {
  return db
    .selectFrom('shifts')
    .selectAll()
    .select(staffName)
    .where('storeId', '=', storeId)
    .orderBy('start')
    .orderBy('staffName');
}

export function shiftsEndingAfter(db: Db, storeId: string, moment: string): Shifts {
  // The bound on `start` says nothing new, but it is the one that the index can use.
  return shiftsOf(db, storeId)
    .where('start', '>', after(moment, -LONGEST_SHIFT).toISOString())
    .where('end', '>', moment);
}

export async function readShift({ db, store }: Roster, id: string): Promise<Shift> {
  return found(await shiftsOf(db, store.id).where('id', '=', id).executeTakeFirst(), 'shift');
}

/** The person's shift that a slot would run into, leaving out the one that it replaces. */
export function findOverlap(
  db: Db,
  { staffId, start, end, ignoresDrafts }: Slot & { ignoresDrafts?: boolean },
  replacing?: string,
): Promise<Shift | undefined> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .select(staffName)
    .where((where) => where.and({ staffId, published: ignoresDrafts || undefined }))
    .where(sql<boolean>`tstzrange(start, "end") && tstzrange(${start}, ${end})`)
    .where('id', 'is distinct from', replacing ?? null)
    .executeTakeFirst();
}

export async function checkNoOverlap(
  { db, store }: Roster,
  slot: Parameters<typeof findOverlap>[1],
  replacing?: string,
): Promise<void> {
  const other = await findOverlap(db, slot, replacing);
  if (!other) return;
  const when = formatDayAndRange(other, store.timezone);
  throw new Refusal('overlap', `${other.staffName} already works ${when}. Choose another time`);
}

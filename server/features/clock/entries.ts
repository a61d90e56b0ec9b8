import { CLOCK, type Stretch, stretchesOf } from '@heartnote/domain/clock';
import type { TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { after, DAY, type Moment } from '@heartnote/domain/durations';
import { describeFlags, describePunch } from '@heartnote/domain/timeReview';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { room } from '../../live/rooms';
import { notify, notifyManagers } from '../notices/notify';
import { staffName } from '../schedule/readShifts';
import { readStore } from '../stores/readStore';

export type Entries = SelectQueryBuilder<Tables, 'timeEntries', TimeEntry>;
export type Worker = Pick<TimeEntry, 'staffId' | 'storeId'>;

/** No stretch reaches further than this from any of its entries. */
export const STRETCH_REACH = 2 * DAY;

export function entriesOf(db: Db, { staffId, storeId }: { staffId?: string; storeId: string }): Entries {
  return db
    .selectFrom('timeEntries')
    .selectAll()
    .select(staffName)
    .where((where) => where.and({ staffId, storeId }));
}

export function inOrderFrom(entries: Entries, moment: Moment): Entries {
  return entries.where('at', '>=', after(moment, -STRETCH_REACH).toISOString()).orderBy('at').orderBy('seq');
}

export async function latestStretch(
  db: Db,
  worker: Worker,
  at: Moment,
): Promise<Stretch<TimeEntry> | undefined> {
  return stretchesOf(await inOrderFrom(entriesOf(db, worker), at).where('counted', '=', true).execute()).at(
    -1,
  );
}

/** Makes one person's clock events and reviews take turns, whichever device they come from. */
export async function lockWorker({ db }: Tx, { staffId }: Worker): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', staffId).forNoKeyUpdate().execute();
}

export function announceEntry(tx: Tx, { id, staffId, storeId }: TimeEntry): void {
  tx.emit([room.user(staffId), room.managers(storeId)], { type: 'time_entry', id });
}

export async function describeEntry(db: Db, entry: TimeEntry): Promise<string> {
  return describePunch(entry, (await readStore(db, entry.storeId)).timezone);
}

async function tellOfEntry(tx: Tx, entry: TimeEntry): Promise<void> {
  const { staffId, storeId, flags } = entry;
  if (entry.type === 'auto_clock_out' && entry.counted) {
    const body = `${await describeEntry(tx.db, entry)}.`;
    const title = `${entry.staffName} left the store and was clocked out`;
    await notifyManagers(tx, { storeId, actorId: staffId }, { title, body, subject: 'timesheet' });
  }
  if (flags.length === 0) return;

  const body = `${await describeEntry(tx.db, entry)}. ${describeFlags(flags)}.`;
  await notifyManagers(
    tx,
    { storeId },
    { title: `Review ${entry.staffName}'s time`, body, subject: 'time_review' },
  );
  if (!entry.counted) {
    await notify(tx, [
      { userId: staffId, title: 'A manager will review your time', body, subject: 'timesheet' },
    ]);
  }
}

export async function saveEntry(tx: Tx, values: Insertable<Tables['timeEntries']>): Promise<TimeEntry> {
  const entry = await tx.db
    .insertInto('timeEntries')
    .values({
      ...values,
      checkAt: values.type === 'clock_in' ? after(values.at, CLOCK.longestStretch) : null,
    })
    .returningAll()
    .returning(staffName)
    .executeTakeFirstOrThrow();
  announceEntry(tx, entry);
  await tellOfEntry(tx, entry);
  return entry;
}

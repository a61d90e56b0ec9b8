import { CLOCK_STEPS, hasEnded, type Stretch, stretchesOf } from '@heartnote/domain/clock';
import type { TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { awaitsReview, type TimeFlag } from '@heartnote/domain/timeReview';
import type { Workplace } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { entriesOf, inOrderFrom, lockWorker, saveEntry, type Worker } from './entries';

type ClockIn = Worker & Pick<TimeEntry, 'id' | 'at'>;

async function endOfShift({ db }: Tx, { first }: Stretch<TimeEntry>): Promise<string | undefined> {
  return (await db.selectFrom('shifts').select('end').where('id', '=', first.shiftId).executeTakeFirst())
    ?.end;
}

/** If a stretch has no end, offers the managers a clock-out to accept or correct. Each stretch is looked at once. */
export async function suggestClockOut(
  tx: Tx,
  clockIn: ClockIn,
  flag: 'missing_clock_out' | 'left_team',
): Promise<void> {
  const { staffId, storeId } = clockIn;
  await lockWorker(tx, clockIn);
  const unchecked = await tx.db
    .updateTable('timeEntries')
    .set({ checkAt: null })
    .where('id', '=', clockIn.id)
    .where('checkAt', 'is not', null)
    .returning('id')
    .executeTakeFirst();

  const entries = await inOrderFrom(entriesOf(tx.db, clockIn), clockIn.at).execute();
  // A clock-out that is itself waiting for review is not missing.
  const stretches = stretchesOf(
    entries.filter((it) => it.counted || (awaitsReview(it) && CLOCK_STEPS[it.type].to === 'off')),
  );
  const stretch = stretches.find(({ first }) => first.id === clockIn.id);
  if (!unchecked || !stretch || hasEnded(stretch)) return;

  const likely = flag === 'left_team' ? tx.now.toISOString() : await endOfShift(tx, stretch);
  const at = likely && likely > stretch.last.at ? likely : stretch.last.at;
  const flags: TimeFlag[] = [flag];
  await saveEntry(tx, {
    staffId,
    storeId,
    shiftId: stretch.first.shiftId,
    type: 'clock_out',
    at,
    counted: false,
    flags,
  });
}

export async function flagMissingClockOuts(workplace: Workplace): Promise<void> {
  const due = await workplace.db
    .selectFrom('timeEntries')
    .select(['id', 'at', 'staffId', 'storeId'])
    .where('checkAt', '<=', workplace.clock.now().toISOString())
    .where('counted', '=', true)
    .execute();
  for (const clockIn of due) {
    await transact(workplace, (tx) => suggestClockOut(tx, clockIn, 'missing_clock_out'));
  }
}

export async function flagOpenStretch(tx: Tx, worker: Worker): Promise<void> {
  const unchecked = await entriesOf(tx.db, worker)
    .where('checkAt', 'is not', null)
    .where('counted', '=', true)
    .execute();
  for (const clockIn of unchecked) await suggestClockOut(tx, clockIn, 'left_team');
}

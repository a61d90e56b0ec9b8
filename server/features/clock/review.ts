import { CLOCK, hasEnded, stretchesOf } from '@heartnote/domain/clock';
import type { ParsedInputOf } from '@heartnote/domain/contracts/endpoint';
import type { reviewEntry, TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { elapsed } from '@heartnote/domain/durations';
import { awaitsReview } from '@heartnote/domain/timeReview';
import type { Tx } from '../../db/transact';
import { found, invalid, Refusal } from '../../http/refusal';
import type { Member } from '../auth/callers';
import { notify } from '../notices/notify';
import { inStoreTime } from '../stores/calendar';
import { readStore } from '../stores/readStore';
import { announceEntry, describeEntry, entriesOf, inOrderFrom, lockWorker, saveEntry } from './entries';
import { fitsAt } from './fits';
import { suggestClockOut } from './openStretches';

type Review = ParsedInputOf<typeof reviewEntry>['body'];

async function checkCanCount(tx: Tx, entry: TimeEntry, at: string): Promise<void> {
  if (elapsed(tx.now, at) > CLOCK.furthestAhead) {
    throw new Refusal('wrong_state', 'That time has not come yet. Correct it to when it happened');
  }
  const earliest = at < entry.at ? at : entry.at;
  if (!fitsAt(at, entry, await inOrderFrom(entriesOf(tx.db, entry), earliest).execute())) {
    const message =
      'That does not fit the entries around it. Review earlier ones first, or dismiss it and correct the one that counts';
    throw new Refusal('wrong_state', message);
  }
}

async function addCorrection(tx: Tx, entry: TimeEntry, typedAt: string | undefined): Promise<TimeEntry> {
  if (!typedAt) throw invalid('at', 'Give the right time');
  const { staffId, storeId, shiftId, type } = entry;
  const at = inStoreTime(typedAt, (await readStore(tx.db, storeId)).timezone);
  await checkCanCount(tx, entry, at);
  return saveEntry(tx, {
    staffId,
    storeId,
    shiftId,
    type,
    at,
    counted: true,
    flags: [],
    correctsId: entry.id,
  });
}

/** A dismissed clock-in takes its whole stretch with it. A dismissed clock-out leaves a stretch that needs another. */
async function settleStretchOf(tx: Tx, dismissed: TimeEntry, review: TimeEntry['review']): Promise<void> {
  const nearby = await inOrderFrom(entriesOf(tx.db, dismissed), dismissed.at).execute();
  const isDismissed = ({ id }: TimeEntry): boolean => id === dismissed.id;
  const stretch = stretchesOf(nearby.filter((it) => it.counted || isDismissed(it))).find(({ punches }) =>
    punches.some(isDismissed),
  );
  if (!stretch) return;

  const entries = tx.db.updateTable('timeEntries');
  if (isDismissed(stretch.first)) {
    const ids = stretch.punches.map(({ id }) => id);
    await entries
      .set({ counted: false, review: JSON.stringify(review) })
      .where('id', 'in', ids)
      .execute();
  } else if (isDismissed(stretch.last) && hasEnded(stretch)) {
    await entries.set({ checkAt: tx.now }).where('id', '=', stretch.first.id).execute();
    await suggestClockOut(tx, stretch.first, 'missing_clock_out');
  }
}

/** The original always stays; a correction is a new entry that counts in its place. */
export async function reviewTimeEntry(
  tx: Tx,
  manager: Pick<Member, 'id' | 'name' | 'storeId'>,
  id: string,
  { decision, reason, at }: Review,
): Promise<TimeEntry> {
  const thisEntry = entriesOf(tx.db, { storeId: manager.storeId }).where('id', '=', id);
  await lockWorker(tx, found(await thisEntry.executeTakeFirst(), 'time entry'));
  const entry = await thisEntry.executeTakeFirstOrThrow();
  const isOpen = decision === 'corrected' ? entry.review?.decision !== 'corrected' : awaitsReview(entry);
  if (!isOpen) throw new Refusal('wrong_status', 'This entry has already been dealt with');

  if (decision === 'accepted' && !entry.counted) await checkCanCount(tx, entry, entry.at);
  const correction = decision === 'corrected' ? await addCorrection(tx, entry, at) : undefined;
  const review = { decision, reason, by: manager.name, at: tx.now.toISOString() };
  const counted = decision === 'accepted';
  await tx.db
    .updateTable('timeEntries')
    .set({ counted, review: JSON.stringify(review), ...(!counted && { checkAt: null }) })
    .where('id', '=', id)
    .execute();

  if (decision === 'dismissed' && entry.counted) await settleStretchOf(tx, entry, review);
  announceEntry(tx, entry);
  const changesNothing = counted && entry.counted;
  if (!changesNothing && entry.staffId !== manager.id) {
    const body = `${await describeEntry(tx.db, correction ?? entry)}. ${manager.name}: ${reason}`;
    await notify(tx, [
      { userId: entry.staffId, title: `Your time entry was ${decision}`, body, subject: 'timesheet' },
    ]);
  }
  return correction ?? { ...entry, counted, review };
}

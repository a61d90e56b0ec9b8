import { CLOCK, hasEnded, type Punch, stateOf, stretchesOf } from '@heartnote/domain/clock';
import type { ParsedInputOf } from '@heartnote/domain/contracts/endpoint';
import type { reviewEntry, TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { DAY, elapsed } from '@heartnote/domain/durations';
import { awaitsReview } from '@heartnote/domain/timeReview';
import type { Tx } from '../../db/transact';
import { found, invalid, Refusal } from '../../http/refusal';
import type { Member } from '../auth/callers';
import { notify } from '../notices/notify';
import { inStoreTime } from '../stores/calendar';
import { readStore } from '../stores/readStore';
import { announceEntry, describeEntry, entriesOf, inOrderFrom, lockWorker, saveEntry } from './entries';

type Review = ParsedInputOf<typeof reviewEntry>['body'];

function punchesInUse(punches: Punch[]): Punch[] {
  return stretchesOf(punches).flatMap((stretch) => stretch.punches);
}

/** Whether counting `punch` in place of `entry` makes sense, and takes no hours from another stretch. */
function fits(punch: Punch, entry: TimeEntry, counted: TimeEntry[], now: Date): boolean {
  const others = counted.filter(({ id }) => id !== entry.id);
  const changed = [...others, punch];
  const stretch = stretchesOf(changed).find(({ punches }) => punches.includes(punch));
  if (!stretch || elapsed(stretch.first.at, stretch.last.at) > DAY) return false;
  if (entry.counted && punchesInUse(changed).length < punchesInUse(counted).length) return false;
  if (punch.type !== 'clock_in') return true;

  const before = stretchesOf(counted).findLast(({ first }) => first.id !== entry.id && first.at <= punch.at);
  if (!before) return true;
  return before.last.at <= punch.at && (hasEnded(before) || stateOf(before, now) === 'off');
}

async function checkCanCount(tx: Tx, entry: TimeEntry, at: string): Promise<void> {
  if (elapsed(tx.now, at) > CLOCK.furthestAhead) {
    throw new Refusal('wrong_state', 'That time has not come yet. Correct it to when it happened');
  }
  const earliest = at < entry.at ? at : entry.at;
  const counted = await inOrderFrom(entriesOf(tx.db, entry), earliest).where('counted', '=', true).execute();
  if (!fits({ type: entry.type, at }, entry, counted, tx.now)) {
    const message =
      'That time does not fit the entries around it. Review any earlier entry first, or correct the time';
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

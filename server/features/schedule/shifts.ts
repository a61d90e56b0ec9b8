import type { ParsedInputOf } from '@heartnote/domain/contracts/endpoint';
import type { createShift, Shift, updateShift } from '@heartnote/domain/contracts/shifts';
import { elapsed, HOUR } from '@heartnote/domain/durations';
import { formatDayAndRange } from '@heartnote/domain/timeText';
import { found, invalid } from '../../http/refusal';
import { room } from '../../live/rooms';
import { inStoreTime } from '../stores/calendar';
import { teamOf } from '../team/members';
import { cancelOffersFor } from './lapses';
import { checkNoOverlap, LONGEST_SHIFT, readShift, shiftsOf, type Slot } from './readShifts';
import { type Roster, tellStaff } from './roster';

/** Staff hear nothing of drafts. */
export function announceShifts(roster: Roster, published: boolean): void {
  roster.emit([(published ? room.team : room.managers)(roster.store.id)], { type: 'shift' });
}

async function checkedSlot(roster: Roster, wanted: Slot, replacing?: string): Promise<Slot> {
  const { db, store } = roster;
  const { staffId } = wanted;
  const slot = {
    staffId,
    start: inStoreTime(wanted.start, store.timezone),
    end: inStoreTime(wanted.end, store.timezone),
  };
  const length = elapsed(slot.start, slot.end);
  if (length <= 0) throw invalid('end', 'Must be after the start');
  if (length > LONGEST_SHIFT) throw invalid('end', `A shift lasts at most ${LONGEST_SHIFT / HOUR} hours`);

  found(await teamOf(db, store.id).where('id', '=', staffId).executeTakeFirst(), 'team member');
  await checkNoOverlap(roster, slot, replacing);
  return slot;
}

async function tellOfChange(
  roster: Roster,
  { before, after }: { before?: Shift; after?: Shift },
): Promise<void> {
  const [lost, gained] = [before, after].map((shift) => (shift?.published ? shift : undefined));
  const when = (shift: Shift): string => formatDayAndRange(shift, roster.store.timezone);
  const tell = ({ staffId }: Shift, title: string, body: string): Promise<void> =>
    tellStaff(roster, [staffId], { title, body });

  announceShifts(roster, Boolean(lost ?? gained));
  if (lost && gained?.staffId === lost.staffId) {
    return tell(gained, 'Your shift has changed', `Now ${when(gained)}. It was ${when(lost)}.`);
  }
  if (lost) await tell(lost, 'A shift was taken off your schedule', `${when(lost)}.`);
  if (gained) await tell(gained, 'You have a new shift', `${when(gained)}.`);
}

export async function addShift(
  roster: Roster,
  { id, published, ...wanted }: ParsedInputOf<typeof createShift>['body'],
): Promise<Shift> {
  const { db, store } = roster;
  const repeated = id && (await shiftsOf(db, store.id).where('id', '=', id).executeTakeFirst());
  if (repeated) return repeated;

  const inserted = await db
    .insertInto('shifts')
    .values({ ...(await checkedSlot(roster, wanted)), id, published, storeId: store.id })
    .returning('id')
    .executeTakeFirstOrThrow();
  const after = await readShift(roster, inserted.id);
  await tellOfChange(roster, { after });
  return after;
}

export async function editShift(
  roster: Roster,
  id: string,
  changes: ParsedInputOf<typeof updateShift>['body'],
): Promise<Shift> {
  const before = await readShift(roster, id);
  const { published, ...wanted } = { ...before, ...changes };
  const fields = { ...(await checkedSlot(roster, wanted, id)), published };
  if (Object.entries(fields).every(([key, value]) => before[key as keyof Shift] === value)) return before;

  await cancelOffersFor(roster, [id], 'One of the shifts was changed.');
  await roster.db.updateTable('shifts').set(fields).where('id', '=', id).execute();
  const after = await readShift(roster, id);
  await tellOfChange(roster, { before, after });
  return after;
}

export async function removeShift(roster: Roster, id: string): Promise<void> {
  const before = await readShift(roster, id);
  await cancelOffersFor(roster, [id], 'One of the shifts was deleted.');
  await roster.db.deleteFrom('shifts').where('id', '=', id).execute();
  await tellOfChange(roster, { before });
}

export async function removeFutureShifts(
  roster: Roster,
  member: { id: string; name: string },
): Promise<void> {
  const now = roster.now.toISOString();
  // A running shift ends now, or it would keep another branch from scheduling them.
  await roster.db
    .updateTable('shifts')
    .set({ end: now })
    .where('staffId', '=', member.id)
    .where('start', '<', now)
    .where('end', '>', now)
    .execute();
  const removed = await roster.db
    .deleteFrom('shifts')
    .where('staffId', '=', member.id)
    .where('start', '>=', now)
    .returning('id')
    .execute();
  await cancelOffersFor(
    roster,
    removed.map(({ id }) => id),
    `${member.name} has left the team.`,
  );
  announceShifts(roster, true);
}

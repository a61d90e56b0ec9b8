import type { Shift } from '@heartnote/domain/contracts/shifts';
import { elapsed } from '@heartnote/domain/durations';
import { addDays, type Day, mondayOf, wallClock } from '@heartnote/domain/storeTime';
import { formatWeek } from '@heartnote/domain/timeText';
import { momentOf, spanOfDays } from '../stores/calendar';
import { teamOf } from '../team/members';
import { findOverlap, shiftsOf } from './readShifts';
import { type Roster, tellStaff } from './roster';
import { announceShifts } from './shifts';

/** An overnight shift belongs to the week in which it starts. */
function shiftsOfWeek({ db, store }: Roster, week: Day): Promise<Shift[]> {
  const { start, end } = spanOfDays(mondayOf(week), 7, store.timezone);
  return shiftsOf(db, store.id).where('start', '>=', start).where('start', '<', end).execute();
}

export async function copyWeekBefore(
  roster: Roster,
  week: Day,
): Promise<{ copied: number; skipped: number }> {
  const { db, store } = roster;
  const originals = await shiftsOfWeek(roster, addDays(week, -7));
  const team = new Set((await teamOf(db, store.id).execute()).map(({ id }) => id));

  // By the wall clock, so that 10:00 stays 10:00 across a clock change.
  function aWeekLater(moment: string): string {
    const { day, time } = wallClock(moment, store.timezone);
    return momentOf({ day: addDays(day, 7), time }, store.timezone);
  }

  let copied = 0;
  for (const { staffId, start, end } of originals) {
    const slot = { staffId, start: aWeekLater(start), end: aWeekLater(end) };
    if (!team.has(staffId) || elapsed(slot.start, slot.end) <= 0 || (await findOverlap(db, slot))) continue;
    await db
      .insertInto('shifts')
      .values({ ...slot, storeId: store.id })
      .execute();
    copied += 1;
  }
  announceShifts(roster, false);
  return { copied, skipped: originals.length - copied };
}

export async function publishDrafts(roster: Roster, week: Day): Promise<{ published: number }> {
  const drafts = (await shiftsOfWeek(roster, week)).filter(({ published }) => !published);
  if (drafts.length > 0) {
    await roster.db
      .updateTable('shifts')
      .set({ published: true })
      .where(
        'id',
        'in',
        drafts.map(({ id }) => id),
      )
      .execute();
    await tellStaff(
      roster,
      drafts.map(({ staffId }) => staffId),
      {
        title: 'Your schedule is published',
        body: `See your shifts for ${formatWeek(mondayOf(week))}.`,
      },
    );
    announceShifts(roster, true);
  }
  return { published: drafts.length };
}

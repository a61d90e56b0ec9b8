import { hasEnded, stateOf, stretchesOf, timeSpent, totalWorked } from '@heartnote/domain/clock';
import type { TimeEntry, Timesheet, WorkedStretch } from '@heartnote/domain/contracts/timeEntries';
import { after, HOUR } from '@heartnote/domain/durations';
import { type Day, dayOf, daysOfWeek, mondayOf } from '@heartnote/domain/storeTime';
import { awaitsReview } from '@heartnote/domain/timeReview';
import type { Workplace } from '../../context';
import { toCsv } from '../../http/csv';
import { spanOfDays } from '../stores/calendar';
import { readStore } from '../stores/readStore';
import { teamOf } from '../team/members';
import { entriesOf, inOrderFrom, STRETCH_REACH } from './entries';

function hoursOf(
  all: TimeEntry[],
  days: Day[],
  timeZone: string,
  now: Date,
): Omit<Timesheet, 'staffId' | 'staffName'> {
  const dayOfEntry = new Map<TimeEntry, Day>();
  const stretches = stretchesOf(all.filter(({ counted }) => counted))
    .map((stretch): WorkedStretch => {
      const day = dayOf(stretch.first.at, timeZone);
      for (const entry of stretch.punches) dayOfEntry.set(entry, day);
      return {
        day,
        start: stretch.first.at,
        end: hasEnded(stretch) ? stretch.last.at : null,
        running: stateOf(stretch, now) !== 'off',
        workedMs: timeSpent(stretch, 'working', now),
        breakMs: timeSpent(stretch, 'on_break', now),
      };
    })
    .filter(({ day }) => days.includes(day));
  const entries = all
    .map((entry) => ({ ...entry, day: dayOfEntry.get(entry) ?? dayOf(entry.at, timeZone) }))
    .filter(({ day }) => days.includes(day));
  return { stretches, entries, workedMs: totalWorked(stretches) };
}

/** One for each member, and for anyone who has since left but worked that week. */
export async function timesheetsOf(
  { db, clock }: Workplace,
  { storeId, staffId, week }: { storeId: string; staffId?: string; week: Day },
): Promise<Timesheet[]> {
  const { timezone } = await readStore(db, storeId);
  const { start, end } = spanOfDays(mondayOf(week), 7, timezone);
  const [team, entries] = await Promise.all([
    teamOf(db, storeId)
      .where((where) => where.and({ id: staffId }))
      .execute(),
    inOrderFrom(entriesOf(db, { storeId, staffId }), start)
      .where('at', '<', after(end, STRETCH_REACH).toISOString())
      .execute(),
  ]);

  const people = new Map(
    team.map(({ id, name }) => [id, { staffName: name, own: [] as TimeEntry[], onTeam: true }]),
  );
  for (const entry of entries) {
    const person = people.get(entry.staffId) ?? { staffName: entry.staffName, own: [], onTeam: false };
    people.set(entry.staffId, person);
    person.own.push(entry);
  }
  return [...people]
    .map(([id, { own, ...person }]) => ({
      ...person,
      staffId: id,
      ...hoursOf(own, daysOfWeek(week), timezone, clock.now()),
    }))
    .filter((sheet) => sheet.onTeam || sheet.entries.length > 0)
    .sort((a, b) => a.staffName.localeCompare(b.staffName));
}

/** A row for each person, in decimal hours, as payroll takes them. */
export function timesheetsAsCsv(timesheets: Timesheet[], week: Day): string {
  const days = daysOfWeek(week);
  const inHours = (ms: number): string => (ms / HOUR).toFixed(2);
  return toCsv([
    ['Name', ...days, 'Total hours', 'Entries to review', 'Missing clock-outs'],
    ...timesheets.map(({ staffName, stretches, workedMs, entries }) => [
      staffName,
      ...days.map((day) => inHours(totalWorked(stretches.filter((stretch) => stretch.day === day)))),
      inHours(workedMs),
      entries.filter(awaitsReview).length,
      stretches.filter(({ end }) => !end).length,
    ]),
  ]);
}

import { hasEnded, stateOf, stretchesOf, timeSpent, totalWorked } from '@heartnote/domain/clock';
import type { TimeEntry, Timesheet, WorkedStretch } from '@heartnote/domain/contracts/timeEntries';
import { after, HOUR } from '@heartnote/domain/durations';
import { type Day, dayOf, daysOfWeek, mondayOf } from '@heartnote/domain/storeTime';
import { awaitsReview } from '@heartnote/domain/timeReview';
import { sql } from 'kysely';
import type { Workplace } from '../../context';
import { anyOf } from '../../db/anyOf';
import type { Db } from '../../db/connect';
import { toCsv } from '../../http/csv';
import { spanOfDays, type Span } from '../stores/calendar';
import { readStore } from '../stores/readStore';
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

export interface WorkWeek extends Span {
  storeId: string;
  timezone: string;
  days: Day[];
}

type Person = Pick<Timesheet, 'staffId' | 'staffName'>;

export async function workWeekOf(db: Db, storeId: string, week: Day): Promise<WorkWeek> {
  const { timezone } = await readStore(db, storeId);
  return { storeId, timezone, days: daysOfWeek(week), ...spanOfDays(mondayOf(week), 7, timezone) };
}

/** Each member, and anyone who has since left but clocked that week, by name. */
export function peopleOf(db: Db, { storeId, start, end }: WorkWeek): Promise<Person[]> {
  return db
    .selectFrom('users')
    .select(['id as staffId', 'name as staffName'])
    .where(
      sql<boolean>`id in (
      select id from users where store_id = ${storeId}
      union select staff_id from time_entries where store_id = ${storeId} and at >= ${start} and at < ${end})`,
    )
    .orderBy(sql`lower(unaccent(name))`)
    .orderBy('id')
    .execute();
}

export async function timesheetsOf(
  { db, clock }: Workplace,
  { storeId, timezone, days, start, end }: WorkWeek,
  people: Person[],
): Promise<Timesheet[]> {
  const entriesBy = new Map<string, TimeEntry[]>(people.map(({ staffId }) => [staffId, []]));
  const entries = await inOrderFrom(entriesOf(db, { storeId }), start)
    .where('at', '<', after(end, STRETCH_REACH).toISOString())
    .where('staffId', '=', anyOf([...entriesBy.keys()]))
    .execute();
  for (const entry of entries) entriesBy.get(entry.staffId)?.push(entry);
  return people.map((person) => ({
    ...person,
    ...hoursOf(entriesBy.get(person.staffId) ?? [], days, timezone, clock.now()),
  }));
}

/** A row for each person, in decimal hours, as payroll takes them. */
export function timesheetsAsCsv(timesheets: Timesheet[], { days }: WorkWeek): string {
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

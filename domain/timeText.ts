import { DAY, HOUR, MINUTE, type Moment } from './durations';
import { addDays, type Day, dayOf, wallClock } from './storeTime';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

export interface DayNames {
  weekday: string;
  shortWeekday: string;
  date: number;
  month: string;
  shortMonth: string;
}

export function namesOf(day: Day): DayNames {
  const midnight = new Date(day);
  const weekday = WEEKDAYS[midnight.getUTCDay()] ?? '';
  const month = MONTHS[midnight.getUTCMonth()] ?? '';
  const date = midnight.getUTCDate();
  return { weekday, shortWeekday: weekday.slice(0, 3), date, month, shortMonth: month.slice(0, 3) };
}

/** "11 Jan" */
export function formatDate(day: Day): string {
  const { date, shortMonth } = namesOf(day);
  return `${date} ${shortMonth}`;
}

/** "Mon 11 Jan" */
export function formatDay(day: Day): string {
  return `${namesOf(day).shortWeekday} ${formatDate(day)}`;
}

/** "Monday 11 January" */
export function formatLongDay(day: Day): string {
  const { weekday, date, month } = namesOf(day);
  return `${weekday} ${date} ${month}`;
}

/** "11–17 Jan", or "28 Dec–3 Jan" */
export function formatWeek(monday: Day): string {
  const sunday = addDays(monday, 6);
  const sameMonth = namesOf(monday).month === namesOf(sunday).month;
  return `${sameMonth ? namesOf(monday).date : formatDate(monday)}–${formatDate(sunday)}`;
}

/** "14:20" */
export function formatTime(moment: Moment, timeZone: string): string {
  return wallClock(moment, timeZone).time;
}

/** "10:00–18:00" */
export function formatTimeRange({ start, end }: { start: Moment; end: Moment }, timeZone: string): string {
  return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
}

/** "Mon 11 Jan, 10:00–18:00" */
export function formatDayAndRange(range: { start: Moment; end: Moment }, timeZone: string): string {
  return `${formatDay(dayOf(range.start, timeZone))}, ${formatTimeRange(range, timeZone)}`;
}

/** "Mon 11 Jan, 14:20" */
export function formatDayAndTime(moment: Moment, timeZone: string): string {
  const { day, time } = wallClock(moment, timeZone);
  return `${formatDay(day)}, ${time}`;
}

/** "Today 13:52", "Thu 17:31" within the last week, then "12 Dec", and "12 Dec 2025" once that could mislead. */
export function formatRecent(moment: Moment, timeZone: string, now: Date): string {
  const { day, time } = wallClock(moment, timeZone);
  const today = dayOf(now, timeZone);
  if (day === today) return `Today ${time}`;
  if (day < today && day > addDays(today, -7)) return `${namesOf(day).shortWeekday} ${time}`;
  return day > addDays(today, -300) ? formatDate(day) : `${formatDate(day)} ${day.slice(0, 4)}`;
}

/** "5 h 10 min", "8 h" or "24 min", to the nearest minute. */
export function formatDuration(ms: number): string {
  const minutes = Math.round(Math.max(ms, 0) / MINUTE);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** "2 d 21 h", "5 h" or "24 min", rounded down. */
export function formatRoughDuration(ms: number): string {
  if (ms < HOUR) return `${Math.floor(Math.max(ms, 0) / MINUTE)} min`;
  const hours = Math.floor((ms % DAY) / HOUR);
  return ms < DAY ? `${hours} h` : `${Math.floor(ms / DAY)} d${hours ? ` ${hours} h` : ''}`;
}

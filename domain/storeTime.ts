import { after, DAY, type Moment } from './durations';
import { oncePerName } from './memo';
import { latinDigits } from './text';

/** A calendar day on the store's wall, as `2027-01-08`. */
export type Day = string;

export interface WallClock {
  day: Day;
  /** 24-hour `hh:mm`. */
  time: string;
}

// Building a formatter costs far more than using one.
const formatterFor = oncePerName(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

/** Reads only the digits, because Hermes gets zone names, offsets and hour styles wrong. */
export function wallClock(moment: Moment, timeZone: string): WallClock {
  const digits = formatterFor(timeZone).format(new Date(moment)).split(/\D+/);
  const [month, day, year, hour, minute] = digits.map((part) => part.padStart(2, '0'));
  return { day: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export function dayOf(moment: Moment, timeZone: string): Day {
  return wallClock(moment, timeZone).day;
}

export function addDays(day: Day, count: number): Day {
  return after(day, count * DAY)
    .toISOString()
    .slice(0, 10);
}

export function mondayOf(day: Day): Day {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

/** Monday to Sunday of the week that holds this day. */
export function daysOfWeek(day: Day): Day[] {
  return Array.from({ length: 7 }, (_, index) => addDays(mondayOf(day), index));
}

/** "9", "0930", "9.30" and "5 pm" all give `hh:mm`. */
export function readTimeOfDay(typed: string): string | undefined {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})[:.,h]?([0-5]\d)?(?:([ap])\.?m?\.?)?$/.exec(
      latinDigits(typed).toLowerCase().replace(/\s/g, ''),
    ) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 24)) return undefined;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours) % 24;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

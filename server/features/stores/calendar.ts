import { addDays, type Day, type WallClock } from '@heartnote/domain/storeTime';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** ISO 8601 bounds; `end` is the first moment after the span. */
export interface Span {
  start: string;
  end: string;
}

/** A time with a zone stands as it is. A day, or a time without a zone, is read on the store's clock. */
export function inStoreTime(text: string, timeZone: string): string {
  const hasZone = /T.*[Z+-]/.test(text);
  return (hasZone ? new Date(text) : fromZonedTime(text, timeZone)).toISOString();
}

export function momentOf({ day, time }: WallClock, timeZone: string): string {
  return inStoreTime(`${day}T${time}`, timeZone);
}

/** Whole store days, which are 23 or 25 hours long at a clock change. */
export function spanOfDays(first: Day, count: number, timeZone: string): Span {
  return {
    start: momentOf({ day: first, time: '00:00' }, timeZone),
    end: momentOf({ day: addDays(first, count), time: '00:00' }, timeZone),
  };
}

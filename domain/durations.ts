export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A point in time: a Date, or the ISO 8601 text that the API and the database use. */
export type Moment = Date | string;

export function after(moment: Moment, ms: number): Date {
  return new Date(new Date(moment).getTime() + ms);
}

/** Real elapsed milliseconds, negative when `to` comes first. */
export function elapsed(from: Moment, to: Moment): number {
  return new Date(to).getTime() - new Date(from).getTime();
}

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

import type { ClockEventType, Punch } from './clock';
import { formatDayAndTime } from './timeText';

export const CLOCK_EVENT_NAMES: Record<ClockEventType, string> = {
  clock_in: 'Clock-in',
  break_start: 'Start of break',
  break_end: 'End of break',
  clock_out: 'Clock-out',
  auto_clock_out: 'Automatic clock-out',
};

/** "Clock-in, Mon 11 Jan, 09:56" */
export function describePunch({ type, at }: Punch, timeZone: string): string {
  return `${CLOCK_EVENT_NAMES[type]}, ${formatDayAndTime(at, timeZone)}`;
}

/** Why a manager should look at a time entry. */
export const TIME_FLAGS = {
  no_shift: 'No shift that day',
  unwatched: 'Background location was off',
  simulated_location: 'The phone reported a simulated location',
  late_clock_out: 'Over 2 hours after the shift ended',
  too_old: 'Arrived more than 12 hours late',
  future: "The phone's clock was ahead",
  not_at_store: 'Not at the store',
  too_early: 'More than 15 minutes before the shift',
  wrong_state: 'Does not follow the entries before it',
  departure_unconfirmed: 'The two location checks do not show leaving',
  missing_clock_out: 'Missing clock-out; this time is a suggestion',
  left_team: 'No longer on the team',
} as const;

export type TimeFlag = keyof typeof TIME_FLAGS;

export function describeFlags(flags: TimeFlag[]): string {
  return flags.map((flag) => TIME_FLAGS[flag]).join('. ');
}

export function awaitsReview(entry: { flags: TimeFlag[]; review: unknown }): boolean {
  return entry.flags.length > 0 && !entry.review;
}

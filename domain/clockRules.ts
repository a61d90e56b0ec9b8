import {
  type Boundary,
  BOUNDARY,
  distanceBetween,
  type Fix,
  hasPosition,
  isAtStore,
  isPrecise,
} from './boundary';
import { CLOCK, CLOCK_STEPS, type ClockState, type Punch, stateOf, type Stretch } from './clock';
import { after, elapsed, type Moment } from './durations';
import { dayOf } from './storeTime';
import { formatTime } from './timeText';

const NOT_AT_STORE = 'You are not at the store';

export interface ClockObjection {
  code: 'not_at_store' | 'too_early' | 'wrong_state';
  message: string;
  /** The cause, and what to do next. */
  advice: string;
}

interface ShiftTimes {
  start: string;
  end: string;
}

export interface ClockSituation {
  store: Boundary & { timezone: string };
  /** The person's own published shifts, earliest first. */
  shifts: ShiftTimes[];
  latest: Stretch | undefined;
}

type MaybeFix = { [Key in keyof Fix]?: number | null };

const STATE_NEWS: Record<ClockState, string> = {
  off: 'You are not clocked in',
  working: 'You are already clocked in',
  on_break: 'You are on a break',
};

export function fixOf({ lat, lng, accuracyM }: MaybeFix): Fix | undefined {
  return typeof lat === 'number' && typeof lng === 'number'
    ? { lat, lng, accuracyM: accuracyM ?? 0 }
    : undefined;
}

export function clockInOpensAt(shift: ShiftTimes): Date {
  return after(shift.start, -CLOCK.opensBeforeShift);
}

/** The shift that is running, about to open, or still to come that day. */
export function shiftAround<Shift extends ShiftTimes>(
  shifts: Shift[],
  at: Moment,
  timeZone: string,
): Shift | undefined {
  const next = shifts.find(({ end }) => elapsed(at, end) > 0);
  if (!next) return undefined;
  const isOpen = elapsed(clockInOpensAt(next), at) >= 0;
  return isOpen || dayOf(next.start, timeZone) === dayOf(at, timeZone) ? next : undefined;
}

function adviceOnFix(fix: Fix | undefined, store: Boundary): string {
  if (!hasPosition(store)) return "The store's position is not set. A manager can set it in Store settings.";
  if (fix && isPrecise(fix)) {
    const metres = distanceBetween(fix, store);
    const distance = metres < 2000 ? `${Math.round(metres / 10) * 10} m` : `${Math.round(metres / 1000)} km`;
    return `Your phone puts you about ${distance} away. Try again when you arrive.`;
  }
  return `The location signal is too weak: it must be within ${BOUNDARY.worstAccuracyM} m. Move near a window and try again.`;
}

/** The one rule for clock events. The phone applies it first, and the server again. */
export function objectionTo(
  event: Punch & MaybeFix,
  { store, shifts, latest }: ClockSituation,
): ClockObjection | undefined {
  const state = stateOf(latest, event.at);
  if (CLOCK_STEPS[event.type].from !== state) {
    return { code: 'wrong_state', message: STATE_NEWS[state], advice: 'Another device may have changed it.' };
  }
  if (latest && elapsed(latest.last.at, event.at) < 0) {
    const advice = "Check your phone's date and time, then try again.";
    return { code: 'wrong_state', message: 'You already have a later entry', advice };
  }
  if (event.type !== 'clock_in') return undefined;

  const fix = fixOf(event);
  if (!fix || !isAtStore(fix, store)) {
    return { code: 'not_at_store', message: NOT_AT_STORE, advice: adviceOnFix(fix, store) };
  }
  const shift = shiftAround(shifts, event.at, store.timezone);
  if (shift && elapsed(event.at, clockInOpensAt(shift)) > 0) {
    return {
      code: 'too_early',
      message: `Clock-in opens at ${formatTime(clockInOpensAt(shift), store.timezone)}`,
      advice: 'Try again then, or ask a manager to move your shift.',
    };
  }
  return undefined;
}

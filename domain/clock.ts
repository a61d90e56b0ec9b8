import { DAY, elapsed, HOUR, MINUTE, type Moment } from './durations';

export const CLOCK = {
  opensBeforeShift: 15 * MINUTE,
  oldestEvent: 12 * HOUR,
  furthestAhead: 5 * MINUTE,
  lateAfterShift: 2 * HOUR,
  longestStretch: 16 * HOUR,
} as const;

export const CLOCK_EVENT_TYPES = [
  'clock_in',
  'break_start',
  'break_end',
  'clock_out',
  'auto_clock_out',
] as const;
export type ClockEventType = (typeof CLOCK_EVENT_TYPES)[number];

export type ClockState = 'off' | 'working' | 'on_break';

export const CLOCK_STEPS: Record<ClockEventType, { from: ClockState; to: ClockState }> = {
  clock_in: { from: 'off', to: 'working' },
  break_start: { from: 'working', to: 'on_break' },
  break_end: { from: 'on_break', to: 'working' },
  clock_out: { from: 'working', to: 'off' },
  auto_clock_out: { from: 'working', to: 'off' },
};

export interface Punch {
  type: ClockEventType;
  at: string;
}

/** From one clock-in to its clock-out, if it has one. */
export interface Stretch<P extends Punch = Punch> {
  first: P;
  last: P;
  punches: P[];
  /** Only the latest stretch can still be running. */
  isLatest: boolean;
}

function stateAfter({ type }: Punch): ClockState {
  return CLOCK_STEPS[type].to;
}

/** A manager may close a stretch that was left on a break. */
function canContinue({ first, last }: Stretch, punch: Punch): boolean {
  if (elapsed(first.at, punch.at) > DAY) return false;
  const state = stateAfter(last);
  return CLOCK_STEPS[punch.type].from === state || (state === 'on_break' && stateAfter(punch) === 'off');
}

/** Groups one person's punches, leaving out any that cannot follow the one before. */
export function stretchesOf<P extends Punch>(punches: readonly P[]): Stretch<P>[] {
  const stretches: Stretch<P>[] = [];
  for (const punch of [...punches].sort((a, b) => elapsed(b.at, a.at))) {
    const current = stretches[stretches.length - 1];
    if (punch.type === 'clock_in') {
      if (current) current.isLatest = false;
      stretches.push({ first: punch, last: punch, punches: [punch], isLatest: true });
    } else if (current && canContinue(current, punch)) {
      current.punches.push(punch);
      current.last = punch;
    }
  }
  return stretches;
}

export function hasEnded(stretch: Stretch): boolean {
  return stateAfter(stretch.last) === 'off';
}

/** A stretch left open for too long stops counting as work, so that the person can clock in again. */
export function stateOf(stretch: Stretch | undefined, now: Moment): ClockState {
  return stretch?.isLatest && elapsed(stretch.first.at, now) < CLOCK.longestStretch
    ? stateAfter(stretch.last)
    : 'off';
}

/** Real elapsed time in one state. A stretch with no clock-out counts only up to its last punch. */
export function timeSpent(stretch: Stretch, state: 'working' | 'on_break', now: Moment): number {
  const runningUntil = stateOf(stretch, now) === 'off' ? stretch.last.at : now;
  return stretch.punches.reduce((total, punch, index) => {
    const length = elapsed(punch.at, stretch.punches[index + 1]?.at ?? runningUntil);
    return stateAfter(punch) === state ? total + Math.max(length, 0) : total;
  }, 0);
}

export function timeWorked(stretches: Stretch[], now: Moment): number {
  return stretches.reduce((total, stretch) => total + timeSpent(stretch, 'working', now), 0);
}

export function totalWorked(stretches: { workedMs: number }[]): number {
  return stretches.reduce((total, { workedMs }) => total + workedMs, 0);
}

import { CLOCK, hasEnded, type Punch, type Stretch, stretchesOf } from '@heartnote/domain/clock';
import type { TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { elapsed } from '@heartnote/domain/durations';
import { awaitsReview } from '@heartnote/domain/timeReview';

function stretchAround(stretches: Stretch[], at: string): Stretch | undefined {
  return stretches.findLast(({ first }) => first.at <= at);
}

/** Two clock-ins in one working day with no clock-out between them. */
function countDoubleStarts(stretches: Stretch[]): number {
  return stretches.filter((stretch, index) => {
    const next = stretches[index + 1];
    return next && !hasEnded(stretch) && elapsed(stretch.first.at, next.first.at) < CLOCK.longestStretch;
  }).length;
}

/** Whether an entry can count at this time without taking hours from, or adding them to, any other stretch. */
export function fitsAt(at: string, entry: TimeEntry, nearby: TimeEntry[]): boolean {
  const punch = { type: entry.type, at };
  const others = nearby.filter(({ id }) => id !== entry.id);
  const before = stretchesOf(nearby.filter(({ counted }) => counted));

  const hasOwnStretch =
    entry.type !== 'clock_in' && (entry.counted || entry.flags.includes('missing_clock_out'));
  if (hasOwnStretch && stretchAround(before, at) !== stretchAround(before, entry.at)) return false;

  function leavesAllInPlace(alsoCounting: Punch[]): boolean {
    const after = stretchesOf([...others.filter(({ counted }) => counted), punch, ...alsoCounting]);
    const inUse = new Set(after.flatMap(({ punches }) => punches));
    const mustStay = before.flatMap(({ punches }) => punches).filter(({ id }) => id !== entry.id);
    return (
      [punch, ...mustStay].every((it) => inUse.has(it)) &&
      countDoubleStarts(after) <= countDoubleStarts(before)
    );
  }

  // Entries are reviewed one at a time, so a start may rely on an end that is still waiting.
  const waiting = others.filter((it) => !it.counted && awaitsReview(it) && it.at >= at);
  return (
    leavesAllInPlace([]) || waiting.some((_entry, index) => leavesAllInPlace(waiting.slice(0, index + 1)))
  );
}

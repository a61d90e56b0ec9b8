import { type Departure, type TimedFix, type Watch, watchFixes } from '@heartnote/domain/boundary';
import { stateOf } from '@heartnote/domain/clock';
import { elapsed, MINUTE } from '@heartnote/domain/durations';
import { formatTime } from '@heartnote/domain/timeText';
import { randomUUID } from 'expo-crypto';
import { changeClockBook, type ClockBook, type QueuedEvent, stretchesIn } from '@/stores/clockBook';
import { device } from '../device/ports';
import { reportFault } from '../faults';
import { replayClockQueue, sendClockQueue } from './queue';
import { matchTrackingToClock } from './tracking';

interface Verdict {
  changes: Partial<ClockBook>;
  stillWorking: boolean;
  leftAt?: string;
}

function clockOutFor(staffId: string, { first, second }: Departure): QueuedEvent {
  const { at, lat, lng, accuracyM } = first;
  return {
    staffId,
    event: { id: randomUUID(), type: 'auto_clock_out', at, lat, lng, accuracyM, secondCheck: second },
  };
}

/** iOS gives a fix every second or so, and nearly all of them say nothing new. */
function isWorthSaving({ firstOutside, lastCheck }: Watch, next: Watch): boolean {
  if (firstOutside !== next.firstOutside || !lastCheck || !next.lastCheck) return true;
  return (
    lastCheck.whereabouts !== next.lastCheck.whereabouts || elapsed(lastCheck.at, next.lastCheck.at) >= MINUTE
  );
}

function judge(book: ClockBook, fixes: TimedFix[]): Verdict {
  const { duty, queue } = book;
  const stretch = stretchesIn(book).at(-1);
  if (!duty || !stretch || stateOf(stretch, device().clock.now()) !== 'working') {
    return { changes: {}, stillWorking: false };
  }

  const { watch, departure } = watchFixes(book.watch, fixes, {
    boundary: duty.store,
    since: stretch.last.at,
  });
  if (!departure) return { changes: isWorthSaving(book.watch, watch) ? { watch } : {}, stillWorking: true };
  return {
    changes: { watch, queue: [...queue, clockOutFor(duty.staffId, departure)] },
    stillWorking: false,
    leftAt: formatTime(departure.first.at, duty.store.timezone),
  };
}

/** Takes the background fixes. It needs no screen, no network and no unlocked phone. */
export async function checkBoundary(fixes: TimedFix[]): Promise<void> {
  let verdict: Verdict = { changes: {}, stillWorking: true };
  await changeClockBook((book) => (verdict = judge(book, fixes)).changes);

  if (verdict.leftAt) {
    const body = `You left the store at ${verdict.leftAt}. If that is wrong, clock in again and tell a manager.`;
    await device().notifications.show('You were clocked out', body).catch(reportFault);
  }
  await (verdict.leftAt ? sendClockQueue() : replayClockQueue());
  // Last, because tracking is what keeps the app running.
  if (!verdict.stillWorking) await matchTrackingToClock();
}

import { SECOND } from '@heartnote/domain/durations';
import { useEffect } from 'react';
import { checkBoundary } from '@/services/clock/checkBoundary';
import { refreshDuty, replayClockQueue } from '@/services/clock/queue';
import { matchTrackingToClock } from '@/services/clock/tracking';
import { device } from '@/services/device/ports';
import { inBackground } from '@/services/faults';
import { useUser } from '@/stores/account';
import { type Duty, type QueuedEvent, clockStateIn, useClockBook } from '@/stores/clockBook';
import { useIsInForeground, useIsOnline } from './useDevice';
import { type Read, useRead } from './useRead';
import { useStoreIfLoaded } from './useStores';

const RETRY_EVERY = 5 * SECOND;

/** The query only keeps the clock book fresh. The book holds the data, because the background check needs it too. */
export function useDuty(): Read<Duty> {
  const store = useStoreIfLoaded();
  const staffId = useUser()?.id ?? '';
  const duty = useClockBook((book) => book.duty);
  const refresher = useRead({
    key: ['account', 'duty', store],
    fetch: async () => (store ? refreshDuty(staffId, store).then(() => true) : false),
    refreshOn: ['time_entry', 'shift'],
  });
  return { ...refresher, data: duty?.staffId === staffId ? duty : undefined };
}

export function useUnsentEvents(): QueuedEvent[] {
  const userId = useUser()?.id;
  return useClockBook(({ queue }) => queue).filter(({ staffId }) => staffId === userId);
}

/** Runs for anyone signed in, since events can outlast their owner's place on the team. */
export function useClockQueueReplay(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return undefined;
    const replay = (): void => inBackground(replayClockQueue());
    replay();
    const timer = setInterval(replay, RETRY_EVERY);
    return () => clearInterval(timer);
  }, [isOnline]);
}

async function resumeChecks(isWorking: boolean): Promise<void> {
  await matchTrackingToClock();
  const fix = isWorking && (await device().location.currentFix('ifAtHand'));
  if (fix) await checkBoundary([fix]);
}

/** A force-quit ends tracking and another device can change the state, so both are put right on each return. */
export function useBoundaryChecks(): void {
  useDuty();
  const isInForeground = useIsInForeground();
  const isWorking = useClockBook((book) => clockStateIn(book, device().clock.now()) === 'working');
  useEffect(() => {
    if (isInForeground) inBackground(resumeChecks(isWorking));
  }, [isInForeground, isWorking]);
}

import type { RefusalBody } from '@heartnote/domain/contracts/refusals';
import type { Store } from '@heartnote/domain/contracts/stores';
import type { TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { SECOND } from '@heartnote/domain/durations';
import { call } from '@/api/client';
import { isFinal, refusalOf } from '@/api/errors';
import { useAccount } from '@/stores/account';
import { changeClockBook, loadClockBook, type QueuedEvent } from '@/stores/clockBook';
import { inTurns } from '@/utils/inTurns';
import { device } from '../device/ports';

/** Android gives a background job 15 seconds in all. */
const SEND_TIMEOUT = 8 * SECOND;

// Reads and sends take turns, so that an older read never hides an entry that was just accepted.
const inTurn = inTurns();

async function post({ event }: QueuedEvent, queued: boolean): Promise<TimeEntry> {
  const clockToken = useAccount.getState().refreshToken ? null : await device().keychain.read('clockToken');
  const headers = clockToken ? { authorization: `Clock ${clockToken}` } : {};
  return call('POST /time-entries', { body: { ...event, queued } }, { headers, timeout: SEND_TIMEOUT });
}

export function takeOffQueue(id: string, entry?: TimeEntry): Promise<void> {
  return changeClockBook(({ queue, duty }) => ({
    queue: queue.filter(({ event }) => event.id !== id),
    duty:
      duty && entry?.staffId === duty.staffId
        ? { ...duty, entries: [...duty.entries.filter((it) => it.id !== id), entry] }
        : duty,
  }));
}

function markRefused(id: string, problem: string): Promise<void> {
  return changeClockBook(({ queue }) => ({
    queue: queue.map((it) => (it.event.id === id ? { ...it, problem } : it)),
  }));
}

async function nextToSend(): Promise<QueuedEvent | undefined> {
  const { queue, duty } = await loadClockBook();
  const staffId = useAccount.getState().user?.id ?? duty?.staffId;
  return queue.find((queued) => queued.staffId === staffId && !queued.problem);
}

/**
 * Sends the person's events in order, and stops at the first that gets no answer.
 * `awaitedId` is an event whose sender is watching: if the server refuses it, that refusal is returned to them.
 */
export function sendClockQueue(awaitedId?: string): Promise<RefusalBody | undefined> {
  return inTurn(async () => {
    let answer: RefusalBody | undefined;
    for (let next = await nextToSend(); next; next = await nextToSend()) {
      const { id } = next.event;
      try {
        await takeOffQueue(id, await post(next, id !== awaitedId));
      } catch (error) {
        const refusal = refusalOf(error);
        if (!refusal || !isFinal(error) || refusal.code === 'unauthorized') break;
        if (id === awaitedId) answer = refusal;
        await (id === awaitedId || refusal.code === 'needs_review'
          ? takeOffQueue(id)
          : markRefused(id, refusal.message));
      }
    }
    return answer;
  });
}

let replaying: Promise<unknown> | undefined;

/** For timers and background fixes, which would otherwise pile up behind a network that hangs. */
export function replayClockQueue(): Promise<unknown> {
  return (replaying ??= sendClockQueue().finally(() => (replaying = undefined)));
}

export function refreshDuty(staffId: string, store: Store): Promise<void> {
  return inTurn(async () => {
    const isStillOnDuty = (): boolean => {
      const { user } = useAccount.getState();
      return user?.id === staffId && user.storeId === store.id;
    };
    const { entries, shifts } = await call('GET /clock', {});
    if (isStillOnDuty()) await changeClockBook(() => ({ duty: { staffId, store, entries, shifts } }));

    // Fetched ahead of need, since the first clock-in may be offline.
    if (!isStillOnDuty() || (await device().keychain.read('clockToken'))) return;
    const { clockToken } = await call('POST /auth/clock-token', {});
    if (isStillOnDuty()) await device().keychain.write('clockToken', clockToken);
  });
}

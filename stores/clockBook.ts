import { NEW_WATCH, type Watch } from '@heartnote/domain/boundary';
import { type ClockState, type Punch, stateOf, type Stretch, stretchesOf } from '@heartnote/domain/clock';
import type { Shift } from '@heartnote/domain/contracts/shifts';
import type { Store } from '@heartnote/domain/contracts/stores';
import type { ClockEvent, TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { inTurns } from '@/utils/inTurns';

export interface QueuedEvent {
  staffId: string;
  event: ClockEvent & { id: string };
  /** Why the server will never take it. It stays on the screen until the person dismisses it. */
  problem?: string;
}

/** What the server last said about the signed-in member: enough to clock with no network and no screen. */
export interface Duty {
  staffId: string;
  store: Store;
  entries: TimeEntry[];
  shifts: Shift[];
}

export interface ClockBook {
  /** Everyone's who has used this phone, oldest first. */
  queue: QueuedEvent[];
  duty: Duty | null;
  watch: Watch;
}

/** People's unsent hours are stored under this key: a new shape needs a new key and a tested migration. */
const KEY = 'heartnote.clock.v1';

export const useClockBook = create<ClockBook>()(() => ({ queue: [], duty: null, watch: NEW_WATCH }));

const inTurn = inTurns();
let isLoaded = false;

async function read(): Promise<ClockBook> {
  if (!isLoaded) {
    const saved = await AsyncStorage.getItem(KEY);
    if (saved) useClockBook.setState(JSON.parse(saved) as ClockBook);
    isLoaded = true;
  }
  return useClockBook.getState();
}

export function loadClockBook(): Promise<ClockBook> {
  return inTurn(read);
}

/** A change shows only once it is on disk, which zustand's own persistence does not promise. */
export function changeClockBook(change: (book: ClockBook) => Partial<ClockBook>): Promise<void> {
  return inTurn(async () => {
    const book = await read();
    const changes = change(book);
    if (Object.keys(changes).length === 0) return;
    const changed = { ...book, ...changes };
    await AsyncStorage.setItem(KEY, JSON.stringify(changed));
    useClockBook.setState(changed);
  });
}

/** The member's stretches as the server will have them once the queue is sent. */
export function stretchesIn({
  duty,
  queue,
}: Pick<ClockBook, 'duty' | 'queue'>): Stretch<Punch & { id: string }>[] {
  if (!duty) return [];
  const unsent = queue.filter(
    ({ staffId, event, problem }) =>
      staffId === duty.staffId && !problem && !duty.entries.some(({ id }) => id === event.id),
  );
  return stretchesOf([...duty.entries.filter(({ counted }) => counted), ...unsent.map(({ event }) => event)]);
}

export function clockStateIn(book: ClockBook, now: Date): ClockState {
  return stateOf(stretchesIn(book).at(-1), now);
}

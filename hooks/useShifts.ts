import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import type { createShift, Shift } from '@heartnote/domain/contracts/shifts';
import { addDays, type Day, dayOf } from '@heartnote/domain/storeTime';
import { call } from '@/api/client';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, useRead } from './useRead';
import { useSaveRecord } from './useSaveRecord';
import { useStore } from './useStores';

export interface DatedShift extends Shift {
  /** The store's day on which it starts. */
  day: Day;
}

/** The shifts that start on these days. The server turns the days into the store's own bounds. */
export function useShifts(from: Day, days: number): Read<DatedShift[]> {
  const { timezone } = useStore();
  return useRead({
    key: ['account', 'shifts', from, days, timezone],
    async fetch() {
      const { items } = await call('GET /shifts', { query: { from, to: addDays(from, days) } });
      return items
        .map((shift) => ({ ...shift, day: dayOf(shift.start, timezone) }))
        .filter(({ day }) => day >= from);
    },
    refreshOn: ['shift', 'team'],
  });
}

export function useSaveShift(
  existingId: string | undefined,
  reaction: Reaction<Shift>,
): Change<BodyOf<typeof createShift>> {
  return useSaveRecord(existingId, {
    ...reaction,
    create: (body) => call('POST /shifts', { body }),
    update: (id, body) => call('PATCH /shifts/:id', { params: { id }, body }),
    refreshes: ['shift', 'swap'],
  });
}

export function useDeleteShift(reaction: Reaction<unknown>): Change<string> {
  return useChange({
    ...reaction,
    send: (id) => call('DELETE /shifts/:id', { params: { id } }),
    refreshes: ['shift', 'swap'],
  });
}

export function useCopyLastWeek(reaction: Reaction<{ copied: number; skipped: number }>): Change<Day> {
  return useChange({
    ...reaction,
    send: (week) => call('POST /shifts/copy-last-week', { body: { week } }),
    refreshes: ['shift'],
  });
}

export function usePublishWeek(reaction: Reaction<unknown>): Change<Day> {
  return useChange({
    ...reaction,
    send: (week) => call('POST /shifts/publish', { body: { week } }),
    refreshes: ['shift'],
  });
}

import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { type reviewEntry, type TimeEntry, type Timesheet } from '@heartnote/domain/contracts/timeEntries';
import type { Day } from '@heartnote/domain/storeTime';
import { call, download, itemsOf } from '@/api/client';
import { device } from '@/services/device/ports';
import { useIsManager } from '@/stores/account';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, useRead } from './useRead';

export function useTimesheets(week: Day): Read<Timesheet[]> {
  return useRead({
    key: ['account', 'timesheets', week],
    fetch: () => itemsOf(call('GET /timesheets', { query: { week } })),
    refreshOn: ['time_entry', 'team'],
  });
}

export function useFlaggedEntries(): Read<TimeEntry[]> {
  return useRead({
    key: ['account', 'flagged'],
    fetch: () => itemsOf(call('GET /time-entries/flagged', {})),
    refreshOn: ['time_entry'],
    enabled: useIsManager(),
  });
}

export function useReviewEntry(
  id: string,
  reaction: Reaction<TimeEntry>,
): Change<BodyOf<typeof reviewEntry>> {
  return useChange({
    ...reaction,
    send: (body) => call('POST /time-entries/:id/review', { params: { id }, body }),
    refreshes: ['time_entry'],
  });
}

export function useExportTimesheets(): Change<Day> {
  return useChange({
    send: async (week) =>
      device().files.shareCsv(
        `hours-${week}.csv`,
        await download('GET /timesheets/export', { query: { week } }),
      ),
  });
}

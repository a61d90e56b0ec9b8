import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import type { Paged } from '@heartnote/domain/contracts/fields';
import type { reviewEntry, TimeEntry, Timesheet } from '@heartnote/domain/contracts/timeEntries';
import type { Day } from '@heartnote/domain/storeTime';
import { call, download, itemsOf } from '@/api/client';
import { device } from '@/services/device/ports';
import { useIsManager } from '@/stores/account';
import { type Change, type Reaction, useChange } from './useChange';
import { type Read, useRead, usePagedRead } from './useRead';

export function useTimesheets(week: Day): Read<Paged<Timesheet>> {
  return usePagedRead({
    key: ['account', 'timesheets', week],
    fetch: (cursor) => call('GET /timesheets', { query: { week, cursor } }),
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

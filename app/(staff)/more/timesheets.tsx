import type { TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { counted } from '@heartnote/domain/text';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { WeekSwitch } from '@/components/schedule/WeekSwitch';
import { ReviewSheet } from '@/components/timesheets/ReviewSheet';
import { TimesheetCard } from '@/components/timesheets/TimesheetCard';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { useExportTimesheets, useFlaggedEntries, useTimesheets } from '@/hooks/useTimesheets';
import { useWeek } from '@/hooks/useWeek';
import { useIsManager } from '@/stores/account';

export default function Timesheets(): ReactElement {
  const week = useWeek();
  const isManager = useIsManager();
  const exporting = useExportTimesheets();
  const timesheets = useTimesheets(week.monday);
  const toReview = useFlaggedEntries().data?.length ?? 0;
  const [reviewing, setReviewing] = useState<TimeEntry>();
  const share = isManager && (
    <IconButton
      icon="share-outline"
      label="Export this week as CSV"
      disabled={exporting.busy}
      onPress={() => exporting.run(week.monday)}
    />
  );

  return (
    <Page
      back
      title="Timesheets"
      subtitle="Hours net of breaks"
      actions={share}
      toolbar={<WeekSwitch week={week} />}
    >
      <Loaded read={timesheets} bones="cards">
        {({ items }) => (
          <LongList
            source={timesheets}
            items={items}
            selection={week.monday}
            keyOf={({ staffId }) => staffId}
            header={
              toReview > 0 && (
                <Banner
                  icon="flag-outline"
                  title={`${counted(toReview, 'entry', 'entries')} to review`}
                  detail="Accept, correct or dismiss each one"
                  onPress={() => router.push('/more/time-review')}
                />
              )
            }
            render={(sheet) => (
              <TimesheetCard
                key={sheet.staffId}
                sheet={sheet}
                onReview={isManager ? setReviewing : undefined}
              />
            )}
          />
        )}
      </Loaded>
      {reviewing && <ReviewSheet entry={reviewing} onClose={() => setReviewing(undefined)} />}
    </Page>
  );
}

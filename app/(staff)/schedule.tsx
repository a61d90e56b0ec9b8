import { elapsed } from '@heartnote/domain/durations';
import { dayOf } from '@heartnote/domain/storeTime';
import { formatDuration } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { MyWeek } from '@/components/schedule/MyWeek';
import { PlanningBar } from '@/components/schedule/PlanningBar';
import { TeamWeek } from '@/components/schedule/TeamWeek';
import { WeekSwitch } from '@/components/schedule/WeekSwitch';
import { Segments } from '@/components/ui/Segments';
import { useShifts } from '@/hooks/useShifts';
import { useStore } from '@/hooks/useStores';
import { useWeek } from '@/hooks/useWeek';
import { useIsManager, useUser } from '@/stores/account';

export default function Schedule(): ReactElement {
  const week = useWeek();
  const myId = useUser()?.id;
  const isManager = useIsManager();
  const { timezone } = useStore();
  const [view, setView] = useState<'mine' | 'team'>('mine');
  const isPlanning = isManager && view === 'team';

  const read = useShifts(week.monday, 7);
  const shifts =
    read.data?.filter(
      ({ start, published }) => (published || isPlanning) && dayOf(start, timezone) >= week.monday,
    ) ?? [];
  const total = shifts.reduce(
    (sum, { staffId, start, end }) => sum + (isPlanning || staffId === myId ? elapsed(start, end) : 0),
    0,
  );
  const summary = `${total > 0 ? formatDuration(total) : 'No shifts'} ${week.isCurrent ? 'this' : 'that'} week`;

  return (
    <Page
      title="Schedule"
      subtitle={read.data && summary}
      actions={<WeekSwitch week={week} />}
      toolbar={
        isManager && (
          <Segments labels={{ mine: 'My shifts', team: 'Team' }} chosen={view} onChoose={setView} />
        )
      }
      footer={isPlanning && <PlanningBar week={week} shifts={shifts} />}
    >
      <Loaded read={read} bones="rows">
        {() => (
          <Scroll source={read}>
            {isPlanning ? <TeamWeek week={week} shifts={shifts} /> : <MyWeek week={week} shifts={shifts} />}
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}

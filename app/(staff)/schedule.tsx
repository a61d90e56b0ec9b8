import { elapsed } from '@heartnote/domain/durations';
import { formatDuration } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { MyWeek } from '@/components/schedule/MyWeek';
import { PlanningBar } from '@/components/schedule/PlanningBar';
import { TeamWeek } from '@/components/schedule/TeamWeek';
import { WeekSwitch } from '@/components/schedule/WeekSwitch';
import { Segments } from '@/components/ui/Segments';
import { useShifts } from '@/hooks/useShifts';
import { useWeek } from '@/hooks/useWeek';
import { useIsManager, useUser } from '@/stores/account';

/** Narrower than this, or with larger text, the week switch does not fit beside the title. */
const WIDE_ENOUGH = 340;

export default function Schedule(): ReactElement {
  const week = useWeek();
  const myId = useUser()?.id;
  const isManager = useIsManager();
  const { width, fontScale } = useWindowDimensions();
  const [view, setView] = useState<'mine' | 'team'>('mine');
  const isPlanning = isManager && view === 'team';

  const read = useShifts(week.monday, 7);
  const shifts = read.data?.filter(({ published }) => published || isPlanning) ?? [];
  const total = shifts.reduce(
    (sum, { staffId, start, end }) => sum + (isPlanning || staffId === myId ? elapsed(start, end) : 0),
    0,
  );
  const summary = `${total > 0 ? formatDuration(total) : 'No shifts'} ${week.isCurrent ? 'this' : 'that'} week`;

  const isNarrow = width / fontScale < WIDE_ENOUGH;
  const toolbar = (isNarrow || isManager) && (
    <>
      {isNarrow && <WeekSwitch week={week} />}
      {isManager && (
        <Segments labels={{ mine: 'My shifts', team: 'Team' }} chosen={view} onChoose={setView} />
      )}
    </>
  );
  const plan = isManager ? () => setView('team') : undefined;

  return (
    <Page
      title="Schedule"
      subtitle={read.data && summary}
      actions={!isNarrow && <WeekSwitch week={week} />}
      toolbar={toolbar}
      footer={isPlanning && read.data && <PlanningBar week={week} shifts={shifts} />}
    >
      <Loaded read={read} bones="rows">
        {() =>
          isPlanning ? (
            <TeamWeek week={week} read={read} shifts={shifts} />
          ) : (
            <Scroll source={read}>
              <MyWeek week={week} shifts={shifts} onPlan={plan} />
            </Scroll>
          )
        }
      </Loaded>
    </Page>
  );
}

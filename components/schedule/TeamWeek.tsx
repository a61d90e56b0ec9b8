import type { Shift } from '@heartnote/domain/contracts/shifts';
import { elapsed } from '@heartnote/domain/durations';
import { counted } from '@heartnote/domain/text';
import { formatDuration, formatTimeRange } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Capsule } from '@/components/ui/Capsule';
import { Column, Row } from '@/components/ui/Stack';
import { useCopyLastWeek, usePublishWeek } from '@/hooks/useSchedule';
import { useStore } from '@/hooks/useStores';
import type { Week } from '@/hooks/useWeek';
import { dotted } from '@/utils/format';
import { toast } from '@/utils/toast';
import { ShiftSheet, type ShiftTarget } from './ShiftSheet';
import { ShiftCard, WeekDays } from './WeekDays';

interface Props {
  week: Week;
  shifts: Shift[];
}

export function TeamWeek({ week, shifts }: Props): ReactElement {
  const { timezone } = useStore();
  const [target, setTarget] = useState<ShiftTarget>();
  return (
    <>
      <WeekDays week={week} shifts={shifts}>
        {(ofDay, day) => (
          <>
            {ofDay.map((shift) => (
              <ShiftCard
                key={shift.id}
                title={shift.staffName}
                detail={dotted(
                  formatTimeRange(shift, timezone),
                  formatDuration(elapsed(shift.start, shift.end)),
                )}
                onPress={() => setTarget({ day, shift })}
              >
                {!shift.published && <Capsule label="Draft" tone="neutral" />}
              </ShiftCard>
            ))}
            <Column align="flex-start">
              <Button small look="plain" icon="add" label="Add shift" onPress={() => setTarget({ day })} />
            </Column>
          </>
        )}
      </WeekDays>
      {target && <ShiftSheet {...target} onClose={() => setTarget(undefined)} />}
    </>
  );
}

export function PlanningBar({ week, shifts }: Props): ReactElement {
  const drafts = shifts.filter(({ published }) => !published).length;
  const publish = usePublishWeek({ onDone: () => toast('The week is published') });
  const copy = useCopyLastWeek({
    onDone: ({ copied, skipped }) =>
      toast(`Copied ${counted(copied, 'shift')} as drafts`, {
        detail: skipped > 0 ? `${skipped} left out: already planned, or no longer on the team.` : undefined,
      }),
  });
  return (
    <Row align="stretch">
      <Button
        small
        grow
        look="tinted"
        label="Copy last week"
        busy={copy.busy}
        onPress={() => copy.run(week.monday)}
      />
      <Button
        small
        grow
        label={drafts > 0 ? `Publish ${counted(drafts, 'draft')}` : 'No drafts'}
        disabled={drafts === 0}
        busy={publish.busy}
        onPress={() => publish.run(week.monday)}
      />
    </Row>
  );
}

import type { Shift } from '@heartnote/domain/contracts/shifts';
import { elapsed } from '@heartnote/domain/durations';
import { formatDuration, formatTimeRange } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Capsule } from '@/components/ui/Capsule';
import { Column } from '@/components/ui/Stack';
import { useStore } from '@/hooks/useStores';
import type { Week } from '@/hooks/useWeek';
import { dotted } from '@/utils/format';
import { ShiftCard } from './ShiftCard';
import { ShiftSheet, type ShiftTarget } from './ShiftSheet';
import { WeekDays } from './WeekDays';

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

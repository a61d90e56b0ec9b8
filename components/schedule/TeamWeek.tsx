import { elapsed } from '@heartnote/domain/durations';
import { daysOfWeek } from '@heartnote/domain/storeTime';
import { formatTimeRange, formatDuration } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { LongList } from '@/components/layout/LongList';
import { Button } from '@/components/ui/Button';
import { Capsule } from '@/components/ui/Capsule';
import { Column } from '@/components/ui/Stack';
import type { Read } from '@/hooks/useRead';
import type { DatedShift } from '@/hooks/useShifts';
import { useStore } from '@/hooks/useStores';
import type { Week } from '@/hooks/useWeek';
import { dotted } from '@/utils/format';
import { DayRow } from './DayRow';
import { ShiftCard } from './ShiftCard';
import { type ShiftTarget, ShiftSheet } from './ShiftSheet';

interface Props {
  week: Week;
  read: Read<unknown>;
  shifts: DatedShift[];
}

export function TeamWeek({ week, read, shifts }: Props): ReactElement {
  const { timezone } = useStore();
  const [target, setTarget] = useState<ShiftTarget>();
  const rows = daysOfWeek(week.monday).flatMap((day): ShiftTarget[] => [
    ...shifts.filter((shift) => shift.day === day).map((shift) => ({ day, shift })),
    { day },
  ]);

  const row = ({ day, shift }: ShiftTarget, index: number): ReactElement => (
    <DayRow day={day} today={week.today} hideDate={rows[index - 1]?.day === day}>
      {shift ? (
        <ShiftCard
          title={shift.staffName}
          detail={dotted(formatTimeRange(shift, timezone), formatDuration(elapsed(shift.start, shift.end)))}
          onPress={() => setTarget({ day, shift })}
        >
          {!shift.published && <Capsule label="Draft" tone="neutral" />}
        </ShiftCard>
      ) : (
        <Column align="flex-start">
          <Button small look="plain" icon="add" label="Add shift" onPress={() => setTarget({ day })} />
        </Column>
      )}
    </DayRow>
  );
  return (
    <>
      <LongList
        source={read}
        items={rows}
        selection={week.monday}
        keyOf={({ day, shift }) => shift?.id ?? day}
        render={row}
      />
      {target && <ShiftSheet {...target} onClose={() => setTarget(undefined)} />}
    </>
  );
}

import type { ClockEventType, Punch } from '@heartnote/domain/clock';
import { clockInOpensAt } from '@heartnote/domain/clockRules';
import type { Shift } from '@heartnote/domain/contracts/shifts';
import { elapsed } from '@heartnote/domain/durations';
import { formatDuration, formatTime, formatTimeRange } from '@heartnote/domain/timeText';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useUnsentEvents } from '@/hooks/useClock';
import { useStore } from '@/hooks/useStores';

const LABELS: Record<ClockEventType, string> = {
  clock_in: 'Clocked in',
  break_start: 'Break started',
  break_end: 'Break ended',
  clock_out: 'Clocked out',
  auto_clock_out: 'Clocked out automatically',
};

function adviceBeforeWork(shift: Shift | undefined, now: Date, timeZone: string): string {
  if (!shift || elapsed(shift.end, now) >= 0) return 'You can still clock in, and a manager will review it.';
  const opensAt = clockInOpensAt(shift);
  return `You can clock in ${now < opensAt ? `from ${formatTime(opensAt, timeZone)}` : 'now'}.`;
}

interface Props {
  shift: Shift | undefined;
  punches: (Punch & { id: string })[];
  now: Date;
}

export function TodayCard({ shift, punches, now }: Props): ReactElement {
  const { timezone } = useStore();
  const unsent = useUnsentEvents();

  const steps = punches.flatMap((punch, index): TimelineStep[] => {
    if (punches[index + 1]?.type === 'break_end') return [];
    const start = punch.type === 'break_end' ? punches[index - 1]?.at : undefined;
    const shown = start
      ? {
          label: `Break, ${formatDuration(elapsed(start, punch.at))}`,
          time: formatTimeRange({ start, end: punch.at }, timezone),
        }
      : { label: LABELS[punch.type], time: formatTime(punch.at, timezone) };
    const isUnsent = unsent.some(({ event }) => event.id === punch.id);
    return [isUnsent ? { ...shown, state: 'waiting', note: 'Not sent yet' } : { ...shown, state: 'done' }];
  });

  return (
    <Card label="Today">
      <Row spread wrap>
        <Text variant="heading" role="heading">
          {shift ? "Today's shift" : 'No shift today'}
        </Text>
        {shift && (
          <Text variant="small" weight="bold">
            {formatTimeRange(shift, timezone)}
          </Text>
        )}
      </Row>
      {steps.length > 0 ? (
        <Timeline steps={steps} />
      ) : (
        <Caption>{adviceBeforeWork(shift, now, timezone)}</Caption>
      )}
    </Card>
  );
}

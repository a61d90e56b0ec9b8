import { totalWorked } from '@heartnote/domain/clock';
import type { TimeEntry, Timesheet, WorkedStretch } from '@heartnote/domain/contracts/timeEntries';
import { counted } from '@heartnote/domain/text';
import { awaitsReview, CLOCK_EVENT_NAMES, describeFlags } from '@heartnote/domain/timeReview';
import { formatDay, formatDuration, formatTime } from '@heartnote/domain/timeText';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { FoldingCard } from '@/components/ui/FoldingCard';
import { Icon } from '@/components/ui/Icon';
import { Initials } from '@/components/ui/Initials';
import { Column, Row, WithAside } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStore } from '@/hooks/useStores';
import { dotted } from '@/utils/format';

const DECIDED = { accepted: 'Accepted', corrected: 'Corrected', dismissed: 'Dismissed' };

function noteOn({ review, flags, correctsId }: TimeEntry): string {
  if (review) return `${DECIDED[review.decision]} by ${review.by}: ${review.reason}`;
  if (flags.length > 0) return `To review: ${describeFlags(flags)}`;
  return correctsId ? 'The corrected time' : '';
}

function summaryOf(stretches: WorkedStretch[]): string {
  const unended = stretches.find(({ end }) => !end);
  return dotted(
    unended && (unended.running ? 'Still working' : 'No clock-out'),
    formatDuration(totalWorked(stretches)),
  );
}

interface Props {
  sheet: Timesheet;
  /** Given to managers. */
  onReview?: (entry: TimeEntry) => void;
}

function EntryLine({ entry, onReview }: { entry: TimeEntry; onReview: Props['onReview'] }): ReactElement {
  const canReview = onReview && entry.review?.decision !== 'corrected';
  const note = noteOn(entry);
  const line = (
    <Row style={styles.entry}>
      <Column grow>
        <Text variant="small">
          {CLOCK_EVENT_NAMES[entry.type]}
          {!entry.counted && ', not counted'}
        </Text>
        {note !== '' && (
          <Caption variant="tiny" color={awaitsReview(entry) ? 'caution' : 'secondary'}>
            {note}
          </Caption>
        )}
      </Column>
      <Text variant="small" tabular style={!entry.counted && styles.struck}>
        {formatTime(entry.at, useStore().timezone)}
      </Text>
      {onReview && <Icon name="create-outline" size={16} color={canReview ? 'green' : 'hairline'} />}
    </Row>
  );
  return canReview ? <Touchable onPress={() => onReview(entry)}>{line}</Touchable> : line;
}

export function TimesheetCard({
  sheet: { staffName, workedMs, stretches, entries },
  onReview,
}: Props): ReactElement {
  const days = [...new Set(entries.map(({ day }) => day))];
  const toReview = entries.filter(awaitsReview).length;
  const heading = (
    <>
      <Initials name={staffName} />
      <WithAside
        least={76}
        aside={
          <Text variant="strong" weight="bold" color="green">
            {formatDuration(workedMs)}
          </Text>
        }
      >
        <Text variant="strong" numberOfLines={2}>
          {staffName}
        </Text>
        <Caption color={toReview > 0 ? 'caution' : 'secondary'}>
          {dotted(counted(days.length, 'day'), toReview > 0 && `${toReview} to review`)}
        </Caption>
      </WithAside>
    </>
  );
  return (
    <FoldingCard label={staffName} heading={heading} startsOpen={!onReview}>
      {days.length === 0 && <Caption>No time was recorded in this week.</Caption>}
      {days.map((day) => (
        <Fragment key={day}>
          <Divider />
          <Column>
            <Row spread wrap>
              <Text variant="small" weight="semibold">
                {formatDay(day)}
              </Text>
              <Text variant="small" weight="semibold">
                {summaryOf(stretches.filter((stretch) => stretch.day === day))}
              </Text>
            </Row>
            {entries
              .filter((entry) => entry.day === day)
              .map((entry) => (
                <EntryLine key={entry.id} entry={entry} onReview={onReview} />
              ))}
          </Column>
        </Fragment>
      ))}
    </FoldingCard>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 3 },
  struck: { textDecorationLine: 'line-through' },
});

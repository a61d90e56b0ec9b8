import type { TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { describeFlags, describePunch } from '@heartnote/domain/timeReview';
import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { ReviewSheet } from '@/components/timesheets/ReviewSheet';
import { Button } from '@/components/ui/Button';
import { Capsule } from '@/components/ui/Capsule';
import { Card } from '@/components/ui/Card';
import { CountTile } from '@/components/ui/CountTile';
import { Prompt } from '@/components/ui/Prompt';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useStore } from '@/hooks/useStores';
import { useFlaggedEntries } from '@/hooks/useTimesheets';
import { idOf } from '@/utils/lists';

function FlaggedCard({ entry, onReview }: { entry: TimeEntry; onReview: () => void }): ReactElement {
  const punch = describePunch(entry, useStore().timezone);
  return (
    <Card label={`${entry.staffName}, ${punch}`}>
      <Row>
        <Text variant="strong" grow numberOfLines={2}>
          {entry.staffName}
        </Text>
        {entry.counted ? (
          <Capsule label="Counted" tone="caution" />
        ) : (
          <Capsule label="Not counted" tone="danger" />
        )}
      </Row>
      <Column>
        <Text variant="small" weight="semibold">
          {punch}
        </Text>
        <Caption>{describeFlags(entry.flags)}</Caption>
      </Column>
      <Button small label="Review" onPress={onReview} />
    </Card>
  );
}

export default function TimeReview(): ReactElement {
  const flagged = useFlaggedEntries();
  const [reviewing, setReviewing] = useState<TimeEntry>();
  const countOf = (isCounted: boolean): number =>
    flagged.data?.filter(({ counted }) => counted === isCounted).length ?? 0;
  const tiles = (
    <Row align="stretch">
      <CountTile label="Not counted yet" count={countOf(false)} />
      <CountTile label="Counted, to check" count={countOf(true)} />
    </Row>
  );
  return (
    <Page back title="Time to review">
      <Loaded read={flagged} bones="cards">
        {(entries) => (
          <LongList
            source={flagged}
            header={tiles}
            items={entries}
            keyOf={idOf}
            render={(entry) => <FlaggedCard entry={entry} onReview={() => setReviewing(entry)} />}
            empty={
              <Prompt
                icon="checkmark-done-outline"
                title="All reviewed"
                detail="Late, unusual and missing clock entries come here."
              />
            }
          />
        )}
      </Loaded>
      {reviewing && <ReviewSheet entry={reviewing} onClose={() => setReviewing(undefined)} />}
    </Page>
  );
}

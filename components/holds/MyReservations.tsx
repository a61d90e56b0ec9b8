import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { HOLD, isActive } from '@heartnote/domain/holds';
import { dayOf } from '@heartnote/domain/storeTime';
import { formatDate } from '@heartnote/domain/timeText';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMyReservations } from '@/hooks/useReservations';
import { useStore } from '@/hooks/useStores';
import { dotted } from '@/utils/format';
import { idOf } from '@/utils/lists';
import { CancelHoldButton } from './CancelHoldButton';
import { deadlineOf, endingOf, HOLD_STATUS, summaryOf, totalOf } from './holdText';
import { RecordCard } from './RecordCard';

function HoldCard({ hold }: { hold: Reservation }): ReactElement {
  const { currency, timezone } = useStore(hold.storeId);
  const card = {
    perfume: hold.product,
    status: HOLD_STATUS[hold.status],
    opens: `/reservation/${hold.id}`,
    detail: hold.closedAt
      ? dotted(formatDate(dayOf(hold.closedAt, timezone)), totalOf(hold, currency))
      : summaryOf(hold, currency),
  };
  if (hold.status === 'pending') {
    return (
      <RecordCard {...card} note="We'll tell you when it is ready">
        <CancelHoldButton key={hold.id} hold={hold} small look="dangerPlain" label="Cancel" />
      </RecordCard>
    );
  }
  if (hold.status === 'ready') {
    return (
      <RecordCard {...card} note={`Until ${deadlineOf(hold, timezone)}`}>
        <Button
          small
          look="plain"
          icon="qr-code-outline"
          label="Show pass"
          onPress={() => router.push(card.opens)}
        />
      </RecordCard>
    );
  }
  return (
    <RecordCard {...card} note={endingOf(hold)}>
      <Button
        small
        look="plain"
        label="Reserve again"
        onPress={() => router.push(`/product/${hold.productId}`)}
      />
    </RecordCard>
  );
}

export function MyReservations(): ReactElement {
  const read = useMyReservations();
  return (
    <Loaded read={read} bones="cards">
      {({ items }) => {
        const activeCount = items.filter(({ status }) => isActive(status)).length;
        const readyFirst = [...items].sort(
          (a, b) => Number(b.status === 'ready') - Number(a.status === 'ready'),
        );
        return (
          <LongList
            source={read}
            items={readyFirst}
            keyOf={idOf}
            render={(hold, index) => (
              <>
                {index === 0 && activeCount > 0 && (
                  <SectionTitle title="Active" aside={`${activeCount} of ${HOLD.maxActive}`} />
                )}
                {index === activeCount && <SectionTitle title="Past" />}
                <HoldCard hold={hold} />
              </>
            )}
            empty={
              <Prompt
                icon="bag-check-outline"
                title="Nothing reserved yet"
                detail="Reserve a perfume for free, and pay when you pick it up."
                action={{ label: 'Browse the shop', onPress: () => router.navigate('/shop') }}
              />
            }
          />
        );
      }}
    </Loaded>
  );
}

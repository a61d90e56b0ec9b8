import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { allows, isOverdue, isActive } from '@heartnote/domain/holds';
import { formatRecent } from '@heartnote/domain/timeText';
import { useLocalSearchParams, router } from 'expo-router';
import type { ReactElement } from 'react';
import { CancelHoldButton } from '@/components/holds/CancelHoldButton';
import { HOLD_STATUS } from '@/components/holds/holdText';
import { PickupPass } from '@/components/holds/PickupPass';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { StoreCard } from '@/components/shop/StoreCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useNow } from '@/hooks/useDevice';
import { useReservation } from '@/hooks/useReservations';
import { useStore } from '@/hooks/useStores';
import { useIsOnTeam } from '@/stores/account';

function stepsOf(
  { status, createdAt, readyAt, closedAt }: Reservation,
  timeZone: string,
  now: Date,
): TimelineStep[] {
  const step = (label: string, at: string | null, state: TimelineStep['state'] = 'done'): TimelineStep =>
    at ? { label, state, time: formatRecent(at, timeZone, now) } : { label, state: 'ahead' };
  const reserved = step('Reserved', createdAt);
  const ready = step('Ready', readyAt);
  if (status !== 'cancelled' && status !== 'expired') return [reserved, ready, step('Collected', closedAt)];
  return [reserved, ...(readyAt ? [ready] : []), step(HOLD_STATUS[status].label, closedAt, 'stopped')];
}

/** An offline copy cannot hear of its own expiry. */
function asOf(now: Date, hold: Reservation): Reservation {
  return isOverdue(hold, now) ? { ...hold, status: 'expired', closedAt: hold.holdUntil } : hold;
}

export default function Pass(): ReactElement {
  const read = useReservation(useLocalSearchParams<{ id: string }>().id);
  const store = useStore(read.data?.storeId);
  const now = useNow();
  const isShopper = !useIsOnTeam();
  const current = read.data && asOf(now, read.data);
  const stillWorks = current && isActive(current.status);
  return (
    <Page back title="Reservation" offlineNote={stillWorks ? 'Your pass still works' : undefined}>
      <Loaded read={{ ...read, data: current }} bones="record">
        {(hold) => (
          <Scroll source={read}>
            <PickupPass hold={hold} store={store} now={now} />
            <Card>
              <Timeline steps={stepsOf(hold, store.timezone, now)} />
            </Card>
            <StoreCard store={store} />
            {allows(hold.status, 'cancelByShopper') && (
              <CancelHoldButton hold={hold} look="dangerTinted" label="Cancel reservation" />
            )}
            {isShopper && !stillWorks && (
              <Button label="Reserve again" onPress={() => router.push(`/product/${hold.productId}`)} />
            )}
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}

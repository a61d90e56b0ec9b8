import type { StockRequest } from '@heartnote/domain/contracts/requests';
import { dayOf } from '@heartnote/domain/storeTime';
import { formatDate } from '@heartnote/domain/timeText';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Button } from '@/components/ui/Button';
import type { Status } from '@/components/ui/Capsule';
import { Prompt } from '@/components/ui/Prompt';
import { useEndRequest, useMyRequests } from '@/hooks/useRequests';
import { useStore } from '@/hooks/useStores';
import { dotted } from '@/utils/format';
import { idOf } from '@/utils/lists';
import { RecordCard } from './RecordCard';

const STANDINGS: Record<StockRequest['status'], { status: Status; note?: string }> = {
  open: { status: { label: 'Pending', tone: 'caution' }, note: "We'll tell you when it is back" },
  notified: { status: { label: 'Restocked', tone: 'good' }, note: 'Nothing is held yet' },
  closed: { status: { label: 'Closed', tone: 'neutral' } },
  cancelled: { status: { label: 'Cancelled', tone: 'neutral' } },
};

function RequestCard({
  request: { id, status, product, productId, storeId, createdAt },
}: {
  request: StockRequest;
}): ReactElement {
  const { name, timezone } = useStore(storeId);
  const end = useEndRequest(id, {});
  const opens = `/product/${productId}`;
  return (
    <RecordCard
      {...STANDINGS[status]}
      perfume={product}
      detail={dotted(formatDate(dayOf(createdAt, timezone)), name)}
      opens={opens}
    >
      {status === 'open' ? (
        <Button small look="dangerPlain" label="Cancel" busy={end.busy} onPress={() => end.run('cancel')} />
      ) : (
        <Button small look="plain" label="Reserve" onPress={() => router.push(opens)} />
      )}
    </RecordCard>
  );
}

export function MyRequests(): ReactElement {
  const read = useMyRequests();
  return (
    <Loaded read={read} bones="cards">
      {({ items }) => (
        <LongList
          source={read}
          items={items}
          keyOf={idOf}
          render={(request) => <RequestCard key={request.id} request={request} />}
          empty={
            <Prompt
              icon="notifications-outline"
              title="No requests"
              detail="When a perfume is out, request it from its page, and we will tell you when it is back."
            />
          }
        />
      )}
    </Loaded>
  );
}

import { HOUR } from '@heartnote/domain/durations';
import { HOLD } from '@heartnote/domain/holds';
import { spacedPickupCode } from '@heartnote/domain/pickups';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Confirmation } from '@/components/holds/Confirmation';
import { quantityOf, totalOf } from '@/components/holds/holdText';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { useReservation } from '@/hooks/useReservations';
import { useStore } from '@/hooks/useStores';

export default function Reserved(): ReactElement {
  const read = useReservation(useLocalSearchParams<{ id: string }>().id);
  const store = useStore(read.data?.storeId);
  return (
    <Page back>
      <Loaded read={read} bones="record">
        {(hold) => (
          <Confirmation
            headline="Reserved"
            whatNext={`We will tell you when it is ready. From then, it is held for ${HOLD.keptOnceReady / HOUR} hours.`}
            rows={{
              Perfume: hold.product.name,
              Quantity: quantityOf(hold),
              'Pick up at': store.name,
              'Pickup code': spacedPickupCode(hold.code),
              'Pay in store': totalOf(hold, store.currency),
            }}
            toRecord={{ label: 'View reservation', onPress: () => router.replace(`/reservation/${hold.id}`) }}
          />
        )}
      </Loaded>
    </Page>
  );
}

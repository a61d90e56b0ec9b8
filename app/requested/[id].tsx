import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Confirmation } from '@/components/holds/Confirmation';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { useRequest } from '@/hooks/useRequests';
import { useStore } from '@/hooks/useStores';

export default function Requested(): ReactElement {
  const read = useRequest(useLocalSearchParams<{ id: string }>().id);
  const store = useStore(read.data?.storeId);
  return (
    <Page back>
      <Loaded read={read} bones="record">
        {({ product, note }) => (
          <Confirmation
            headline="Requested"
            whatNext="We will tell you when it is back. Nothing is held until you reserve it."
            rows={{ Perfume: product.name, House: product.house, Store: store.name, 'Your note': note }}
            toRecord={{
              label: 'View my requests',
              onPress: () => router.dismissTo('/reservations?list=requests'),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}

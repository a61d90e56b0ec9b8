import type { ReactElement } from 'react';
import { TabbedApp } from '@/components/layout/TabbedApp';
import { useMyReservations } from '@/hooks/useReservations';

export default function ShopperTabs(): ReactElement {
  const ready = useMyReservations().data?.items.filter(({ status }) => status === 'ready');
  return (
    <TabbedApp
      tabs={{
        shop: { label: 'Shop', icon: 'storefront' },
        assistant: { label: 'Assistant', icon: 'sparkles' },
        reservations: { label: 'Reservations', icon: 'bag-check', waiting: ready?.length },
        profile: { label: 'Profile', icon: 'person' },
      }}
    />
  );
}

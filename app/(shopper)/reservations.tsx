import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GuestPrompt } from '@/components/account/GuestPrompt';
import { MyRequests } from '@/components/holds/MyRequests';
import { MyReservations } from '@/components/holds/MyReservations';
import { Page } from '@/components/layout/Page';
import { Segments } from '@/components/ui/Segments';
import { useMyRequests } from '@/hooks/useRequests';
import { useUser } from '@/stores/account';
import { dotted } from '@/utils/format';

export default function Reservations(): ReactElement {
  const user = useUser();
  const list = useLocalSearchParams().list === 'requests' ? 'requests' : 'reservations';
  const waiting = useMyRequests().data?.items.filter(({ status }) => status === 'open').length ?? 0;

  if (!user) {
    return (
      <Page title="Reservations">
        <GuestPrompt
          icon="bag-check-outline"
          title="Your bottles, held for you"
          detail="Sign in to reserve perfumes and follow them here."
        />
      </Page>
    );
  }
  const labels = {
    reservations: 'Reservations',
    requests: dotted('Requests', waiting > 0 && String(waiting)),
  };
  return (
    <Page
      title="Reservations"
      toolbar={
        <Segments labels={labels} chosen={list} onChoose={(chosen) => router.setParams({ list: chosen })} />
      }
    >
      {list === 'requests' ? <MyRequests /> : <MyReservations />}
    </Page>
  );
}

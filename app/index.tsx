import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useUser } from '@/stores/account';
import { useVisit } from '@/stores/visit';

export default function Entrance(): ReactElement {
  const user = useUser();
  const pastWelcome = useVisit((visit) => visit.pastWelcome);
  if (user?.storeId) return <Redirect href="/clock" />;
  return <Redirect href={user || pastWelcome ? '/shop' : '/welcome'} />;
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { withStore } from '@/components/layout/NeedsStore';
import { useIsManager } from '@/stores/account';

export const unstable_settings = { anchor: 'index' };

export default function MoreStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={withStore}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={useIsManager()}>
        {['requests', 'swaps', 'time-review', 'team', 'archived'].map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}

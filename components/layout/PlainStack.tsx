import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { withStore } from './NeedsStore';

/** Each page draws its own heading. */
export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} screenLayout={withStore} />;
}

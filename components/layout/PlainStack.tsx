import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Each page draws its own heading. */
export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}

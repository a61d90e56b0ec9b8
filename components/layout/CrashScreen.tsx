import { type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { Prompt } from '@/components/ui/Prompt';
import { reportFault } from '@/services/faults';
import { Page } from './Page';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    hideSplash();
    reportFault(error);
  }, [error]);
  return (
    <Page>
      <Prompt
        icon="bandage-outline"
        tone="danger"
        title="Something went wrong"
        detail="Your reservations and hours are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Page>
  );
}

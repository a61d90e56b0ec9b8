import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { BiometricOffer } from '@/components/account/BiometricOffer';
import { useClockQueueReplay } from '@/hooks/useClock';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useNoticeAlerts } from '@/hooks/useNoticeAlerts';
import { inBackground } from '@/services/faults';
import { registerForPush, askToNotify } from '@/services/push';
import { useAccount, useIsManager, useIsOnTeam } from '@/stores/account';
import { withStore } from './NeedsStore';

/** What runs for as long as someone is signed in. */
function SignedIn(): ReactElement {
  useNoticeAlerts();
  useClockQueueReplay();
  const isOnTeam = useIsOnTeam();
  useEffect(() => inBackground(isOnTeam ? askToNotify() : registerForPush()), [isOnTeam]);
  return <BiometricOffer />;
}

export function RootStack(): ReactElement {
  const userId = useAccount(({ user }) => user?.id);
  const isOnTeam = useIsOnTeam();
  const isManager = useIsManager();
  useLiveUpdates();
  // Every screen closes when a session ends, so that the next person sees nothing of the last.
  const hasJustLeft = useAccount(({ lastChange }) => lastChange === 'signedOut' || lastChange === 'expired');

  const screensFor: [allowed: boolean, names: string[]][] = [
    [true, ['index']],
    [!hasJustLeft, ['privacy']],
    [!userId, ['(auth)/welcome', '(auth)/sign-in']],
    [Boolean(userId), ['reserved/[id]', 'requested/[id]', 'reservation/[id]', 'notices']],
    [!isOnTeam && !hasJustLeft, ['(shopper)', 'product/[id]']],
    [isOnTeam, ['(staff)', 'scan']],
    [isManager, ['manage/product', 'manage/import', 'manage/store', 'manage/guideline']],
  ];
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={(screen) => (screen.route.name === 'index' ? screen.children : withStore(screen))}
      >
        {screensFor.map(([allowed, names]) => (
          <Stack.Protected key={names.join()} guard={allowed}>
            {names.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
        ))}
      </Stack>
      {userId && <SignedIn key={userId} />}
    </>
  );
}

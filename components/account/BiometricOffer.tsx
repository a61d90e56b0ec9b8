import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { useBiometricKind } from '@/hooks/useDevice';
import { inBackground } from '@/services/faults';
import { setBiometricSignIn } from '@/services/session';
import { useAccount } from '@/stores/account';

export function BiometricOffer(): ReactElement | null {
  const kind = useBiometricKind();
  const isOpen = useAccount(({ lastChange }) => lastChange === 'signedIn');
  const close = (): void => void useAccount.setState({ lastChange: null });
  if (!kind || !isOpen) return null;
  return (
    <Sheet
      title={`Sign in with ${kind}?`}
      detail="Heartnote will ask for it each time that it starts. You can change this in Profile."
      action={{
        label: 'Turn on',
        icon: 'finger-print',
        onPress: () => inBackground(setBiometricSignIn(true).finally(close)),
      }}
      closeLabel="Not now"
      onClose={close}
    />
  );
}

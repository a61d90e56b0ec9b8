import { type ReactElement, useState } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { useBiometricKind } from '@/hooks/useDevice';
import { inBackground } from '@/services/faults';
import { setBiometricSignIn } from '@/services/session';
import { useAccount } from '@/stores/account';

export function BiometricOffer(): ReactElement | null {
  const kind = useBiometricKind();
  const [isOpen, setOpen] = useState(() => useAccount.getState().lastChange === 'signedIn');
  const close = (): void => setOpen(false);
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

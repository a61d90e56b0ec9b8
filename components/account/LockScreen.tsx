import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { Wordmark } from '@/components/ui/Wordmark';
import { inBackground } from '@/services/faults';
import { endSession, unlockSession } from '@/services/session';

export function LockScreen(): ReactElement {
  const footer = (
    <>
      <Button label="Try again" onPress={() => inBackground(unlockSession())} />
      <Button label="Use a phone code" look="tinted" onPress={() => inBackground(endSession('expired'))} />
    </>
  );
  return (
    <Page title={<Wordmark />} footer={footer}>
      <Prompt
        icon="finger-print"
        title="Heartnote is locked"
        detail="We could not confirm that it is you. Try again, or sign in with a code."
      />
    </Page>
  );
}

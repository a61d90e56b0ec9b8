import { type ReactElement, useState } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { NameStep } from '@/components/account/NameStep';
import { PhoneStep } from '@/components/account/PhoneStep';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import type { SentCode } from '@/hooks/useSignIn';

/** Closes by itself once someone is signed in, which shows the screen that it was opened from. */
export default function SignIn(): ReactElement {
  const [typedPhone, setTypedPhone] = useState('');
  const [sent, setSent] = useState<SentCode>();
  const [provedCode, setProvedCode] = useState<string>();

  function step(): ReactElement {
    if (!sent) return <PhoneStep value={typedPhone} onChange={setTypedPhone} onSent={setSent} />;
    if (provedCode) {
      return <NameStep phone={sent.phone} code={provedCode} onCodeExpired={() => setProvedCode(undefined)} />;
    }
    return <CodeStep sent={sent} onSent={setSent} onNeedsName={setProvedCode} />;
  }
  return (
    <Page back>
      <Scroll>{step()}</Scroll>
    </Page>
  );
}

import { elapsed, SECOND } from '@heartnote/domain/durations';
import { formatPhone } from '@heartnote/domain/phone';
import { SIGN_IN } from '@heartnote/domain/signIn';
import { type ReactElement, useState } from 'react';
import { isFinal, refusalOf } from '@/api/errors';
import { Failure } from '@/components/layout/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Prompt } from '@/components/ui/Prompt';
import { Row } from '@/components/ui/Stack';
import { useNow } from '@/hooks/useDevice';
import { type SentCode, useSendCode, useVerifyCode } from '@/hooks/useSignIn';
import { CodeBoxes } from './CodeBoxes';

interface Props {
  sent: SentCode;
  /** With nothing, goes back to the number. */
  onSent: (sent?: SentCode) => void;
  onNeedsName: (code: string) => void;
}

export function CodeStep({ sent: { phone, resendAt }, onSent, onNeedsName }: Props): ReactElement {
  const [code, setCode] = useState('');
  const secondsLeft = Math.ceil(elapsed(useNow(SECOND), resendAt) / SECOND);
  const resend = useSendCode({ onDone: onSent });
  const verify = useVerifyCode({
    onFailed(error) {
      if (refusalOf(error, 'name_required')) onNeedsName(code);
      else if (isFinal(error)) setCode('');
    },
  });

  function enter(typed: string): void {
    if (verify.busy) return;
    setCode(typed);
    if (typed.length === SIGN_IN.codeLength) verify.run({ phone, code: typed });
  }

  return (
    <>
      <Prompt
        icon="chatbox-ellipses-outline"
        title="Enter the code"
        detail={`We sent it to ${formatPhone(phone)}.`}
      />
      <Card>
        <CodeBoxes code={code} onChange={enter} />
        <Failure error={verify.error} />
        <Button label="Continue" onPress={() => verify.run({ phone, code })} busy={verify.busy} />
      </Card>
      <Row spread wrap>
        <Button small look="plain" label="Change number" onPress={() => onSent()} />
        <Button
          small
          look="plain"
          label={secondsLeft > 0 ? `Resend in ${secondsLeft} s` : 'Resend'}
          disabled={secondsLeft > 0}
          busy={resend.busy}
          onPress={() => resend.run(phone)}
        />
      </Row>
    </>
  );
}

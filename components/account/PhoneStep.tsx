import type { ReactElement } from 'react';
import { explain } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Prompt } from '@/components/ui/Prompt';
import { type SentCode, useSendCode } from '@/hooks/useSignIn';
import { useAccount } from '@/stores/account';

interface Props {
  value: string;
  onChange: (typed: string) => void;
  onSent: (sent: SentCode) => void;
}

export function PhoneStep({ value, onChange, onSent }: Props): ReactElement {
  const { run, busy, error } = useSendCode({ inline: true, onDone: onSent });
  const wasSignedOut = useAccount(({ lastChange }) => lastChange === 'expired');
  return (
    <>
      <Prompt
        icon="phone-portrait-outline"
        title="Sign in"
        detail="We will text you a 6-digit code. New here? This makes your account."
      />
      {wasSignedOut && (
        <Callout tone="neutral" icon="lock-closed-outline" title="Confirm it is you with a new code" />
      )}
      <Card>
        <Field
          label="Phone number"
          hint="With the country code"
          placeholder="+1 201 555 0123"
          problem={error ? explain(error) : undefined}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => run(value)}
          inputMode="tel"
          autoComplete="tel"
          autoFocus
        />
        <Button label="Send code" onPress={() => run(value)} busy={busy} />
      </Card>
    </>
  );
}

import { named } from '@heartnote/domain/contracts/account';
import type { ReactElement } from 'react';
import { explain, refusalOf } from '@/api/errors';
import { Failure } from '@/components/layout/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Prompt } from '@/components/ui/Prompt';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useVerifyCode } from '@/hooks/useSignIn';
import { toastProblem } from '@/utils/toast';

export function NameStep({
  phone,
  code,
  onCodeExpired,
}: {
  phone: string;
  code: string;
  onCodeExpired: () => void;
}): ReactElement {
  const verify = useVerifyCode({
    onFailed(error) {
      if (!refusalOf(error, 'code_expired')) return;
      toastProblem(explain(error));
      onCodeExpired();
    },
  });
  const { control, submit, generalError } = useCheckedForm(
    named,
    { name: '' },
    { ...verify, run: ({ name }) => verify.run({ phone, code, name }) },
  );
  return (
    <>
      <Prompt
        icon="person-outline"
        title="What is your name?"
        detail="The store puts it on your reservations."
      />
      <Card>
        <FormField
          control={control}
          name="name"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          onSubmitEditing={submit}
        />
        <Failure error={generalError} />
        <Button label="Create account" onPress={submit} busy={verify.busy} />
      </Card>
    </>
  );
}

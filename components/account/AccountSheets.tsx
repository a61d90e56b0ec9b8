import { named, type User } from '@heartnote/domain/contracts/account';
import type { ReactElement } from 'react';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { Callout } from '@/components/ui/Callout';
import { FormField } from '@/components/ui/FormField';
import { useChange } from '@/hooks/useChange';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useNow } from '@/hooks/useDevice';
import { useRename } from '@/hooks/useRename';
import { deleteAccount, signOut } from '@/services/session';
import { clockStateIn, useClockBook } from '@/stores/clockBook';

interface Props {
  user: User;
  onClose: () => void;
}

export function RenameSheet({ user, onClose }: Props): ReactElement {
  const rename = useRename({ inline: true, onDone: onClose });
  const { control, submit, generalError } = useCheckedForm(named, { name: user.name }, rename);
  return (
    <ChangeSheet
      title="Edit name"
      action={{ label: 'Save', onPress: submit }}
      change={{ ...rename, error: generalError }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </ChangeSheet>
  );
}

export function SignOutSheet({ user, onClose }: Props): ReactElement {
  const leave = useChange({ send: signOut });
  const book = useClockBook();
  const isOnTheClock = clockStateIn(book, useNow()) !== 'off';
  return (
    <ChangeSheet
      title="Sign out?"
      detail="You will need a new code to sign in again."
      action={{ label: 'Sign out', look: 'danger', onPress: leave.run }}
      change={leave}
      onClose={onClose}
    >
      {isOnTheClock && (
        <Callout
          tone="caution"
          title="You are still clocked in"
          detail="Signing out does not clock you out."
        />
      )}
      {book.queue.some(({ staffId }) => staffId === user.id) && (
        <Callout
          tone="caution"
          title="Some clock entries are not sent yet"
          detail="They stay on this phone, and are sent when you sign in on it again."
        />
      )}
    </ChangeSheet>
  );
}

export function DeleteAccountSheet({ user, onClose }: Props): ReactElement {
  const erase = useChange({ send: deleteAccount, inline: true });
  return (
    <ChangeSheet
      title="Delete your account?"
      detail="This removes your profile, chat history and requests, and cancels your active reservations. It cannot be undone. If you have worked here, your time records stay, under your name."
      action={{ label: 'Delete account', look: 'danger', onPress: erase.run }}
      change={erase}
      closeLabel="Keep my account"
      onClose={onClose}
    >
      {user.storeId && (
        <Callout
          tone="caution"
          title="You also leave the team"
          detail="Your future shifts, swap offers and messages are removed."
        />
      )}
    </ChangeSheet>
  );
}

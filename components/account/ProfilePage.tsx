import type { User } from '@heartnote/domain/contracts/account';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { UnsettledEntries } from '@/components/clock/UnsettledEntries';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { Button } from '@/components/ui/Button';
import { MenuGroup, MenuLine, MenuLink, MenuSwitch } from '@/components/ui/Menu';
import { useBiometricKind } from '@/hooks/useDevice';
import { useNotices } from '@/hooks/useNotices';
import { inBackground } from '@/services/faults';
import { setBiometricSignIn } from '@/services/session';
import { useAccount, useUser } from '@/stores/account';
import { DeleteAccountSheet, RenameSheet, SignOutSheet } from './AccountSheets';
import { GuestPrompt } from './GuestPrompt';
import { PersonCard } from './PersonCard';

const SHEETS = { rename: RenameSheet, signOut: SignOutSheet, delete: DeleteAccountSheet };

const privacyLink = (
  <MenuLink lead="shield-checkmark-outline" label="Privacy" onPress={() => router.push('/privacy')} />
);

function BiometricSwitch(): ReactElement {
  const kind = useBiometricKind();
  const isOn = useAccount(({ usesBiometrics }) => usesBiometrics);
  const line = { lead: 'finger-print', label: 'Biometric sign-in' } as const;
  if (!kind) return <MenuLine {...line} detail="Add a fingerprint or face in your phone's settings first" />;
  return (
    <MenuSwitch
      {...line}
      detail={`Open Heartnote with ${kind}`}
      value={isOn}
      onChange={(enabled) => inBackground(setBiometricSignIn(enabled))}
    />
  );
}

function Account({ user }: { user: User }): ReactElement {
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  return (
    <>
      <PersonCard user={user} />
      {/* Someone who has left the team has no Clock tab to show these. */}
      {!user.storeId && <UnsettledEntries />}
      <MenuGroup caption="Account">
        <MenuLink
          lead="notifications-outline"
          label="Notices"
          count={useNotices().data?.unread}
          onPress={() => router.push('/notices')}
        />
        <MenuLink lead="create-outline" label="Edit name" onPress={() => setSheet('rename')} />
        <BiometricSwitch />
      </MenuGroup>
      <MenuGroup caption="Your data">
        {privacyLink}
        <MenuLink lead="trash-outline" label="Delete account" onPress={() => setSheet('delete')} />
      </MenuGroup>
      <Button
        look="dangerTinted"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setSheet('signOut')}
      />
      {OpenSheet && <OpenSheet user={user} onClose={() => setSheet(undefined)} />}
    </>
  );
}

export function ProfilePage(): ReactElement {
  const user = useUser();
  return (
    <Page title="Profile" back={Boolean(user?.storeId)}>
      <Scroll>
        {user ? (
          <Account user={user} />
        ) : (
          <>
            <GuestPrompt
              icon="person-outline"
              title="You are a guest"
              detail="Sign in with your phone number to reserve and request perfumes."
            />
            <MenuGroup caption="Your data">{privacyLink}</MenuGroup>
          </>
        )}
      </Scroll>
    </Page>
  );
}

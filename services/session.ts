import type { User } from '@heartnote/domain/contracts/account';
import type { SignedIn } from '@heartnote/domain/contracts/auth';
import { call, callOpen } from '@/api/client';
import { useAccount } from '@/stores/account';
import { useVisit } from '@/stores/visit';
import { forgetAccountData, saveOfflineCopy } from './cache/offlineCopy';
import { queryClient } from './cache/queryClient';
import { sendClockQueue } from './clock/queue';
import { goOffDuty } from './clock/tracking';
import { eraseCredentials, keepRefreshToken, readRefreshToken } from './credentials';
import { device } from './device/ports';
import { inBackground } from './faults';

let unlocking: Promise<void> | undefined;

/** Leaves nothing of the account on the phone, except its unsent clock events. */
export async function endSession(lastChange: 'signedOut' | 'expired'): Promise<void> {
  useVisit.setState({ pastWelcome: false });
  useAccount.setState({
    user: null,
    accessToken: null,
    refreshToken: null,
    usesBiometrics: false,
    agreedToAssistant: false,
    phase: 'open',
    lastChange,
  });
  inBackground(device().notifications.reset());
  await Promise.all([forgetAccountData(), eraseCredentials(), goOffDuty()]);
}

async function openWithSavedToken(): Promise<void> {
  if (!useAccount.getState().user) return void useAccount.setState({ phase: 'open' });
  const refreshToken = await readRefreshToken().catch(() => undefined);
  if (refreshToken === null) return endSession('expired');
  useAccount.setState(refreshToken ? { refreshToken, phase: 'open' } : { phase: 'locked' });
}

/** Needs no network. The token is read once and then held in memory, so there is one prompt for each launch. */
export function unlockSession(): Promise<void> {
  return (unlocking ??= openWithSavedToken().finally(() => (unlocking = undefined)));
}

export async function beginSession({ user, accessToken, refreshToken }: SignedIn): Promise<void> {
  await keepRefreshToken(refreshToken, false);
  useAccount.setState({ user, accessToken, refreshToken, lastChange: 'signedIn' });
}

export async function signOut(): Promise<void> {
  const { refreshToken } = useAccount.getState();
  await endSession('signedOut');
  if (refreshToken) await device().keychain.write('tokenToRevoke', refreshToken);
  inBackground(finishSignOut());
}

/** The part of signing out that needs the network. It is tried on each reconnection until it is done. */
export async function finishSignOut(): Promise<void> {
  const { keychain, notifications } = device();
  const refreshToken = await keychain.read('tokenToRevoke');
  if (!refreshToken) return;
  await callOpen('POST /auth/sign-out', { body: { refreshToken } });
  await keychain.remove('tokenToRevoke');
  if (!useAccount.getState().user) await notifications.reset();
}

export async function deleteAccount(): Promise<void> {
  // After this there is no signing in again to send them.
  await sendClockQueue();
  await call('DELETE /me', {});
  await endSession('signedOut');
}

/** Takes the server's word on the profile. What was cached under another role or store is dropped. */
export async function adoptProfile(user: User): Promise<void> {
  const known = useAccount.getState().user;
  if (known?.id !== user.id || JSON.stringify(known) === JSON.stringify(user)) return;
  useAccount.setState({ user });
  if (known.storeId !== user.storeId) await goOffDuty();
  if (known.role === user.role && known.storeId === user.storeId) return;
  // Reset rather than removed, because the screens that stay open are still watching these queries.
  await Promise.all([queryClient.resetQueries({ queryKey: ['account'] }), saveOfflineCopy('account')]);
}

/** Gives false, and changes nothing, if the person cancels the prompt. */
export async function setBiometricSignIn(enabled: boolean): Promise<boolean> {
  const { refreshToken } = useAccount.getState();
  if (!refreshToken || (enabled && !(await device().biometrics.confirm()))) return false;
  try {
    await keepRefreshToken(refreshToken, enabled);
  } catch {
    return false;
  }
  inBackground(call('PATCH /me', { body: { biometricEnabled: enabled } }));
  return true;
}

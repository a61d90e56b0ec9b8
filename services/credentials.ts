import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAccount } from '@/stores/account';
import { device, type Secret, SECRETS } from './device/ports';

const INSTALL_MARKER = 'heartnote.installed';

function placeOfRefreshToken(usesBiometrics: boolean): Secret {
  return usesBiometrics ? 'biometricRefreshToken' : 'refreshToken';
}

export async function eraseCredentials(): Promise<void> {
  await Promise.all(SECRETS.map((secret) => device().keychain.remove(secret)));
}

/** The iOS keychain outlives an uninstall; the app's own storage does not. */
export async function eraseCredentialsOfEarlierInstall(): Promise<void> {
  if (await AsyncStorage.getItem(INSTALL_MARKER)) return;
  await eraseCredentials();
  await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
}

/** With biometrics on, this is what raises the prompt. */
export function readRefreshToken(): Promise<string | null> {
  return device().keychain.read(placeOfRefreshToken(useAccount.getState().usesBiometrics));
}

/** Writes the new copy before removing the old, so a cancelled prompt loses nothing. */
export async function keepRefreshToken(token: string, usesBiometrics: boolean): Promise<void> {
  await device().keychain.write(placeOfRefreshToken(usesBiometrics), token);
  useAccount.setState({ usesBiometrics });
  await device().keychain.remove(placeOfRefreshToken(!usesBiometrics));
}

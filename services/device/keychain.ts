import * as SecureStore from 'expo-secure-store';
import type { Keychain, Secret } from './ports';

/** Each has its own service, because Android shares one key, and its prompt, across a service. */
function optionsFor(secret: Secret): SecureStore.SecureStoreOptions {
  return {
    keychainService: `heartnote.${secret}`,
    keychainAccessible:
      secret === 'clockToken'
        ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    requireAuthentication: secret === 'biometricRefreshToken',
    authenticationPrompt: 'Sign in to Heartnote',
  };
}

export const keychain: Keychain = {
  read: (secret) => SecureStore.getItemAsync(secret, optionsFor(secret)),
  remove: (secret) => SecureStore.deleteItemAsync(secret, optionsFor(secret)),
  async write(secret, value) {
    // On iOS an overwrite would prompt, and would keep the old item's accessibility.
    await SecureStore.deleteItemAsync(secret, optionsFor(secret));
    await SecureStore.setItemAsync(secret, value, optionsFor(secret));
  },
};

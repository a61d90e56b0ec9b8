import * as LocalAuthentication from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Biometrics } from './ports';

export const biometrics: Biometrics = {
  async kind() {
    if (!canUseBiometricAuthentication() || !(await LocalAuthentication.isEnrolledAsync())) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const hasFingerprint = types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT);
    if (Platform.OS === 'ios') return hasFingerprint ? 'Touch ID' : 'Face ID';
    return hasFingerprint ? 'your fingerprint' : 'face unlock';
  },

  async confirm() {
    // Android prompts by itself when the protected item is written.
    if (Platform.OS === 'android') return true;
    const options = { promptMessage: 'Turn on biometric sign-in', disableDeviceFallback: true };
    return (await LocalAuthentication.authenticateAsync(options)).success;
  },
};

import { systemClock } from '@heartnote/domain/durations';
import { Linking } from 'react-native';
import { biometrics } from './biometrics';
import { files } from './files';
import { keychain } from './keychain';
import { location } from './location';
import { createNotifier } from './notifications';
import type { DevicePorts } from './ports';

export function phoneServices(): Omit<DevicePorts, 'apiUrl' | 'crashReports'> {
  return {
    clock: systemClock,
    keychain,
    biometrics,
    location,
    notifications: createNotifier(),
    files,
    openSettings: () => Linking.openSettings(),
  };
}

import { BOUNDARY } from '@heartnote/domain/boundary';
import { MINUTE, withinTime } from '@heartnote/domain/durations';
import * as Location from 'expo-location';
import { colors } from '@/constants/theme';
import type { DeviceFix, LocationPermission, Locator } from './ports';

export const BOUNDARY_TASK = 'heartnote-boundary-check';

const OLDEST_CURRENT_FIX = 2 * MINUTE;

export function fixFrom({ coords, timestamp, mocked }: Location.LocationObject): DeviceFix {
  return {
    at: new Date(timestamp).toISOString(),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.max(coords.accuracy ?? 0, 0),
    simulated: mocked === true,
  };
}

/** The system counts an approximate location as granted, but it cannot place anyone inside a store. */
function precisionOf({
  status,
  granted,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  return granted && (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') ? 'approximate' : status;
}

export const location: Locator = {
  permission: async () => precisionOf(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => precisionOf(await Location.requestForegroundPermissionsAsync()),
  backgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).status,
  requestBackgroundPermission: async () => (await Location.requestBackgroundPermissionsAsync()).status,

  async currentFix(timeoutMs) {
    const locating = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    const found = await withinTime(timeoutMs, locating).catch(() => undefined);
    return found && Date.now() - found.timestamp <= OLDEST_CURRENT_FIX ? fixFrom(found) : undefined;
  },

  startChecks: () =>
    Location.startLocationUpdatesAsync(BOUNDARY_TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: BOUNDARY.checkEvery,
      // Otherwise someone sitting still outside would never give a second fix.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // Without the service, Android gives only a few fixes an hour.
      foregroundService: {
        notificationTitle: 'You are clocked in',
        notificationBody: 'Heartnote clocks you out if you leave the store.',
        notificationColor: colors.green,
      },
    }),

  async stopChecks() {
    if (await Location.hasStartedLocationUpdatesAsync(BOUNDARY_TASK))
      await Location.stopLocationUpdatesAsync(BOUNDARY_TASK);
  },
};

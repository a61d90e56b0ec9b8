import { BOUNDARY } from '@heartnote/domain/boundary';
import { MINUTE, SECOND } from '@heartnote/domain/durations';
import { withinTime } from '@heartnote/domain/withinTime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { colors } from '@/constants/theme';
import type { DeviceFix, LocationPermission, Locator } from './ports';

export const BOUNDARY_TASK = 'heartnote-boundary-check';

const FIX_TIMEOUT = { needed: 15 * SECOND, ifAtHand: 2 * SECOND };
/** iOS forgets at each launch that it has asked. */
const ASKED_FOR_BACKGROUND = 'heartnote.askedForBackgroundLocation';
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

function precisionOf({
  granted,
  canAskAgain,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  // Android reports a lapsed "Only this time" as denied, though it can be asked for again.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const location: Locator = {
  permission: async () => precisionOf(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => precisionOf(await Location.requestForegroundPermissionsAsync()),
  async backgroundPermission() {
    if ((await Location.getBackgroundPermissionsAsync()).granted) return 'granted';
    return (await AsyncStorage.getItem(ASKED_FOR_BACKGROUND)) ? 'denied' : 'undetermined';
  },

  async requestBackgroundPermission() {
    await AsyncStorage.setItem(ASKED_FOR_BACKGROUND, 'yes');
    return (await Location.requestBackgroundPermissionsAsync()).status;
  },

  async currentFix(urgency) {
    const locating = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: urgency === 'needed',
    });
    const found = await withinTime(FIX_TIMEOUT[urgency], locating).catch(() => undefined);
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
    if (await Location.hasStartedLocationUpdatesAsync(BOUNDARY_TASK)) {
      await Location.stopLocationUpdatesAsync(BOUNDARY_TASK);
    }
  },
};

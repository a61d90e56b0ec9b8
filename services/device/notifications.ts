import { SECOND } from '@heartnote/domain/durations';
import { withinTime } from '@heartnote/domain/withinTime';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './ports';

const CHANNEL = 'default';

export function createNotifier(): Notifier {
  // Without a handler, a notification raised while the app is open stays hidden. A push has its toast then.
  Notifications.setNotificationHandler({
    handleNotification: ({ request: { trigger } }) =>
      Promise.resolve({
        shouldShowBanner: !(trigger && 'type' in trigger && trigger.type === 'push'),
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestPermission() {
      // Android asks only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: 'Notices',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.requestPermissionsAsync();
    },

    async pushToken() {
      if (!(await Notifications.getPermissionsAsync()).granted) return null;
      const token = await withinTime(10 * SECOND, Notifications.getDevicePushTokenAsync());
      return { platform: token.type, value: String(token.data) };
    },

    async show(title, body) {
      const trigger = Platform.OS === 'android' ? { channelId: CHANNEL } : null;
      await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
    },

    onOpened(listener) {
      function open(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content);
      }
      // The tap that launched the app came before anyone was listening.
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },

    async reset() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}

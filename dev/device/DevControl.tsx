import { SECOND } from '@heartnote/domain/durations';
import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Caption, Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { notificationListeners } from './browserServices';
import { DevSheet } from './DevSheet';
import { useSimulation } from './simulation';

const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

function dismissAll(): void {
  useSimulation.setState({ notifications: [] });
}

/** What a phone's system would show for local notifications. */
function NotificationBanners(): ReactElement {
  const notifications = useSimulation((simulation) => simulation.notifications);
  useEffect(() => {
    const timer = notifications.length > 0 ? setTimeout(dismissAll, 4 * SECOND) : undefined;
    return () => clearTimeout(timer);
  }, [notifications]);

  function open(notification: (typeof notifications)[number]): void {
    dismissAll();
    notificationListeners.forEach((listener) => listener(notification));
  }
  return (
    <View style={styles.banners}>
      {notifications.slice(-3).map((notification, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={`Notification: ${notification.title}`}
          onPress={() => open(notification)}
          style={styles.banner}
        >
          <Text variant="overline" color="secondary">
            Notification
          </Text>
          <Text variant="small" weight="semibold">
            {notification.title}
          </Text>
          <Caption numberOfLines={1}>{notification.body}</Caption>
        </Pressable>
      ))}
    </View>
  );
}

/** A tab in the page's right gutter, where it covers none of the app's own controls. */
export function DevControl(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Pressable role="button" aria-label="Dev control" onPress={() => setOpen(true)} style={styles.tab}>
        <Text variant="label" color="white" centered>
          {'D\nE\nV'}
        </Text>
      </Pressable>
      <NotificationBanners />
      {isOpen && <DevSheet onClose={() => setOpen(false)} />}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 15,
    paddingVertical: space.xs,
    borderTopLeftRadius: radius.tag,
    borderBottomLeftRadius: radius.tag,
    backgroundColor: colors.secondary,
  },
  banners: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: 382,
    maxWidth: '98%',
    gap: space.xs,
  },
  banner: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.neutralTint,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
});

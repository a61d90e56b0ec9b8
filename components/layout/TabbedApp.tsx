import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect, useEffectEvent, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WaitingCount } from '@/components/ui/WaitingCount';
import { colors, size } from '@/constants/theme';
import { withStore } from './NeedsStore';
import { AboveTabBar } from './Page';

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

interface Tab {
  label: string;
  icon: WithOutline<IconName>;
  waiting?: number;
}

interface Props {
  /** By route name, in order. */
  tabs: Record<string, Tab>;
}

interface ButtonProps extends Tab {
  isOpen: boolean;
  routeKey: string;
  routeName: string;
  navigation: BottomTabBarProps['navigation'];
}

/** Memoised, because the navigator draws its bar three times for each change of tab. */
const TabButton = memo(function TabButton({
  label,
  icon,
  waiting,
  isOpen,
  routeKey,
  routeName,
  navigation,
}: ButtonProps): ReactElement {
  const color = isOpen ? 'green' : 'hint';

  function open(): void {
    // The event is what takes an open tab back to its first page.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isOpen) navigation.navigate(routeName);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      aria-label={waiting ? `${label}, ${waiting} waiting` : label}
      onPress={open}
      style={styles.tab}
    >
      <Icon name={isOpen ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
      <View style={styles.count}>
        <WaitingCount count={waiting} />
      </View>
    </Touchable>
  );
});

function Bar({ tabs, state, navigation, insets }: Props & BottomTabBarProps): ReactElement {
  // Once the first screen is up, the others are drawn unseen, one by one, so that a tap only has to show them.
  const prepare = useEffectEvent((index: number) => {
    const route = state.routes[index];
    if (route && index !== state.index) navigation.preload(route.name);
  });
  const count = state.routes.length;
  useEffect(() => {
    const timers = Array.from({ length: count }, (_, index) =>
      setTimeout(() => prepare(index), 1200 + 400 * index),
    );
    return () => timers.forEach(clearTimeout);
  }, [count]);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          {...(tabs[name] as Tab)}
          isOpen={index === state.index}
          routeKey={key}
          routeName={name}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

export function TabbedApp({ tabs }: Props): ReactElement {
  return (
    <AboveTabBar value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={withStore}
        tabBar={(bar) => <Bar {...bar} tabs={tabs} />}
      >
        {Object.keys(tabs).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, height: size.tabBar - 1 },
  count: { position: 'absolute', top: 5, left: '50%', marginLeft: 3 },
});

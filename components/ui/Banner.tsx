import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { bannerGradient, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export function GreenBand({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  return (
    <LinearGradient colors={bannerGradient} start={[0, 0]} end={[1, 1]} style={[styles.band, style]}>
      {children}
    </LinearGradient>
  );
}

export function Banner({
  icon,
  title,
  detail,
  onPress,
}: {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <GreenBand style={styles.banner}>
        <Icon name={icon} size={26} color="white" />
        <Column grow>
          <Text variant="strong" color="white">
            {title}
          </Text>
          <Caption color="white">{detail}</Caption>
        </Column>
        <Icon name="chevron-forward" color="white" />
      </GreenBand>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 13,
  },
  banner: { borderRadius: radius.card },
});

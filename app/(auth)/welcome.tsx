import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bottle } from '@/components/ui/Bottle';
import { Button } from '@/components/ui/Button';
import { Glow } from '@/components/ui/Glow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { PALETTES, SHAPES } from '@/constants/bottles';
import { colors, space, welcomeGradient } from '@/constants/theme';
import { useAccount } from '@/stores/account';
import { useVisit } from '@/stores/visit';

const SHORT_PHONE = 720;

function shopAsGuest(): void {
  useAccount.setState({ lastChange: null });
  useVisit.setState({ pastWelcome: true });
  router.replace('/shop');
}

export default function Welcome(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width, 480) / 390;
  useEffect(() => {
    if (useAccount.getState().lastChange === 'expired') router.push('/sign-in');
  }, []);
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xxl }]}
    >
      <LinearGradient
        colors={welcomeGradient}
        style={[
          styles.window,
          { paddingTop: top + space.lg, paddingBottom: height < SHORT_PHONE ? space.xl : space.huge },
        ]}
      >
        <Glow />
        <Bottle shape={SHAPES.round} palette={PALETTES.floral} initials="AR" height={170 * scale} />
        <View style={{ marginHorizontal: -56 * scale }}>
          <Bottle shape={SHAPES.square} palette={PALETTES.green} initials="HN" height={256 * scale} />
        </View>
        <View style={{ marginLeft: -18 * scale, marginRight: -14 * scale }}>
          <Bottle shape={SHAPES.slim} palette={PALETTES.amber} initials="MO" height={194 * scale} />
        </View>
      </LinearGradient>
      <Column gap="md" align="center" style={styles.inset}>
        <Wordmark />
        <Text variant="display" centered>
          {"Find your scent.\nWe'll hold it for you."}
        </Text>
        <Text color="secondary" centered style={styles.pitch}>
          See what is on the shelf right now, reserve it for free and pay when you pick it up.
        </Text>
      </Column>
      <Column gap="md" style={styles.inset}>
        <Button label="Shop as guest" onPress={shopAsGuest} />
        <Button label="Sign in" look="tinted" onPress={() => router.push('/sign-in')} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.white },
  content: { flexGrow: 1, gap: space.xxxl },
  window: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',

    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
    overflow: 'hidden',
  },
  inset: { paddingHorizontal: space.lg },
  pitch: { maxWidth: 320 },
});

import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Scroll } from '@/components/layout/Scroll';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Details } from '@/components/ui/Details';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { inBackground } from '@/services/faults';
import { askToNotify } from '@/services/push';

interface Props extends ComponentProps<typeof Details> {
  headline: string;
  whatNext: string;
  toRecord: ButtonProps;
}

export function Confirmation({ headline, whatNext, rows, toRecord }: Props): ReactElement {
  useEffect(() => inBackground(askToNotify()), []);
  return (
    <Scroll>
      <Column gap="sm" align="center" style={styles.news}>
        <View style={styles.tick}>
          <Icon name="checkmark" size={44} color="white" />
        </View>
        <Text variant="display" role="heading" centered>
          {headline}
        </Text>
        <Text color="secondary" centered>
          {whatNext}
        </Text>
      </Column>
      <Details rows={rows} />
      <Button {...toRecord} />
      <Button look="tinted" label="Keep shopping" onPress={() => router.dismissTo('/shop')} />
    </Scroll>
  );
}

const styles = StyleSheet.create({
  news: { padding: space.md },
  tick: {
    width: 84,
    height: 84,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.green,
  },
});

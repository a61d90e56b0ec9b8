import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { initialsOf } from '@/utils/format';
import { Text } from './Text';

export function Initials({ name, large }: { name: string; large?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      <Text
        variant={large ? 'title' : 'small'}
        weight="bold"
        color={large ? 'white' : 'green'}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.tint,
  },
  large: { width: 60, height: 60, backgroundColor: colors.green },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { Text } from './Text';

/** How many things are waiting. Shows nothing for none. */
export function WaitingCount({ count }: { count: number | undefined }): ReactElement | null {
  if (!count) return null;
  return (
    <View style={styles.count}>
      <Text variant="label" weight="bold" color="white" tabular numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
});

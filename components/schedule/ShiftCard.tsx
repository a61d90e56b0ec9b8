import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { WithAside } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export function ShiftCard({
  title,
  detail,
  onPress,
  children,
}: {
  title: string;
  detail: string;
  onPress?: () => void;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card onPress={onPress} style={styles.shift}>
      <WithAside least={110} aside={children}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Caption variant="tiny" numberOfLines={1}>
          {detail}
        </Caption>
      </WithAside>
    </Card>
  );
}

const styles = StyleSheet.create({
  shift: { paddingHorizontal: space.md, paddingVertical: space.sm },
});

import { formatWeek } from '@heartnote/domain/timeText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Week } from '@/hooks/useWeek';

export function WeekSwitch({ week }: { week: Week }): ReactElement {
  return (
    <Row spread gap="xs" style={styles.switch}>
      <IconButton icon="chevron-back" label="Previous week" onPress={() => week.move(-1)} />
      <Text variant="small" weight="bold" centered aria-live="polite">
        {formatWeek(week.monday)}
      </Text>
      <IconButton icon="chevron-forward" label="Next week" onPress={() => week.move(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  switch: { width: 176, alignSelf: 'center' },
});

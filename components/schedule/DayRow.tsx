import type { Day } from '@heartnote/domain/storeTime';
import { namesOf, formatLongDay } from '@heartnote/domain/timeText';
import type { ReactNode, ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { Row, Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, colors } from '@/constants/theme';

interface Props {
  day: Day;
  today: Day;
  /** For a day's second and later rows. */
  hideDate?: boolean;
  children: ReactNode;
}

export function DayRow({ day, today, hideDate, children }: Props): ReactElement {
  const { shortWeekday, date } = namesOf(day);
  const color = day === today ? 'white' : 'ink';
  return (
    <Row role="group" aria-label={formatLongDay(day)} gap="md" align="flex-start">
      <View
        aria-hidden={hideDate}
        style={[styles.date, day === today && styles.today, hideDate && styles.hidden]}
      >
        <Text variant="overline" color={color}>
          {shortWeekday}
        </Text>
        <Text variant="heading" weight="bold" color={color}>
          {date}
        </Text>
      </View>
      <Column grow gap="sm" style={styles.content}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  date: {
    minWidth: 46,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  today: { backgroundColor: colors.green },
  hidden: { opacity: 0 },
  content: { minHeight: 54, justifyContent: 'center' },
});

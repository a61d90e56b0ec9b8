import type { Shift } from '@heartnote/domain/contracts/shifts';
import { type Day, dayOf, daysOfWeek } from '@heartnote/domain/storeTime';
import { formatLongDay, namesOf } from '@heartnote/domain/timeText';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { useStore } from '@/hooks/useStores';
import type { Week } from '@/hooks/useWeek';

interface Props {
  week: Week;
  shifts: Shift[];
  /** Given the shifts that start on the day. */
  children: (shifts: Shift[], day: Day) => ReactNode;
}

export function WeekDays({ week, shifts, children }: Props): ReactElement {
  const { timezone } = useStore();
  const startDays = shifts.map(({ start }) => dayOf(start, timezone));
  return (
    <Column gap="sm">
      {daysOfWeek(week.monday).map((day) => {
        const { shortWeekday, date } = namesOf(day);
        const isToday = day === week.today;
        return (
          <Row key={day} role="group" aria-label={formatLongDay(day)} gap="md" align="flex-start">
            <View style={[styles.date, isToday && styles.today]}>
              <Text variant="overline" color={isToday ? 'white' : 'ink'}>
                {shortWeekday}
              </Text>
              <Text variant="heading" weight="bold" color={isToday ? 'white' : 'ink'}>
                {date}
              </Text>
            </View>
            <Column grow gap="sm" style={styles.content}>
              {children(
                shifts.filter((_shift, index) => startDays[index] === day),
                day,
              )}
            </Column>
          </Row>
        );
      })}
    </Column>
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
  content: { minHeight: 54, justifyContent: 'center' },
});

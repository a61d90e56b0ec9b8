import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

const MARKS = {
  done: { icon: 'checkmark', fill: colors.green },
  waiting: { icon: 'time-outline', fill: colors.caution },
  stopped: { icon: 'close', fill: colors.secondary },
  ahead: undefined,
} satisfies Record<string, { icon: IconName; fill: string } | undefined>;

export interface TimelineStep {
  label: string;
  state: keyof typeof MARKS;
  time?: string;
  note?: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ label, state, time, note }, index) => {
        const mark = MARKS[state];
        const next = steps[index + 1];
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Column align="center">
              <View style={[styles.mark, mark && { backgroundColor: mark.fill, borderColor: mark.fill }]}>
                {mark && <Icon name={mark.icon} size={14} color="white" />}
              </View>
              {next && <View style={[styles.link, next.state === 'done' && styles.travelled]} />}
            </Column>
            <Column grow style={next && styles.spaced}>
              <Row spread wrap style={styles.heading}>
                <Text variant="strong" color={mark ? 'ink' : 'hint'}>
                  {label}
                </Text>
                <Caption>{time}</Caption>
              </Row>
              {note ? <Caption>{note}</Caption> : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radius.full,
  },
  link: { flex: 1, width: 2, marginVertical: 3, backgroundColor: colors.hairline },
  travelled: { backgroundColor: colors.decoration },
  heading: { minHeight: 22 },
  spaced: { paddingBottom: space.lg },
});

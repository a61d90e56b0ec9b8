import { type ClockState, stateOf, type Stretch, timeWorked } from '@heartnote/domain/clock';
import { elapsed, HOUR, MINUTE, SECOND } from '@heartnote/domain/durations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Capsule, type Status } from '@/components/ui/Capsule';
import { Caption, Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useNow } from '@/hooks/useDevice';

const SIDE = 196;
const RING = { cx: SIDE / 2, cy: SIDE / 2, r: SIDE / 2 - 6, strokeWidth: 12, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

const STATES: Record<ClockState, Status> = {
  off: { label: 'Off the clock', tone: 'neutral' },
  working: { label: 'Clocked in', tone: 'good' },
  on_break: { label: 'On a break', tone: 'caution' },
};

function asStopwatch(ms: number): string {
  const twoDigits = (unit: number): string => String(Math.floor(ms / unit) % 60).padStart(2, '0');
  return `${Math.floor(ms / HOUR)}:${twoDigits(MINUTE)}:${twoDigits(SECOND)}`;
}

/** The only part of the Clock tab that is redrawn every second. */
export function ClockDial({
  stretches,
  shiftLength = 8 * HOUR,
}: {
  stretches: Stretch[];
  shiftLength?: number;
}): ReactElement {
  const now = useNow(SECOND);
  const latest = stretches.at(-1);
  const state = stateOf(latest, now);
  const worked = timeWorked(stretches, now);
  const breakSoFar = latest && state === 'on_break' ? Math.max(elapsed(latest.last.at, now), 0) : undefined;
  return (
    <View style={styles.dial}>
      <Svg width={SIDE} height={SIDE} style={styles.ring} aria-hidden>
        <Circle {...RING} stroke={colors.tint} />
        {worked > 0 && (
          <Circle
            {...RING}
            stroke={colors.decoration}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * worked) / shiftLength, RING_LENGTH]}
          />
        )}
      </Svg>
      <Capsule {...STATES[state]} />
      <Text variant="display" role="timer" tabular maxFontSizeMultiplier={1.1} style={styles.time}>
        {asStopwatch(breakSoFar ?? worked)}
      </Text>
      <Caption>{breakSoFar === undefined ? 'worked today' : 'on this break'}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIDE,
    height: SIDE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginTop: space.xs,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  time: { fontSize: 32, lineHeight: 40 },
});

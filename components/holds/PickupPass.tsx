import type { Reservation } from '@heartnote/domain/contracts/reservations';
import type { Store } from '@heartnote/domain/contracts/stores';
import { elapsed } from '@heartnote/domain/durations';
import { isActive } from '@heartnote/domain/holds';
import { spacedPickupCode } from '@heartnote/domain/pickups';
import { formatRoughDuration } from '@heartnote/domain/timeText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { encode } from 'uqr';
import { PerfumeLine } from '@/components/perfume/PerfumeLine';
import { GreenBand } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { colors, radius, space, tones } from '@/constants/theme';
import { deadlineOf, endingOf, HOLD_STATUS, quantityOf, totalOf } from './holdText';

interface Props {
  hold: Reservation;
  store: Store;
  now: Date;
}

function QrCode({ text }: { text: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'Q', border: 0 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View role="img" aria-label="QR code of the pickup code">
      <Svg viewBox={`0 0 ${size} ${size}`} width={size * 7} height={size * 7}>
        <Path d={squares.join('')} fill={colors.ink} />
      </Svg>
    </View>
  );
}

function Standing({ hold, store, now }: Props): ReactElement {
  if (hold.status === 'ready') {
    return (
      <GreenBand>
        <Column grow>
          <Text variant="heading" color="white" role="heading">
            Ready for pickup
          </Text>
          <Caption color="white">Held until {deadlineOf(hold, store.timezone)}</Caption>
        </Column>
        <View style={styles.timeLeft}>
          <Text variant="tiny" weight="semibold" color="green">
            {formatRoughDuration(elapsed(now, hold.holdUntil ?? now))} left
          </Text>
        </View>
      </GreenBand>
    );
  }
  const { label, tone } = HOLD_STATUS[hold.status];
  const { color, fill } = tones[tone];
  const note =
    hold.status === 'pending' ? "The store is preparing it. We'll tell you when it is ready" : endingOf(hold);
  return (
    <Column style={[styles.part, { backgroundColor: fill }]}>
      <Text variant="heading" color={color} role="heading">
        {label}
      </Text>
      <Caption color={color}>{note ?? 'We hope that you love it'}</Caption>
    </Column>
  );
}

export function PickupPass(props: Props): ReactElement {
  const { hold, store } = props;
  return (
    <Card style={styles.pass}>
      <Standing {...props} />
      {isActive(hold.status) && (
        <Column gap="sm" align="center" style={styles.code}>
          <QrCode text={hold.code} />
          <Text variant="display" style={styles.letters}>
            {spacedPickupCode(hold.code)}
          </Text>
          <Caption>Show this at the counter</Caption>
          <Svg width="100%" height={space.sm} aria-hidden>
            <Line
              x1="0"
              x2="100%"
              y1={7}
              y2={7}
              stroke={colors.hairline}
              strokeWidth={2}
              strokeDasharray="6 4"
            />
          </Svg>
        </Column>
      )}
      <View style={styles.part}>
        <PerfumeLine perfume={hold.product} detail={quantityOf(hold)}>
          <Text variant="heading" weight="bold" color="green">
            {totalOf(hold, store.currency)}
          </Text>
          {isActive(hold.status) && <Caption>Pay in store</Caption>}
        </PerfumeLine>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pass: { padding: 0, gap: 0, overflow: 'hidden' },
  part: { paddingHorizontal: space.lg, paddingVertical: 13 },
  timeLeft: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.white,
  },
  code: { paddingTop: space.xl },
  letters: { letterSpacing: 3 },
});

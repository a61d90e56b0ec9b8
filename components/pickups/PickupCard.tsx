import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { elapsed, MINUTE } from '@heartnote/domain/durations';
import { type CancelReason, HOLD, isActive } from '@heartnote/domain/holds';
import { laneOf, type PickupLane, spacedPickupCode } from '@heartnote/domain/pickups';
import { counted } from '@heartnote/domain/text';
import { formatRecent, formatRoughDuration } from '@heartnote/domain/timeText';
import type { ReactElement } from 'react';
import { customerOf, deadlineOf, HOLD_STATUS, summaryOf } from '@/components/holds/holdText';
import { PerfumeLine } from '@/components/perfume/PerfumeLine';
import { Button, type ButtonProps, IconButton } from '@/components/ui/Button';
import { Capsule, type Status } from '@/components/ui/Capsule';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useIsOnline, useNow } from '@/hooks/useDevice';
import { useHoldStep } from '@/hooks/usePickups';
import { useStore } from '@/hooks/useStores';
import { dotted } from '@/utils/format';

export const REASON_NAMES: Record<CancelReason, string> = {
  customer_asked: 'Customer asked',
  missing: 'Missing',
  damaged: 'Damaged',
  other: 'Other reason',
};

function statusOf({ status, createdAt }: Reservation, now: Date): Status {
  if (status !== 'pending') return HOLD_STATUS[status];
  const waited = elapsed(createdAt, now);
  if (waited < 2 * MINUTE) return { label: 'Just now', tone: 'good' };
  return {
    label: `Waiting ${formatRoughDuration(waited)}`,
    tone: waited >= HOLD.highlightAfter ? 'danger' : 'caution',
  };
}

interface Props {
  hold: Reservation;
  onHandOver: () => void;
  onMore: () => void;
}

export function PickupCard({ hold, onHandOver, onMore }: Props): ReactElement {
  const { currency, timezone } = useStore();
  const now = useNow();
  const isOnline = useIsOnline();
  const step = useHoldStep(hold.id, {});
  const nextSteps: Partial<Record<PickupLane, ButtonProps>> = {
    prepare: { label: 'Mark ready', onPress: () => step.run('ready') },
    ready: { label: 'Collected', onPress: onHandOver },
    putBack: {
      label: `${counted(hold.putBackQty, 'bottle')} back on the shelf`,
      icon: 'checkmark',
      look: 'tinted',
      onPress: () => step.run('put-back'),
    },
  };
  const next = nextSteps[laneOf(hold)];

  return (
    <Card label={`${customerOf(hold)}, ${hold.product.name}`}>
      <Row>
        <Text variant="strong" grow>
          {customerOf(hold)} <Caption>· {spacedPickupCode(hold.code)}</Caption>
        </Text>
        <Capsule {...statusOf(hold, now)} />
      </Row>
      <PerfumeLine
        perfume={hold.product}
        detail={dotted(summaryOf(hold, currency), isActive(hold.status) && 'Pay in store')}
      />
      {hold.status === 'ready' && <Caption>Held until {deadlineOf(hold, timezone)}</Caption>}
      {hold.closedAt && (
        <Caption>
          {dotted(
            formatRecent(hold.closedAt, timezone, now),
            hold.cancelReason && REASON_NAMES[hold.cancelReason],
          )}
        </Caption>
      )}
      {next && (
        <Row>
          <Button {...next} small grow busy={step.busy} disabled={!isOnline} />
          {isActive(hold.status) && (
            <IconButton square icon="ellipsis-horizontal" label="More actions" onPress={onMore} />
          )}
        </Row>
      )}
    </Card>
  );
}

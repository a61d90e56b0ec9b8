import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import { dayOf } from '@heartnote/domain/storeTime';
import type { SwapStatus, SwapStep } from '@heartnote/domain/swaps';
import { firstName } from '@heartnote/domain/text';
import { formatDay, formatTimeRange } from '@heartnote/domain/timeText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Capsule, type Status } from '@/components/ui/Capsule';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { useStore } from '@/hooks/useStores';
import { useSwapStep } from '@/hooks/useSwaps';
import { useUser } from '@/stores/account';

export const SWAP_STATUS: Record<SwapStatus, Status> = {
  offered: { label: 'Swap offered', tone: 'caution' },
  accepted: { label: 'Needs approval', tone: 'caution' },
  approved: { label: 'Approved', tone: 'good' },
  declined: { label: 'Declined', tone: 'neutral' },
  rejected: { label: 'Rejected', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const STEP_LABELS: Record<SwapStep, string> = {
  accept: 'Accept',
  decline: 'Decline',
  approve: 'Approve',
  reject: 'Reject',
  cancel: 'Withdraw offer',
};

function Side({ label, shift }: { label: string; shift: SwapOffer['fromShift'] }): ReactElement {
  const { timezone } = useStore();
  return (
    <Column grow style={styles.side}>
      <Text variant="overline" color="secondary" numberOfLines={2}>
        {label}
      </Text>
      <Caption color="ink" weight="semibold">
        {formatDay(dayOf(shift.start, timezone))}
      </Caption>
      <Caption color="ink">{formatTimeRange(shift, timezone)}</Caption>
    </Column>
  );
}

/** An offer, told from the viewer's side, with the steps that they may take. */
export function SwapCard({ offer, steps }: { offer: SwapOffer; steps: SwapStep[] }): ReactElement {
  const myId = useUser()?.id;
  const change = useSwapStep(offer.id, {});
  const [sender, colleague] = [offer.fromShift, offer.toShift].map(({ staffName }) => firstName(staffName));
  const isForMe = offer.toStaffId === myId;
  const isMine = isForMe || offer.fromStaffId === myId;
  const title = isForMe ? `${sender} offers a swap` : `${isMine ? 'You' : sender} and ${colleague}`;
  const agreeing = steps.find((step) => step === 'accept' || step === 'approve');

  return (
    <Card label={title} look={agreeing ? 'highlighted' : 'raised'}>
      <Row>
        <Text variant="strong" grow>
          {title}
        </Text>
        {!agreeing && <Capsule {...SWAP_STATUS[offer.status]} />}
      </Row>
      <Row>
        <Side
          label={isMine ? 'You give' : `${colleague} takes`}
          shift={isForMe ? offer.toShift : offer.fromShift}
        />
        <Icon name="swap-horizontal" size={18} color="green" />
        <Side
          label={isMine ? 'You take' : `${sender} takes`}
          shift={isForMe ? offer.fromShift : offer.toShift}
        />
      </Row>
      {steps.length > 0 && (
        <Row>
          {steps.map((step) => (
            <Button
              key={step}
              small
              grow
              look={step === agreeing ? 'solid' : 'tinted'}
              label={STEP_LABELS[step]}
              disabled={change.busy}
              onPress={() => change.run(step)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  side: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radius.small,
    backgroundColor: colors.quiet,
  },
});

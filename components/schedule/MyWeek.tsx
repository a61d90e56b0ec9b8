import type { Shift } from '@heartnote/domain/contracts/shifts';
import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import { elapsed } from '@heartnote/domain/durations';
import { type Day, daysOfWeek } from '@heartnote/domain/storeTime';
import { isLive, stepsOpenTo } from '@heartnote/domain/swaps';
import { firstName } from '@heartnote/domain/text';
import { formatDuration, formatTimeRange } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { Capsule } from '@/components/ui/Capsule';
import { Icon } from '@/components/ui/Icon';
import { Prompt } from '@/components/ui/Prompt';
import { Column } from '@/components/ui/Stack';
import { Caption } from '@/components/ui/Text';
import { useNow } from '@/hooks/useDevice';
import type { DatedShift } from '@/hooks/useShifts';
import { useStore } from '@/hooks/useStores';
import { useSwaps } from '@/hooks/useSwaps';
import type { Week } from '@/hooks/useWeek';
import { useUser } from '@/stores/account';
import { dotted } from '@/utils/format';
import { DayRow } from './DayRow';
import { OfferSwapSheet } from './OfferSwapSheet';
import { ShiftCard } from './ShiftCard';
import { SWAP_STATUS, SwapCard } from './SwapCard';

function describe(shift: Shift, all: Shift[]): string {
  const alongside = all.filter(
    (other) => other.staffId !== shift.staffId && other.start < shift.end && other.end > shift.start,
  );
  const names = [...new Set(alongside.map(({ staffName }) => firstName(staffName)))];
  return dotted(
    formatDuration(elapsed(shift.start, shift.end)),
    names.length > 0 && `with ${names.join(', ')}`,
  );
}

interface Props {
  week: Week;
  /** The whole team's published ones. */
  shifts: DatedShift[];
  /** Given to managers. */
  onPlan?: () => void;
}

export function MyWeek({ week, shifts, onPlan }: Props): ReactElement {
  const myId = useUser()?.id;
  const { timezone } = useStore();
  const now = useNow();
  const [offering, setOffering] = useState<DatedShift>();
  const offers =
    useSwaps().data?.filter(
      (offer) => isLive(offer) && [offer.fromStaffId, offer.toStaffId].includes(myId ?? ''),
    ) ?? [];
  const offerFor = ({ id }: Shift): SwapOffer | undefined =>
    offers.find((offer) => [offer.fromShiftId, offer.toShiftId].includes(id));

  function card(shift: DatedShift): ReactElement {
    const offer = offerFor(shift);
    const canOffer = !offer && elapsed(now, shift.start) > 0;
    return (
      <ShiftCard
        key={shift.id}
        title={formatTimeRange(shift, timezone)}
        detail={describe(shift, shifts)}
        onPress={canOffer ? () => setOffering(shift) : undefined}
      >
        {offer && <Capsule {...SWAP_STATUS[offer.status]} />}
        {canOffer && <Icon name="swap-horizontal" size={18} color="secondary" />}
      </ShiftCard>
    );
  }

  function row(day: Day): ReactElement {
    const own = shifts.filter((shift) => shift.day === day && shift.staffId === myId);
    return (
      <DayRow key={day} day={day} today={week.today}>
        {own.length > 0 ? own.map(card) : <Caption>Day off</Caption>}
      </DayRow>
    );
  }

  return (
    <>
      {offers.map((offer) => (
        <SwapCard
          key={offer.id}
          offer={offer}
          steps={stepsOpenTo(offer.fromStaffId === myId ? 'sender' : 'colleague', offer)}
        />
      ))}
      {shifts.length > 0 ? (
        <Column gap="sm">{daysOfWeek(week.monday).map(row)}</Column>
      ) : (
        <Prompt
          icon="calendar-outline"
          title="Nothing is published"
          detail="Shifts appear here once a manager publishes the week."
          action={onPlan && { label: 'Plan the week', onPress: onPlan }}
        />
      )}
      {offering && <OfferSwapSheet shift={offering} onClose={() => setOffering(undefined)} />}
    </>
  );
}

import type { Shift } from '@heartnote/domain/contracts/shifts';
import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import { elapsed } from '@heartnote/domain/durations';
import { isLive, stepsOpenTo } from '@heartnote/domain/swaps';
import { firstName } from '@heartnote/domain/text';
import { formatDuration, formatTimeRange } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { Capsule } from '@/components/ui/Capsule';
import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Text';
import { useNow } from '@/hooks/useDevice';
import { useStore } from '@/hooks/useStores';
import { useSwaps } from '@/hooks/useSwaps';
import type { Week } from '@/hooks/useWeek';
import { useUser } from '@/stores/account';
import { dotted } from '@/utils/format';
import { OfferSwapSheet } from './OfferSwapSheet';
import { ShiftCard } from './ShiftCard';
import { SWAP_STATUS, SwapCard } from './SwapCard';
import { WeekDays } from './WeekDays';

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

/** `shifts` are the whole team's published ones. */
export function MyWeek({ week, shifts }: { week: Week; shifts: Shift[] }): ReactElement {
  const myId = useUser()?.id;
  const { timezone } = useStore();
  const now = useNow();
  const [offering, setOffering] = useState<Shift>();
  const offers =
    useSwaps().data?.filter(
      (offer) => isLive(offer) && [offer.fromStaffId, offer.toStaffId].includes(myId ?? ''),
    ) ?? [];
  const offerFor = ({ id }: Shift): SwapOffer | undefined =>
    offers.find((offer) => [offer.fromShiftId, offer.toShiftId].includes(id));

  function card(shift: Shift): ReactElement {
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

  return (
    <>
      {offers.map((offer) => (
        <SwapCard
          key={offer.id}
          offer={offer}
          steps={stepsOpenTo(offer.fromStaffId === myId ? 'sender' : 'colleague', offer)}
        />
      ))}
      <WeekDays week={week} shifts={shifts.filter(({ staffId }) => staffId === myId)}>
        {(own) => (own.length > 0 ? own.map(card) : <Caption>Day off</Caption>)}
      </WeekDays>
      {offering && <OfferSwapSheet shift={offering} onClose={() => setOffering(undefined)} />}
    </>
  );
}

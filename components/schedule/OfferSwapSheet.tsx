import { elapsed } from '@heartnote/domain/durations';
import { addDays, mondayOf } from '@heartnote/domain/storeTime';
import { formatDay, formatDayAndRange, formatTimeRange } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { Loaded } from '@/components/layout/Loaded';
import { ChipGroup } from '@/components/ui/Chip';
import { Caption } from '@/components/ui/Text';
import { useNow } from '@/hooks/useDevice';
import { useShifts, type DatedShift } from '@/hooks/useShifts';
import { useStore } from '@/hooks/useStores';
import { useOfferSwap } from '@/hooks/useSwaps';
import { idOf } from '@/utils/lists';

/** Offers a shift for a colleague's in the same week, or the week before or after. */
export function OfferSwapSheet({ shift, onClose }: { shift: DatedShift; onClose: () => void }): ReactElement {
  const { timezone } = useStore();
  const now = useNow();

  const nearby = useShifts(addDays(mondayOf(shift.day), -7), 21);
  const [chosenDay, setDay] = useState(shift.day);
  const [chosenId, setChosenId] = useState<string>();
  const offer = useOfferSwap(shift.id, { inline: true, onDone: onClose });

  const candidates =
    nearby.data?.filter(
      ({ staffId, published, start }) => staffId !== shift.staffId && published && elapsed(now, start) > 0,
    ) ?? [];
  const days = [...new Set(candidates.map((other) => other.day))];
  const day = days.includes(chosenDay) ? chosenDay : days[0];
  const thatDay = candidates.filter((other) => other.day === day);
  const labels = new Map(
    thatDay.map((other) => [other.id, `${formatTimeRange(other, timezone)} · ${other.staffName}`]),
  );
  const chosen = thatDay.find(({ id }) => id === chosenId);

  return (
    <ChangeSheet
      title="Offer swap"
      detail={`You give ${formatDayAndRange(shift, timezone)}.`}
      action={{
        label: chosen ? 'Send offer' : 'Choose a shift to take',
        disabled: !chosen,
        onPress: () => chosen && offer.run(chosen.id),
      }}
      change={offer}
      onClose={onClose}
    >
      <Loaded read={nearby} bones="rows">
        {() =>
          day ? (
            <>
              <ChipGroup label="Day" options={days} labelOf={formatDay} chosen={day} onChoose={setDay} />
              <ChipGroup
                label="You take"
                options={thatDay.map(idOf)}
                labelOf={(id) => labels.get(id) ?? ''}
                chosen={chosenId}
                onChoose={setChosenId}
              />
            </>
          ) : (
            <Caption>No colleague has a published shift around then.</Caption>
          )
        }
      </Loaded>
    </ChangeSheet>
  );
}

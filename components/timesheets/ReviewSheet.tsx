import { timeOfDay } from '@heartnote/domain/contracts/fields';
import { reviewEntry, type TimeEntry } from '@heartnote/domain/contracts/timeEntries';
import { addDays, dayOf, wallClock } from '@heartnote/domain/storeTime';
import { awaitsReview, describePunch } from '@heartnote/domain/timeReview';
import { formatDay } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Segments } from '@/components/ui/Segments';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useNow } from '@/hooks/useDevice';
import { useStore } from '@/hooks/useStores';
import { useReviewEntry } from '@/hooks/useTimesheets';

const DECISIONS = { accepted: 'Accept', corrected: 'Correct', dismissed: 'Dismiss' };

const fields = reviewEntry.body.pick({ reason: true }).extend({ time: timeOfDay });

export function ReviewSheet({ entry, onClose }: { entry: TimeEntry; onClose: () => void }): ReactElement {
  const { timezone } = useStore();
  const today = dayOf(useNow(), timezone);
  const recorded = wallClock(entry.at, timezone);
  // A phone whose clock was wrong may have recorded a day that has not come.
  const likelyDay = recorded.day < today ? recorded.day : today;
  const [day, setDay] = useState(likelyDay);
  const [decision, setDecision] = useState<keyof typeof DECISIONS>(
    awaitsReview(entry) ? 'accepted' : 'corrected',
  );

  const review = useReviewEntry(entry.id, { inline: true, onDone: onClose });
  const { control, submit, generalError } = useCheckedForm(
    fields,
    { reason: '', time: recorded.time },
    {
      ...review,
      run: ({ reason, time }) => review.run({ decision, reason, at: `${day}T${time}` }),
    },
  );

  return (
    <ChangeSheet
      title={entry.staffName}
      detail={describePunch(entry, timezone)}
      action={{
        label: `${DECISIONS[decision]} entry`,
        look: decision === 'dismissed' ? 'danger' : 'solid',
        onPress: submit,
      }}
      change={{ ...review, error: generalError }}
      onClose={onClose}
    >
      {awaitsReview(entry) && <Segments labels={DECISIONS} chosen={decision} onChoose={setDecision} />}
      {decision === 'corrected' && (
        <>
          <ChipGroup
            label="Right day"
            options={[-1, 0, 1].map((offset) => addDays(likelyDay, offset)).filter((it) => it <= today)}
            labelOf={formatDay}
            chosen={day}
            onChoose={setDay}
          />
          <FormField
            control={control}
            name="time"
            label="Right time"
            selectTextOnFocus
            keyboardType="numbers-and-punctuation"
          />
        </>
      )}
      <FormField control={control} name="reason" label="Reason" hint="Kept with the original entry" />
    </ChangeSheet>
  );
}

import { timeOfDay } from '@heartnote/domain/contracts/fields';
import type { Shift } from '@heartnote/domain/contracts/shifts';
import { addDays, type Day } from '@heartnote/domain/storeTime';
import { firstName } from '@heartnote/domain/text';
import { formatLongDay, formatTime, formatDayAndRange } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { Loaded } from '@/components/layout/Loaded';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Stack';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useDeleteShift, useSaveShift } from '@/hooks/useShifts';
import { useStore } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';
import { idOf } from '@/utils/lists';

const hours = z.object({ start: timeOfDay, end: timeOfDay });

export interface ShiftTarget {
  day: Day;
  /** Left out to add one. */
  shift?: Shift;
}

export function ShiftSheet({ day, shift, onClose }: ShiftTarget & { onClose: () => void }): ReactElement {
  const { timezone } = useStore();
  const team = useTeam();
  const [isDeleting, setDeleting] = useState(false);
  const [staffId, setStaffId] = useState(shift?.staffId);
  const save = useSaveShift(shift?.id, { inline: true, onDone: onClose });
  const remove = useDeleteShift({ inline: true, onDone: onClose });

  function run({ start, end }: z.output<typeof hours>): void {
    if (staffId) {
      save.run({ staffId, start: `${day}T${start}`, end: `${end < start ? addDays(day, 1) : day}T${end}` });
    }
  }
  const times = shift
    ? { start: formatTime(shift.start, timezone), end: formatTime(shift.end, timezone) }
    : { start: '10:00', end: '18:00' };
  const { control, submit, generalError } = useCheckedForm(hours, times, { ...save, run });

  if (shift && isDeleting) {
    return (
      <ChangeSheet
        title="Delete this shift?"
        detail={`${firstName(shift.staffName)} is told that ${formatDayAndRange(shift, timezone)} is off.`}
        action={{ label: 'Delete', look: 'danger', onPress: () => remove.run(shift.id) }}
        change={remove}
        closeLabel="Keep it"
        onClose={() => setDeleting(false)}
      />
    );
  }
  return (
    <ChangeSheet
      title={shift ? 'Edit shift' : 'New shift'}
      detail={formatLongDay(day)}
      action={{ label: staffId ? 'Save' : 'Choose who works it', disabled: !staffId, onPress: submit }}
      change={{ busy: save.busy, error: generalError ?? remove.error }}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        <FormField
          control={control}
          name="start"
          label="Starts"
          grow
          selectTextOnFocus
          keyboardType="numbers-and-punctuation"
          hint="24-hour time"
        />
        <FormField
          control={control}
          name="end"
          label="Ends"
          grow
          selectTextOnFocus
          keyboardType="numbers-and-punctuation"
          hint="May be past midnight"
        />
      </Row>
      <Loaded read={team} bones="rows">
        {(members) => (
          <ChipGroup
            label="Who"
            options={members.map(idOf)}
            labelOf={(id) => members.find((it) => it.id === id)?.name ?? ''}
            chosen={staffId}
            onChoose={setStaffId}
          />
        )}
      </Loaded>
      {shift && (
        <Button
          small
          look="dangerTinted"
          label="Delete shift"
          busy={remove.busy}
          onPress={() => (shift.published ? setDeleting(true) : remove.run(shift.id))}
        />
      )}
    </ChangeSheet>
  );
}

import { timeOfDay } from '@heartnote/domain/contracts/fields';
import type { Shift } from '@heartnote/domain/contracts/shifts';
import { addDays, type Day } from '@heartnote/domain/storeTime';
import { formatLongDay, formatTime } from '@heartnote/domain/timeText';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Stack';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useDeleteShift, useSaveShift } from '@/hooks/useShifts';
import { useStore } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';

const hours = z.object({ start: timeOfDay, end: timeOfDay });

export interface ShiftTarget {
  day: Day;
  /** Left out to add one. */
  shift?: Shift;
}

export function ShiftSheet({ day, shift, onClose }: ShiftTarget & { onClose: () => void }): ReactElement {
  const { timezone } = useStore();
  const names = new Map(useTeam().data?.map(({ id, name }) => [id, name]));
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
      <ChipGroup
        label="Who"
        options={[...names.keys()]}
        labelOf={(id) => names.get(id) ?? ''}
        chosen={staffId}
        onChoose={setStaffId}
      />
      {shift && (
        <Button
          small
          look="dangerTinted"
          label="Delete shift"
          busy={remove.busy}
          onPress={() => remove.run(shift.id)}
        />
      )}
    </ChangeSheet>
  );
}

import type { Shift } from '@heartnote/domain/contracts/shifts';
import { counted } from '@heartnote/domain/text';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useCopyLastWeek, usePublishWeek } from '@/hooks/useShifts';
import type { Week } from '@/hooks/useWeek';
import { toast } from '@/utils/toast';

export function PlanningBar({ week, shifts }: { week: Week; shifts: Shift[] }): ReactElement {
  const drafts = shifts.filter(({ published }) => !published).length;
  const publish = usePublishWeek({ onDone: () => toast('The week is published') });
  const copy = useCopyLastWeek({
    onDone: ({ copied, skipped }) =>
      toast(`Copied ${counted(copied, 'shift')} as drafts`, {
        detail: skipped > 0 ? `${skipped} left out: already planned, or no longer on the team.` : undefined,
      }),
  });
  return (
    <Row align="stretch">
      <Button
        small
        grow
        look="tinted"
        label="Copy last week"
        busy={copy.busy}
        onPress={() => copy.run(week.monday)}
      />
      <Button
        small
        grow
        label={drafts > 0 ? `Publish ${counted(drafts, 'draft')}` : 'No drafts'}
        disabled={drafts === 0}
        busy={publish.busy}
        onPress={() => publish.run(week.monday)}
      />
    </Row>
  );
}

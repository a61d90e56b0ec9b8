import type { Punch } from '@heartnote/domain/clock';
import { counted } from '@heartnote/domain/text';
import { awaitsReview, describeFlags, describePunch } from '@heartnote/domain/timeReview';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { useUnsentEvents } from '@/hooks/useClock';
import { useStore } from '@/hooks/useStores';
import { takeOffQueue } from '@/services/clock/queue';
import { inBackground } from '@/services/faults';
import { useClockBook } from '@/stores/clockBook';

/** The person's clock events that do not count yet: unsent, refused, or waiting for a manager. */
export function UnsettledEntries(): ReactElement {
  const { timezone } = useStore();
  const unsent = useUnsentEvents();
  const waiting = unsent.filter(({ problem }) => !problem);
  const inReview = useClockBook(({ duty }) => duty)?.entries.filter(
    (entry) => !entry.counted && awaitsReview(entry),
  );
  const describe = (punch: Punch): string => describePunch(punch, timezone);

  return (
    <>
      {waiting.length > 0 && (
        <Callout
          tone="caution"
          icon="cloud-upload-outline"
          title={`${counted(waiting.length, 'entry', 'entries')} waiting to be sent`}
          detail={[
            ...waiting.map(({ event }) => describe(event)),
            'Saved on this phone until it is back online.',
          ].join('\n')}
        />
      )}
      {unsent
        .filter(({ problem }) => problem)
        .map(({ event, problem }) => (
          <Callout
            key={event.id}
            tone="danger"
            title={`Not recorded: ${describe(event)}`}
            detail={`${problem}. Show this to a manager.`}
            action={{ label: 'Dismiss', onPress: () => inBackground(takeOffQueue(event.id)) }}
          />
        ))}
      {inReview?.map((entry) => (
        <Callout
          key={entry.id}
          tone="caution"
          icon="flag-outline"
          title={describe(entry)}
          detail={`${describeFlags(entry.flags)}. It counts once a manager accepts it.`}
        />
      ))}
    </>
  );
}

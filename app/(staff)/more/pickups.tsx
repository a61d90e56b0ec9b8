import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { laneOf, matchesPickup, type PickupLane, readPickupSearch } from '@heartnote/domain/pickups';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { PickupCard } from '@/components/pickups/PickupCard';
import { PickupSheet, type PickupTask } from '@/components/pickups/PickupSheet';
import { Button } from '@/components/ui/Button';
import { CountTabs } from '@/components/ui/CountTile';
import { Prompt } from '@/components/ui/Prompt';
import { SearchField } from '@/components/ui/SearchField';
import { Caption } from '@/components/ui/Text';
import { usePickups } from '@/hooks/usePickups';
import { idOf } from '@/utils/lists';

const LANE_NAMES: Record<PickupLane, string> = {
  prepare: 'To prepare',
  ready: 'Ready',
  putBack: 'Put back',
  done: 'Done',
};

const WHEN_EMPTY: Record<PickupLane | 'search', { title: string; detail: string }> = {
  prepare: { title: 'Nothing to prepare', detail: 'New reservations appear here as they are made.' },
  ready: {
    title: 'Nothing waiting',
    detail: 'Reservations that you mark ready wait here for their shoppers.',
  },
  putBack: {
    title: 'Nothing to put back',
    detail: 'Bottles that were set aside but not collected are listed here.',
  },
  done: {
    title: 'Nothing finished yet',
    detail: 'Collected, cancelled and expired reservations are listed here.',
  },
  search: {
    title: 'No reservation matches',
    detail: 'Try the code, part of the name, or the last digits of the phone number.',
  },
};

export default function Pickups(): ReactElement {
  const { scanned } = useLocalSearchParams<{ scanned?: string }>();
  const [typed, setTyped] = useState('');
  const [lane, setLane] = useState<PickupLane>('prepare');
  const [sheet, setSheet] = useState<{ hold: Reservation; firstTask: PickupTask }>();

  const query = (scanned || typed).trim();
  const queue = usePickups();
  const matches = usePickups(query || undefined);
  const inLane = (wanted: PickupLane): Reservation[] =>
    queue.data?.items.filter((hold) => laneOf(hold) === wanted) ?? [];

  function search(text: string): void {
    if (scanned) router.setParams({ scanned: '' });
    setTyped(text);
  }

  const toolbar = (
    <>
      <SearchField placeholder="Code, name or phone" value={scanned || typed} onChange={search}>
        <Button small icon="scan-outline" label="Scan" onPress={() => router.push('/scan?for=pass')} />
      </SearchField>
      {!query && queue.data && (
        <CountTabs
          labels={LANE_NAMES}
          countOf={(key) => (key === 'done' ? (queue.data?.doneToday ?? 0) : inLane(key).length)}
          chosen={lane}
          onChoose={setLane}
        />
      )}
    </>
  );
  return (
    <Page back title="Pickups" toolbar={toolbar} offlineNote="Changes need a connection">
      <Loaded read={queue} bones="cards">
        {({ items }) => (
          <LongList
            selection={query || lane}
            source={query || lane === 'done' ? matches : { refetch: queue.refetch }}
            // The queue on the phone answers at once, and offline; the server's answer adds older holds.
            items={
              query
                ? (matches.data?.items ??
                  items.filter((hold) => matchesPickup(hold, readPickupSearch(query))))
                : inLane(lane)
            }
            keyOf={idOf}
            header={
              !query &&
              lane === 'done' &&
              inLane(lane).length > 0 && <Caption>The count is for today. Earlier days follow.</Caption>
            }
            render={(hold) => (
              <PickupCard
                key={hold.id}
                hold={hold}
                onHandOver={() => setSheet({ hold, firstTask: 'handOver' })}
                onMore={() => setSheet({ hold, firstTask: 'choose' })}
              />
            )}
            empty={
              <Prompt
                icon={query ? 'search-outline' : 'bag-check-outline'}
                {...WHEN_EMPTY[query ? 'search' : lane]}
              />
            }
          />
        )}
      </Loaded>
      {sheet && <PickupSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Page>
  );
}

import type { Whereabouts } from '@heartnote/domain/boundary';
import { stateOf } from '@heartnote/domain/clock';
import { shiftAround } from '@heartnote/domain/clockRules';
import { elapsed, MINUTE } from '@heartnote/domain/durations';
import { dayOf } from '@heartnote/domain/storeTime';
import { counted, firstName } from '@heartnote/domain/text';
import { formatLongDay, formatRoughDuration } from '@heartnote/domain/timeText';
import { router } from 'expo-router';
import { type ReactElement, memo } from 'react';
import { ClockButtons } from '@/components/clock/ClockButtons';
import { ClockDial } from '@/components/clock/ClockDial';
import { TodayCard } from '@/components/clock/TodayCard';
import { UnsettledEntries } from '@/components/clock/UnsettledEntries';
import { Loaded } from '@/components/layout/Loaded';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Caption } from '@/components/ui/Text';
import { useDuty } from '@/hooks/useClock';
import { useNow } from '@/hooks/useDevice';
import { usePickups } from '@/hooks/usePickups';
import { useStore } from '@/hooks/useStores';
import { useUser } from '@/stores/account';
import { stretchesIn, useClockBook } from '@/stores/clockBook';

const PLACES: Record<Whereabouts, string> = {
  inside: 'At the store',
  outside: 'Outside the store',
  unknown: 'Weak signal',
};

function LastCheck({ now }: { now: Date }): ReactElement | null {
  const check = useClockBook(({ watch }) => watch.lastCheck);
  if (!check) return null;
  const age = elapsed(check.at, now);
  const isInside = check.whereabouts === 'inside';
  return (
    <Column align="center">
      <Row gap="xs">
        <Icon
          name={isInside ? 'shield-checkmark-outline' : 'warning-outline'}
          size={16}
          color={isInside ? 'green' : 'caution'}
        />
        <Caption>
          {PLACES[check.whereabouts]} · checked{' '}
          {age < MINUTE ? 'just now' : `${formatRoughDuration(age)} ago`}
        </Caption>
      </Row>
    </Column>
  );
}

function WaitingPickups({ now }: { now: Date }): ReactElement | null {
  const pending = usePickups().data?.items.filter(({ status }) => status === 'pending') ?? [];
  if (!pending[0]) return null;
  return (
    <Banner
      icon="bag-handle-outline"
      title={`${counted(pending.length, 'pickup')} to prepare`}
      detail={`The oldest has waited ${formatRoughDuration(elapsed(pending[0].createdAt, now))}`}
      onPress={() => router.navigate('/more/pickups', { withAnchor: true })}
    />
  );
}

export default memo(function Clock(): ReactElement {
  const duty = useDuty();
  const { name, timezone } = useStore();
  const user = useUser();
  const now = useNow();
  const today = dayOf(now, timezone);
  const all = stretchesIn(useClockBook());
  const state = stateOf(all.at(-1), now);
  const stretches = all.filter(
    (it) => dayOf(it.first.at, timezone) === today || (it === all.at(-1) && state !== 'off'),
  );

  return (
    <Page
      title={`Hello, ${firstName(user?.name ?? '')}`}
      subtitle={`${formatLongDay(today)} · ${name}`}
      offlineNote="You can still use the clock"
    >
      <Loaded read={duty} bones="clock">
        {({ shifts }) => {
          const shift =
            shiftAround(shifts, now, timezone) ??
            shifts.findLast(({ start }) => dayOf(start, timezone) === today);
          return (
            <Scroll source={duty}>
              <Card label="Clock">
                <ClockDial stretches={stretches} shiftLength={shift && elapsed(shift.start, shift.end)} />
                {state === 'working' && <LastCheck now={now} />}
                <ClockButtons state={state} />
              </Card>
              <UnsettledEntries />
              <TodayCard now={now} shift={shift} punches={stretches.flatMap(({ punches }) => punches)} />
              <WaitingPickups now={now} />
            </Scroll>
          );
        }}
      </Loaded>
    </Page>
  );
});

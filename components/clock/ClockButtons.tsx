import { CLOCK_STEPS, type ClockEventType, type ClockState } from '@heartnote/domain/clock';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { MenuLine } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { usePunchClock } from '@/hooks/usePunchClock';
import { openSettings } from '@/services/settings';

function LocationExplanation({ agree, close }: { agree: () => void; close: () => void }): ReactElement {
  return (
    <Sheet
      title="Clocking in uses your location"
      detail="Heartnote collects your location to confirm that you are at the store, and to clock you out if you leave, even when the app is closed or not in use."
      action={{ label: 'Continue', onPress: agree }}
      closeLabel="Not now"
      onClose={close}
    >
      <Column>
        <MenuLine
          lead="pause-circle-outline"
          label="Only while you work"
          detail="Checks pause on a break and stop at clock-out."
        />
        <MenuLine
          lead="phone-portrait-outline"
          label="It stays on your phone"
          detail="The store sees only where you were at each clock entry."
        />
        <MenuLine
          lead="hand-left-outline"
          label="You can refuse background use"
          detail="You can still clock in, and a manager reviews the entry."
        />
      </Column>
    </Sheet>
  );
}

export function ClockButtons({ state }: { state: ClockState }): ReactElement {
  const { tap, busyWith, setback, permission, explanation } = usePunchClock();
  const isBlocked = state === 'off' && (permission === 'denied' || permission === 'approximate');

  function button(type: ClockEventType, label: string, look: 'solid' | 'tinted' = 'solid'): ReactElement {
    const fits = CLOCK_STEPS[type].from === state && !isBlocked;
    return (
      <Button
        small
        grow
        label={label}
        look={look}
        busy={busyWith === type}
        disabled={busyWith ? busyWith !== type : !fits}
        onPress={() => tap(type)}
      />
    );
  }

  return (
    <Column gap="sm">
      {isBlocked && (
        <Callout
          tone="danger"
          icon="location-outline"
          title={
            permission === 'denied'
              ? 'Clocking in needs your location'
              : 'Clocking in needs your precise location'
          }
          detail="Allow it in your phone's settings, then come back."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
      {setback && <Callout tone="danger" title={setback.message} detail={setback.advice} />}
      <Row align="stretch">
        {button('clock_in', 'Clock in')}
        {button('clock_out', 'Clock out')}
      </Row>
      <Row align="stretch">
        {button('break_start', 'Start break', 'tinted')}
        {button('break_end', 'End break')}
      </Row>
      {explanation && <LocationExplanation {...explanation} />}
    </Column>
  );
}

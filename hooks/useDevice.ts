import { MINUTE } from '@heartnote/domain/durations';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useReducer, useState, useSyncExternalStore } from 'react';
import { device } from '@/services/device/ports';
import { inBackground } from '@/services/faults';

const onOnlineChange = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const onFocusChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
}

/** The time at this render, with a new render every so often. */
export function useNow(every: number = MINUTE / 2): Date {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, every);
    return () => clearInterval(timer);
  }, [every]);
  return device().clock.now();
}

/** Such as "Face ID", or null where there is none. */
export function useBiometricKind(): string | null {
  const [kind, setKind] = useState<string | null>(null);
  useEffect(() => inBackground(device().biometrics.kind().then(setKind)), []);
  return kind;
}

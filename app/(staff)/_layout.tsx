import { SECOND } from '@heartnote/domain/durations';
import { type ReactElement, useEffect } from 'react';
import { TabbedApp } from '@/components/layout/TabbedApp';
import { useBoundaryChecks } from '@/hooks/useClock';
import { useWaitingWork } from '@/hooks/useWaitingWork';
import { inBackground } from '@/services/faults';
import { useIsManager } from '@/stores/account';

/** The schemas that forms use take a while to load. For a manager that happens once the tabs are up, ahead of any tap. */
function useFormsPrepared(): void {
  const isManager = useIsManager();
  useEffect(() => {
    if (!isManager) return undefined;
    const timer = setTimeout(() => inBackground(import('@heartnote/domain/contracts/fields')), 4 * SECOND);
    return () => clearTimeout(timer);
  }, [isManager]);
}

export default function TeamTabs(): ReactElement {
  useFormsPrepared();
  useBoundaryChecks();

  const { offers, messages, pickups, approvals, reviews } = useWaitingWork();
  return (
    <TabbedApp
      tabs={{
        clock: { label: 'Clock', icon: 'time' },
        schedule: { label: 'Schedule', icon: 'calendar', waiting: offers },
        stock: { label: 'Stock', icon: 'cube' },
        messages: { label: 'Messages', icon: 'chatbubbles', waiting: messages },
        more: { label: 'More', icon: 'grid', waiting: pickups + approvals + reviews },
      }}
    />
  );
}

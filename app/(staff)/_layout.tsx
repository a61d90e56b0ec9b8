import type { ReactElement } from 'react';
import { TabbedApp } from '@/components/layout/TabbedApp';
import { useBoundaryChecks } from '@/hooks/useClock';
import { useWaitingWork } from '@/hooks/useWaitingWork';

export default function TeamTabs(): ReactElement {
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

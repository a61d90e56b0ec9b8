import { type Availability, availabilityOf } from '@heartnote/domain/stock';
import type { ReactElement } from 'react';
import { Capsule, type Status } from '@/components/ui/Capsule';
import { dotted } from '@/utils/format';

export const AVAILABILITY: Record<Availability, Status> = {
  in_stock: { label: 'In stock', tone: 'good' },
  low: { label: 'Low', tone: 'caution' },
  out: { label: 'Out', tone: 'danger' },
};

export function AvailabilityCapsule({
  available,
  withCount,
}: {
  available: number;
  withCount?: boolean;
}): ReactElement {
  const { label, tone } = AVAILABILITY[availabilityOf(available)];
  return <Capsule tone={tone} label={dotted(label, withCount && available > 0 && `${available} left`)} />;
}

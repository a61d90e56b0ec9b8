import type { Store } from '@heartnote/domain/contracts/stores';
import { after, HOUR } from '@heartnote/domain/durations';
import type { Workplace } from '@heartnote/server/context';
import type { Member } from '@heartnote/server/features/auth/callers';

export type Colleague = Pick<Member, 'id' | 'name' | 'phone' | 'role' | 'storeId'>;

/** The first demo store and its team. */
export interface Stage {
  workplace: Workplace;
  store: Store;
  noor: Colleague;
  sam: Colleague;
  priya: Colleague;
  theo: Colleague;
}

/** Demo data is made by the real features with the clock turned back, so it obeys every rule. */
export function at(workplace: Workplace, moment: Date | string): Workplace {
  return { ...workplace, clock: { now: () => new Date(moment) } };
}

export function hoursAgo(workplace: Workplace, hours: number): Workplace {
  return at(workplace, after(workplace.clock.now(), -hours * HOUR));
}

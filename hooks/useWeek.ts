import { addDays, type Day, dayOf, mondayOf } from '@heartnote/domain/storeTime';
import { useState } from 'react';
import { useNow } from './useDevice';
import { useStore } from './useStores';

export interface Week {
  monday: Day;
  today: Day;
  isCurrent: boolean;
  move: (weeks: number) => void;
}

/** The week on show, starting with the store's current one. */
export function useWeek(): Week {
  const today = dayOf(useNow(), useStore().timezone);
  const [offset, setOffset] = useState(0);
  return {
    monday: addDays(mondayOf(today), 7 * offset),
    today,
    isCurrent: offset === 0,
    move: (weeks) => setOffset(offset + weeks),
  };
}

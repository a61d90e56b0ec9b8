import { laneOf } from '@heartnote/domain/pickups';
import { useIsManager, useUser } from '@/stores/account';
import { useInbox, useThread } from './useMessages';
import { usePickups } from './usePickups';
import { useRequestQueue } from './useRequests';
import { useSwaps } from './useSwaps';
import { useFlaggedEntries } from './useTimesheets';

type WaitingWork = Record<'pickups' | 'offers' | 'approvals' | 'reviews' | 'requests' | 'messages', number>;

/** How many things of each kind wait for the signed-in member. */
export function useWaitingWork(): WaitingWork {
  const myId = useUser()?.id;
  const isManager = useIsManager();
  const pickups = usePickups().data?.items ?? [];
  const swaps = useSwaps().data ?? [];
  const requests = useRequestQueue().data ?? [];
  const threads = useInbox().data ?? [];
  const ownThread = useThread(isManager ? undefined : myId).data;
  return {
    pickups: pickups.filter((hold) => ['prepare', 'putBack'].includes(laneOf(hold))).length,
    offers: swaps.filter(({ status, toStaffId }) => status === 'offered' && toStaffId === myId).length,
    approvals: swaps.filter(({ status }) => isManager && status === 'accepted').length,
    reviews: useFlaggedEntries().data?.length ?? 0,
    requests: requests.filter(({ status }) => status === 'open').length,
    messages: ownThread?.unread ?? threads.reduce((total, { unread }) => total + unread, 0),
  };
}

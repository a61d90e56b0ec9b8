import type { Notice, NoticeSubject } from '@heartnote/domain/contracts/notices';
import { type Href, router } from 'expo-router';
import { useAccount } from '@/stores/account';

/** The screen that a notice is about, if the person's role has it. */
export function screenOf({ subject, subjectId }: Notice): Href | undefined {
  const role = useAccount.getState().user?.role ?? 'shopper';
  const forAll = { reservation: `/reservation/${subjectId}` };
  const forStaff = {
    ...forAll,
    stock: `/stock/${subjectId}`,
    pickups: '/more/pickups',
    schedule: '/schedule',
    timesheet: '/more/timesheets',
  };
  const screens: Record<typeof role, Partial<Record<NoticeSubject, Href>>> = {
    shopper: { ...forAll, product: `/product/${subjectId}` },
    staff: { ...forStaff, thread: '/messages' },
    manager: {
      ...forStaff,
      thread: `/messages/${subjectId}`,
      swap_approvals: '/more/swaps',
      time_review: '/more/time-review',
    },
  };
  return screens[role][subject];
}

export function openNotice(notice: Notice | undefined): void {
  router.navigate((notice && screenOf(notice)) ?? '/notices', { withAnchor: true });
}

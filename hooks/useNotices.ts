import type { OutputOf } from '@heartnote/domain/contracts/endpoint';
import { type listNotices, type Notice, type NoticeSubject } from '@heartnote/domain/contracts/notices';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { call } from '@/api/client';
import { device } from '@/services/device/ports';
import { inBackground } from '@/services/faults';
import { useAccount, useUser } from '@/stores/account';
import { toast } from '@/utils/toast';
import { type Change, useChange } from './useChange';
import { type Read, usePagedRead } from './useRead';

export function useNotices(): Read<OutputOf<typeof listNotices>> {
  const user = useUser();
  return usePagedRead({
    key: ['account', 'notices', user?.id],
    fetch: (cursor) => call('GET /notices', { query: { cursor } }),
    refreshOn: ['notice'],
    enabled: Boolean(user),
  });
}

export function useMarkNoticesRead(): Change<void> {
  return useChange({ send: () => call('POST /notices/read', {}), refreshes: ['notice'], inline: true });
}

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

/** Shows a toast for each notice that arrives while the app is open, and follows taps on the system's notifications. */
export function useNoticeAlerts(): void {
  const notices = useNotices().data?.items;
  const pathname = usePathname();
  const seen = useRef<Set<string>>(undefined);

  const announce = useEffectEvent((notice: Notice) => {
    if (screenOf(notice) !== pathname) {
      toast(notice.title, { detail: notice.body, onPress: () => openNotice(notice) });
    }
  });
  useEffect(() => {
    const [newest] = notices ?? [];
    if (newest && !newest.readAt && seen.current?.has(newest.id) === false) announce(newest);
    seen.current = notices && new Set(notices.map(({ id }) => id));
  }, [notices]);

  useEffect(() => {
    // A push carries only its title and body, so those are what find the notice.
    async function open({ title, body }: { title: string | null; body: string | null }): Promise<void> {
      const { items } = await call('GET /notices', { query: {} });
      const notice = items.find((it) => it.title === title && it.body === body);
      if (notice) openNotice(notice);
    }
    return device().notifications.onOpened((notification) => inBackground(open(notification)));
  }, []);
}

import type { Notice } from '@heartnote/domain/contracts/notices';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { call } from '@/api/client';
import { device } from '@/services/device/ports';
import { inBackground } from '@/services/faults';
import { screenOf, openNotice } from '@/services/noticeScreens';
import { toast } from '@/utils/toast';
import { useNotices } from './useNotices';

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

import { router } from 'expo-router';
import { type ReactElement, memo } from 'react';
import { PersonCard } from '@/components/account/PersonCard';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import type { IconName } from '@/components/ui/Icon';
import { MenuGroup, MenuLink } from '@/components/ui/Menu';
import { useNotices } from '@/hooks/useNotices';
import { useWaitingWork } from '@/hooks/useWaitingWork';
import { useUser } from '@/stores/account';

function link(icon: IconName, label: string, path: string, count?: number): ReactElement {
  return <MenuLink lead={icon} label={label} count={count} onPress={() => router.push(path)} />;
}

export default memo(function More(): ReactElement {
  const user = useUser();
  const waiting = useWaitingWork();
  const unreadNotices = useNotices().data?.unread;
  return (
    <Page title="More">
      <Scroll>
        {user && <PersonCard user={user} />}
        <MenuGroup caption="In the store">
          {link('bag-check-outline', 'Pickups', '/more/pickups', waiting.pickups)}
          {link('book-outline', 'Guidelines', '/more/guidelines')}
          {link('time-outline', 'Timesheets', '/more/timesheets', waiting.reviews)}
        </MenuGroup>
        {user?.role === 'manager' && (
          <MenuGroup caption="Manage">
            {link('swap-horizontal', 'Swap approvals', '/more/swaps', waiting.approvals)}
            {link('hand-right-outline', 'Requests queue', '/more/requests', waiting.requests)}
            {link('people-outline', 'Team', '/more/team')}
            {link('document-text-outline', 'Import and export', '/manage/import')}
            {link('archive-outline', 'Archived products', '/more/archived')}
            {link('settings-outline', 'Store settings', '/manage/store')}
          </MenuGroup>
        )}
        <MenuGroup caption="You">
          {link('person-outline', 'Profile', '/more/profile', unreadNotices)}
        </MenuGroup>
      </Scroll>
    </Page>
  );
});

import type { Notice, NoticeSubject } from '@heartnote/domain/contracts/notices';
import { formatRecent } from '@heartnote/domain/timeText';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Prompt } from '@/components/ui/Prompt';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useDevice';
import { useMarkNoticesRead, useNotices } from '@/hooks/useNotices';
import { useStore } from '@/hooks/useStores';
import { openNotice, screenOf } from '@/services/noticeScreens';
import { dotted } from '@/utils/format';
import { idOf } from '@/utils/lists';

const ICONS: Record<NoticeSubject, IconName> = {
  reservation: 'bag-check-outline',
  product: 'storefront-outline',
  stock: 'cube-outline',
  pickups: 'bag-outline',
  schedule: 'calendar-outline',
  swap_approvals: 'swap-horizontal',
  timesheet: 'time-outline',
  time_review: 'flag-outline',
  thread: 'chatbubbles-outline',
  reply: 'sparkles-outline',
};

function NoticeCard({ notice, isNew }: { notice: Notice; isNew: boolean }): ReactElement {
  const when = formatRecent(notice.createdAt, useStore().timezone, useNow());
  return (
    <Card
      look={isNew ? 'highlighted' : 'raised'}
      onPress={screenOf(notice) ? () => openNotice(notice) : undefined}
    >
      <Row gap="md" align="flex-start">
        <IconDisc name={ICONS[notice.subject]} tone={isNew ? 'good' : 'neutral'} />
        <Column grow gap="xs">
          <Text variant="strong">{notice.title}</Text>
          <Text variant="small" color="secondary">
            {notice.body}
          </Text>
          <Caption color={isNew ? 'green' : 'hint'}>{dotted(isNew && 'New', when)}</Caption>
        </Column>
      </Row>
    </Card>
  );
}

export default function Notices(): ReactElement {
  const notices = useNotices();
  // Opening the list marks it read, but what was new goes on looking new during this visit.
  const [newAtOpening] = useState(() => notices.data?.items.filter(({ readAt }) => !readAt).map(idOf) ?? []);
  const markRead = useEffectEvent(useMarkNoticesRead().run);
  const hasUnseen = useIsFocused() && Boolean(notices.data?.unread);
  useEffect(() => {
    if (hasUnseen) markRead();
  }, [hasUnseen]);

  return (
    <Page back title="Notices">
      <Loaded read={notices} bones="cards">
        {({ items }) => (
          <LongList
            source={notices}
            items={items}
            keyOf={idOf}
            render={(notice) => (
              <NoticeCard notice={notice} isNew={!notice.readAt || newAtOpening.includes(notice.id)} />
            )}
            empty={
              <Prompt
                icon="notifications-outline"
                title="No notices yet"
                detail="News from the store will be listed here."
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

import type { Role, User } from '@heartnote/domain/contracts/account';
import { formatPhone } from '@heartnote/domain/phone';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Initials } from '@/components/ui/Initials';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useStore } from '@/hooks/useStores';
import { dotted } from '@/utils/format';

export const ROLE_NAMES: Record<Role, string> = { shopper: 'Shopper', staff: 'Staff', manager: 'Manager' };

export function PersonCard({ user }: { user: User }): ReactElement {
  const store = useStore();
  return (
    <Card>
      <Row gap="lg">
        <Initials large name={user.name} />
        <Column grow>
          <Text variant="heading" weight="bold" numberOfLines={2}>
            {user.name}
          </Text>
          <Caption>{formatPhone(user.phone)}</Caption>
          <Caption color="green" weight="semibold" numberOfLines={2}>
            {dotted(ROLE_NAMES[user.role], user.storeId && store.name)}
          </Caption>
        </Column>
      </Row>
    </Card>
  );
}

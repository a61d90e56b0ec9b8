import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { customerOf, deadlineOf, HOLD_STATUS } from '@/components/holds/holdText';
import { Capsule } from '@/components/ui/Capsule';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useProductHolds } from '@/hooks/useStockroom';
import { useStore } from '@/hooks/useStores';

export function HeldFor({ productId }: { productId: string }): ReactElement | null {
  const holds = useProductHolds(productId).data;
  const { timezone } = useStore();
  if (!holds?.length) return null;
  return (
    <>
      <SectionTitle title="Held for" />
      {holds.map((hold) => (
        <Card
          key={hold.id}
          onPress={() => router.navigate(`/more/pickups?scanned=${hold.code}`, { withAnchor: true })}
        >
          <Row>
            <Column grow>
              <Text variant="strong">
                {customerOf(hold)} · {hold.qty}
              </Text>
              <Caption>{hold.holdUntil ? `Until ${deadlineOf(hold, timezone)}` : 'Still to prepare'}</Caption>
            </Column>
            <Capsule {...HOLD_STATUS[hold.status]} />
          </Row>
        </Card>
      ))}
    </>
  );
}

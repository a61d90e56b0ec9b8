import type { StockMovement } from '@heartnote/domain/contracts/stockroom';
import { spacedPickupCode } from '@heartnote/domain/pickups';
import type { MovementReason } from '@heartnote/domain/stock';
import { firstName } from '@heartnote/domain/text';
import { formatRecent } from '@heartnote/domain/timeText';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useDevice';
import { useStockHistory } from '@/hooks/useStockroom';
import { useStore } from '@/hooks/useStores';
import { dotted } from '@/utils/format';

const REASONS: Record<MovementReason, [label: string, icon: IconName]> = {
  opening: ['Opening stock', 'flag-outline'],
  import: ['Imported', 'document-text-outline'],
  delivery: ['Delivery', 'download-outline'],
  sale: ['Sold at counter', 'cash-outline'],
  damage: ['Damaged', 'bandage-outline'],
  count: ['Counted', 'clipboard-outline'],
  reserved: ['Reserved', 'bookmark-outline'],
  cancelled: ['Reservation cancelled', 'close-circle-outline'],
  expired: ['Reservation expired', 'hourglass-outline'],
  collected: ['Collected', 'bag-check-outline'],
  write_off: ['Written off', 'trash-outline'],
};

function amountOf({ onHandChange, reservedChange }: StockMovement): string {
  if (onHandChange !== 0) return `${onHandChange > 0 ? '+' : '−'}${Math.abs(onHandChange)}`;
  return `${Math.abs(reservedChange)} ${reservedChange > 0 ? 'held' : 'freed'}`;
}

export function StockHistory({ productId }: { productId: string }): ReactElement {
  const history = useStockHistory(productId);
  const { timezone } = useStore();
  const now = useNow();
  return (
    <Loaded read={history} bones="rows">
      {({ items }) => (
        <Card label="History">
          {items.length === 0 && <Caption>No stock has been recorded yet.</Caption>}
          {items.map((movement) => {
            const { id, reason, at, actorName, pickupCode } = movement;
            const [label, icon] = REASONS[reason];
            return (
              <Row key={id} gap="md">
                <IconDisc name={icon} />
                <Column grow>
                  <Text variant="small" weight="semibold">
                    {label}
                  </Text>
                  <Caption variant="tiny">
                    {dotted(
                      formatRecent(at, timezone, now),
                      actorName && firstName(actorName),
                      pickupCode && spacedPickupCode(pickupCode),
                    )}
                  </Caption>
                </Column>
                <Text variant="small" weight="bold" tabular>
                  {amountOf(movement)}
                </Text>
              </Row>
            );
          })}
          {history.loadMore && <Button small look="tinted" label="Show older" onPress={history.loadMore} />}
        </Card>
      )}
    </Loaded>
  );
}

import type { Product } from '@heartnote/domain/contracts/catalogue';
import { HOUR } from '@heartnote/domain/durations';
import { bottlesIn, HOLD, isActive } from '@heartnote/domain/holds';
import { counted } from '@heartnote/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useMyRequests } from '@/hooks/useRequests';
import { useMyReservations } from '@/hooks/useReservations';
import { useBranchesWith } from '@/hooks/useShelf';
import { useStore } from '@/hooks/useStores';

function Pointer({
  icon,
  title,
  detail,
  opens,
}: {
  icon: IconName;
  title: string;
  detail: string;
  opens?: string;
}): ReactElement {
  return (
    <Card look={opens ? 'highlighted' : 'quiet'} onPress={opens ? () => router.push(opens) : undefined}>
      <Row gap="md">
        <Icon name={icon} size={22} color="green" />
        <Column grow>
          <Text variant="strong">{title}</Text>
          <Caption>{detail}</Caption>
        </Column>
        {opens && <Icon name="chevron-forward" size={18} color="hint" />}
      </Row>
    </Card>
  );
}

function Branch({
  storeId,
  productId,
  available,
}: {
  storeId: string;
  productId: string;
  available: number;
}): ReactElement {
  const { name, address } = useStore(storeId);
  return (
    <Pointer
      icon="storefront-outline"
      title={`${name} has ${available}`}
      detail={`Reserve it to pick up at ${address}.`}
      opens={`/product/${productId}`}
    />
  );
}

function WhileOut({ product }: { product: Product }): ReactElement {
  const { name } = useStore(product.storeId);
  const branches = useBranchesWith(product.id).data;
  const isRequested = useMyRequests().data?.items.some(
    ({ productId, status }) => productId === product.id && status === 'open',
  );
  return (
    <>
      {branches?.map((branch) => (
        <Branch key={branch.storeId} {...branch} />
      ))}
      <Pointer
        icon="notifications-outline"
        title={isRequested ? 'You have requested this' : `Out at ${name}`}
        detail={
          isRequested
            ? 'We will tell you when it is back.'
            : 'Request it, and we will tell you when it is back.'
        }
      />
    </>
  );
}

export function WhereToGetIt({ product }: { product: Product }): ReactElement {
  const { name } = useStore(product.storeId);
  const held =
    useMyReservations().data?.items.filter(
      ({ productId, status }) => productId === product.id && isActive(status),
    ) ?? [];
  const terms = `Held for ${HOLD.keptOnceReady / HOUR} hours once ready. Pay in store.`;
  return (
    <>
      {held[0] && (
        <Pointer
          icon="bag-check-outline"
          title={`You have ${counted(bottlesIn(held), 'bottle')} reserved`}
          detail="See your reservation."
          opens={`/reservation/${held[0].id}`}
        />
      )}
      {product.available > 0 ? (
        <Pointer icon="storefront-outline" title={`Pick up at ${name}`} detail={terms} />
      ) : (
        <WhileOut product={product} />
      )}
    </>
  );
}

import type { ChatMessage } from '@heartnote/domain/contracts/assistant';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Bubble } from '@/components/chat/Bubble';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { AvailabilityCapsule } from '@/components/perfume/AvailabilityCapsule';
import { PerfumeLine } from '@/components/perfume/PerfumeLine';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useReportReply } from '@/hooks/useAssistant';
import { usePerfume } from '@/hooks/useShelf';
import { useStore } from '@/hooks/useStores';
import { formatPrice } from '@/utils/format';

/** Its price and stock are today's, however old the reply. */
function Suggestion({ id }: { id: string }): ReactElement | null {
  const product = usePerfume(id).data;
  const { currency } = useStore(product?.storeId);
  if (!product || product.archived) return null;
  return (
    <Card onPress={() => router.push(`/product/${id}`)}>
      <PerfumeLine
        perfume={product}
        detail={[...product.notesHeart, ...product.notesBase].slice(0, 3).join(', ')}
      >
        <Text variant="strong" weight="bold" color="green">
          {formatPrice(product.price, currency)}
        </Text>
        <AvailabilityCapsule available={product.available} />
      </PerfumeLine>
    </Card>
  );
}

export function Reply({
  message: { id, text, productIds, reported },
}: {
  message: ChatMessage;
}): ReactElement {
  const [isReporting, setReporting] = useState(false);
  const close = (): void => setReporting(false);
  const report = useReportReply({ inline: true, onDone: close });
  const flag = !reported && (
    <IconButton
      look="plain"
      icon="flag-outline"
      label="Report this reply"
      onPress={() => setReporting(true)}
    />
  );
  return (
    <>
      <Bubble
        mine={false}
        text={text}
        beside={flag}
        footnote={reported ? 'Reported to the store' : undefined}
      />
      {productIds.map((productId) => (
        <Suggestion key={productId} id={productId} />
      ))}
      {isReporting && (
        <ChangeSheet
          title="Report this reply?"
          detail="The store's managers will see the reply, but not your name or what you asked."
          action={{ label: 'Report', look: 'danger', onPress: () => report.run(id) }}
          change={report}
          onClose={close}
        />
      )}
    </>
  );
}

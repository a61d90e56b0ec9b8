import type { StockRequest } from '@heartnote/domain/contracts/requests';
import { counted } from '@heartnote/domain/text';
import { formatRecent } from '@heartnote/domain/timeText';
import { router } from 'expo-router';
import { Fragment, type ReactElement, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { PerfumeLine } from '@/components/perfume/PerfumeLine';
import { Button } from '@/components/ui/Button';
import { Capsule } from '@/components/ui/Capsule';
import { Card, Divider } from '@/components/ui/Card';
import { CountTabs } from '@/components/ui/CountTile';
import { Prompt } from '@/components/ui/Prompt';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useDevice';
import { useEndRequest, useRequestQueue } from '@/hooks/useRequests';
import { useStore } from '@/hooks/useStores';
import { formatSize, shortName } from '@/utils/format';

type Wanted = [StockRequest, ...StockRequest[]];

function mostWantedFirst(requests: StockRequest[]): Wanted[] {
  const byProduct = new Map<string, Wanted>();
  for (const request of requests) {
    if (!byProduct.get(request.productId)?.push(request)) byProduct.set(request.productId, [request]);
  }
  return [...byProduct.values()].sort((a, b) => b.length - a.length);
}

function Requester({ request: { id, customer, note, createdAt } }: { request: StockRequest }): ReactElement {
  const end = useEndRequest(id, {});
  const when = formatRecent(createdAt, useStore().timezone, useNow());
  return (
    <Row role="group" aria-label={customer.name}>
      <Column grow>
        <Text variant="small" weight="semibold">
          {shortName(customer.name)} <Caption>· {when}</Caption>
        </Text>
        {note && <Caption>{note}</Caption>}
      </Column>
      <Button small look="dangerPlain" label="Close" busy={end.busy} onPress={() => end.run('close')} />
    </Row>
  );
}

function WantedCard({ requests }: { requests: Wanted }): ReactElement {
  const [{ product, productId, status }] = requests;
  return (
    <Card label={product.name}>
      <PerfumeLine perfume={product} detail={formatSize(product.sizeMl) ?? ''}>
        <Capsule label={counted(requests.length, 'request')} tone={status === 'open' ? 'caution' : 'good'} />
      </PerfumeLine>
      {requests.map((request) => (
        <Fragment key={request.id}>
          <Divider />
          <Requester request={request} />
        </Fragment>
      ))}
      {status === 'open' && (
        <Button
          small
          label="Restock"
          onPress={() => router.navigate(`/stock/${productId}`, { withAnchor: true })}
        />
      )}
    </Card>
  );
}

export default function RequestsQueue(): ReactElement {
  const queue = useRequestQueue();
  const [view, setView] = useState<'open' | 'notified'>('open');
  const withStatus = (wanted: string): StockRequest[] =>
    queue.data?.filter(({ status }) => status === wanted) ?? [];
  return (
    <Page back title="Requests queue">
      <Loaded read={queue} bones="cards">
        {() => (
          <LongList
            source={queue}
            header={
              <CountTabs
                labels={{ open: 'Waiting', notified: 'Told of a restock' }}
                countOf={(key) => withStatus(key).length}
                chosen={view}
                onChoose={setView}
              />
            }
            items={mostWantedFirst(withStatus(view))}
            keyOf={([{ productId }]) => productId}
            render={(requests) => <WantedCard requests={requests} />}
            empty={
              <Prompt
                icon="hand-right-outline"
                title="No requests here"
                detail="Shoppers can request a perfume that is out, and are told when you restock it."
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

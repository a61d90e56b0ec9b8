import type { SwapOffer } from '@heartnote/domain/contracts/swaps';
import { stepsOpenTo } from '@heartnote/domain/swaps';
import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { SwapCard } from '@/components/schedule/SwapCard';
import { CountTabs } from '@/components/ui/CountTile';
import { Prompt } from '@/components/ui/Prompt';
import { useSwaps } from '@/hooks/useSwaps';
import { idOf } from '@/utils/lists';

const VIEWS = { accepted: 'To approve', offered: 'With a colleague', settled: 'Settled' };
type View = keyof typeof VIEWS;

function viewOf({ status }: SwapOffer): View {
  return status === 'accepted' || status === 'offered' ? status : 'settled';
}

export default function SwapApprovals(): ReactElement {
  const swaps = useSwaps();
  const [view, setView] = useState<View>('accepted');
  const inView = (wanted: View): SwapOffer[] => swaps.data?.filter((offer) => viewOf(offer) === wanted) ?? [];
  return (
    <Page back title="Swap approvals">
      <Loaded read={swaps} bones="cards">
        {() => (
          <LongList
            source={swaps}
            header={
              <CountTabs
                labels={VIEWS}
                countOf={(key) => inView(key).length}
                chosen={view}
                onChoose={setView}
              />
            }
            items={inView(view)}
            keyOf={idOf}
            render={(offer) => (
              <SwapCard key={offer.id} offer={offer} steps={stepsOpenTo('manager', offer)} />
            )}
            empty={
              <Prompt
                icon="swap-horizontal"
                title="No swaps here"
                detail="When two people agree to swap shifts, it comes to you for approval."
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

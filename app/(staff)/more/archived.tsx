import type { Perfume } from '@heartnote/domain/contracts/catalogue';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { Page } from '@/components/layout/Page';
import { PerfumeLine } from '@/components/perfume/PerfumeLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Prompt } from '@/components/ui/Prompt';
import { useArchived, useArchiveProduct } from '@/hooks/useStockroom';
import { dotted, formatSize } from '@/utils/format';
import { idOf } from '@/utils/lists';

function ArchivedCard({ perfume }: { perfume: Perfume }): ReactElement {
  const archive = useArchiveProduct(perfume.id, {});
  return (
    <Card label={perfume.name}>
      <PerfumeLine perfume={perfume} detail={dotted(formatSize(perfume.sizeMl), perfume.family)}>
        <Button small look="tinted" label="Restore" busy={archive.busy} onPress={() => archive.run(false)} />
      </PerfumeLine>
    </Card>
  );
}

export default function ArchivedProducts(): ReactElement {
  const archived = useArchived();
  return (
    <Page back title="Archived products">
      <Loaded read={archived} bones="cards">
        {(perfumes) => (
          <LongList
            source={archived}
            items={perfumes}
            keyOf={idOf}
            render={(perfume) => <ArchivedCard key={perfume.id} perfume={perfume} />}
            empty={
              <Prompt
                icon="archive-outline"
                title="Nothing is archived"
                detail="To take a product out of the shop, edit it in Stock and archive it."
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

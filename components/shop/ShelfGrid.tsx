import type { Perfume } from '@heartnote/domain/contracts/catalogue';
import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { deadlineOf } from '@/components/holds/holdText';
import { Loaded } from '@/components/layout/Loaded';
import { LongList } from '@/components/layout/LongList';
import { PerfumeTile } from '@/components/perfume/PerfumeTile';
import { Banner } from '@/components/ui/Banner';
import { Prompt } from '@/components/ui/Prompt';
import { size } from '@/constants/theme';
import { useMyReservations } from '@/hooks/useReservations';
import { availableOf, useShelf } from '@/hooks/useShelf';
import { useStore } from '@/hooks/useStores';
import { shortName } from '@/utils/format';
import { idOf } from '@/utils/lists';

function ReadyBanner({ hold }: { hold: Reservation }): ReactElement {
  const { id, product, storeId } = hold;
  const deadline = deadlineOf(hold, useStore(storeId).timezone);
  return (
    <Banner
      icon="bag-check-outline"
      title={`${shortName(product.name)} is ready`}
      detail={`Pick up by ${deadline}`}
      onPress={() => router.push(`/reservation/${id}`)}
    />
  );
}

/** Memoised, so that a keystroke shows in the search field before the grid is redrawn. */
export const ShelfGrid = memo(function ShelfGrid({
  found,
  selection,
  onShowAll,
}: {
  found: Perfume[];
  selection: string;
  onShowAll: () => void;
}): ReactElement {
  const { id, currency } = useStore();
  const read = useShelf(id);
  const columns = useWindowDimensions().width < size.column ? 2 : 3;
  const ready = useMyReservations().data?.items.find(({ status }) => status === 'ready');
  return (
    <Loaded read={read} bones="tiles">
      {(shelf) => (
        <LongList
          source={read}
          items={found}
          selection={selection}
          keyOf={idOf}
          numColumns={columns}
          header={ready && <ReadyBanner hold={ready} />}
          render={(perfume) => (
            <PerfumeTile perfume={perfume} available={availableOf(shelf, perfume)} currency={currency} />
          )}
          empty={
            shelf.perfumes.length > 0 ? (
              <Prompt
                icon="search-outline"
                title="Nothing matches"
                detail="Try another word, or fewer filters."
                action={{ label: 'Show everything', onPress: onShowAll }}
              />
            ) : (
              <Prompt
                icon="storefront-outline"
                title="The shelves are being filled"
                detail="Perfumes appear here as soon as the store adds them."
              />
            )
          }
        />
      )}
    </Loaded>
  );
});

import type { ReactNode } from 'react';
import { Prompt } from '@/components/ui/Prompt';
import { Wordmark } from '@/components/ui/Wordmark';
import { useStores } from '@/hooks/useStores';
import { Loaded } from './Loaded';
import { Page } from './Page';

/** Holds a screen back until the stores are known, since prices and times are each store's own. */
export function NeedsStore({ children }: { children: ReactNode }): ReactNode {
  const stores = useStores();
  if (stores.data?.length) return children;
  const checkAgain = { label: 'Check again', onPress: () => void stores.refetch() };
  return (
    <Page title={<Wordmark />}>
      <Loaded read={stores} bones="tiles">
        {() => (
          <Prompt
            icon="storefront-outline"
            title="Not open yet"
            detail="The store is still being set up."
            action={checkAgain}
          />
        )}
      </Loaded>
    </Page>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Prompt } from '@/components/ui/Prompt';
import { Wordmark } from '@/components/ui/Wordmark';
import { useStores } from '@/hooks/useStores';
import { Loaded } from './Loaded';
import { Page } from './Page';

// Sign-in needs no store, and a navigator that mounted late would lose its place.
const SHOWN_AT_ONCE = /^(\(.*|stock|messages|more)$/;

function NeedsStore({ children }: { children: ReactNode }): ReactNode {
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

/** A navigator's `screenLayout`: holds screens back until the stores are known, since prices and times depend on them. */
export function withStore({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return SHOWN_AT_ONCE.test(route.name) ? children : <NeedsStore>{children}</NeedsStore>;
}

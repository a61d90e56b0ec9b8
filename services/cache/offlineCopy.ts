import { DAY } from '@heartnote/domain/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import type { Catalogue } from '@/api/catalogue';
import { inBackground, reportFault } from '../faults';
import { chunkedStorage } from './chunkedStorage';
import { queryClient, type Scope, SCOPES } from './queryClient';

/** Change this when the shape of a saved query changes; older copies are then dropped. */
const FORMAT = '1';
const KEPT_FOR = 30 * DAY;
/** Saving waits until the screen has shown the change. */
const SAVE_DELAY = 250;
/** A large catalogue takes a while to write, so it also waits for the first screen. */
const DELAY_PER_PRODUCT = 0.5;

/** Android gives an app 6 MB in all, and the clock queue must always find room. */
const MAX_BYTES: Record<Scope, number> = { catalogue: 3_300_000, public: 900_000, account: 1_100_000 };

/** Over the limit, other stores' catalogues go first, then the descriptions, and only then the catalogue. */
function withoutDescriptions(client: PersistedClient): PersistedClient | undefined {
  const [only, ...others] = client.clientState.queries;
  const catalogue = only?.queryKey[0] === 'catalogue' ? (only.state.data as Catalogue) : undefined;
  if (!only || others.length > 0 || !catalogue?.perfumes.some(({ description }) => description)) {
    return undefined;
  }

  const data: Catalogue = {
    etag: undefined,
    perfumes: catalogue.perfumes.map((it) => ({ ...it, description: '' })),
  };
  return {
    ...client,
    clientState: { mutations: [], queries: [{ ...only, state: { ...only.state, data } }] },
  };
}

function persisterFor(scope: Scope): Persister {
  return createAsyncStoragePersister({
    key: `heartnote.cache.${scope}`,
    storage: chunkedStorage(MAX_BYTES[scope]),
    throttleTime: SAVE_DELAY,
    retry(attempt) {
      if (attempt.errorCount === 1 && !(attempt.error instanceof RangeError)) reportFault(attempt.error);
      return withoutDescriptions(attempt.persistedClient) ?? removeOldestQuery(attempt);
    },
  });
}

// One for each scope, so that a sale does not write the whole catalogue again.
const persisters = {
  catalogue: persisterFor('catalogue'),
  public: persisterFor('public'),
  account: persisterFor('account'),
};

export function saveOfflineCopy(scope: Scope): Promise<void> {
  return persistQueryClientSave({
    queryClient,
    persister: persisters[scope],
    buster: FORMAT,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // Whatever its status: a failed refresh must not cost the copy from before it.
      shouldDehydrateQuery: ({ queryKey, meta, state }) =>
        queryKey[0] === scope && Boolean(meta?.offline && state.data),
    },
  });
}

export async function restoreOfflineCopy(): Promise<void> {
  const options = {
    queryClient,
    buster: FORMAT,
    maxAge: KEPT_FOR,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
  await Promise.all(
    SCOPES.map((scope) =>
      persistQueryClientRestore({ ...options, persister: persisters[scope] }).catch(reportFault),
    ),
  );
  await queryClient.invalidateQueries();
}

export function keepOfflineCopy(): void {
  const due = new Set<Scope>();
  // A refresh that finds nothing new gives the same catalogue, which is far too large to write again.
  const savedCatalogues = new WeakSet(
    queryClient.getQueriesData<Catalogue>({ queryKey: ['catalogue'] }).flatMap(([, data]) => data ?? []),
  );
  queryClient.getQueryCache().subscribe((event) => {
    const {
      meta,
      queryKey: [scope],
    } = event.query as Query;
    if (event.type !== 'updated' || event.action.type !== 'success' || !meta?.offline || due.has(scope)) {
      return;
    }
    const catalogue = scope === 'catalogue' ? (event.action.data as Catalogue) : undefined;
    if (catalogue && savedCatalogues.has(catalogue)) return;
    if (catalogue) savedCatalogues.add(catalogue);

    const delay = SAVE_DELAY + DELAY_PER_PRODUCT * (catalogue?.perfumes.length ?? 0);
    due.add(scope);
    setTimeout(() => due.delete(scope) && inBackground(saveOfflineCopy(scope)), delay);
  });
}

export async function forgetAccountData(): Promise<void> {
  queryClient.removeQueries({ queryKey: ['account'] });
  queryClient.getMutationCache().clear();
  // Saving the now empty scope also replaces any save that was still waiting its turn.
  await saveOfflineCopy('account');
}

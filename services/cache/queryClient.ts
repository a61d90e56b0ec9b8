import { MINUTE } from '@heartnote/domain/durations';
import type { Topic } from '@heartnote/domain/live';
import { type Query, QueryClient } from '@tanstack/react-query';
import { isFinal } from '@/api/errors';

/** The first part of every query key. `account` data is cleared at sign-out and when a role changes. */
export const SCOPES = ['catalogue', 'public', 'account'] as const;
export type Scope = (typeof SCOPES)[number];

export type Cause = Topic | 'stock';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Scope, ...unknown[]];
    queryMeta: {
      /** The live events after which this is read again. */
      refreshOn?: Cause[];
      /** Saved on the phone, unencrypted, so that it opens offline. */
      offline?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: MINUTE, retry: (failures, error) => failures < 1 && !isFinal(error) },
    // A change made offline fails at once, rather than waiting to surprise someone later.
    mutations: { networkMode: 'always' },
  },
});

const changedWhileFetching = new WeakSet<object>();

function refetch({ queryKey }: Pick<Query, 'queryKey'>): void {
  void queryClient.invalidateQueries({ queryKey, exact: true });
}

queryClient.getQueryCache().subscribe(({ query }) => {
  if (query.state.fetchStatus === 'idle' && changedWhileFetching.delete(query)) refetch(query);
});

/** A read already under way may predate the change, so it finishes and is then made once more. */
export function refreshWhere(predicate: (query: Query) => boolean): void {
  for (const query of queryClient.getQueryCache().findAll({ predicate })) {
    if (query.state.fetchStatus === 'fetching') changedWhileFetching.add(query);
    else refetch(query);
  }
}

export function dependsOn(causes: Cause[]): (query: Query) => boolean {
  return ({ meta }) => causes.some((cause) => meta?.refreshOn?.includes(cause));
}

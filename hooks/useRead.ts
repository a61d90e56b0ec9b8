import type { Paged } from '@heartnote/domain/contracts/fields';
import { type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Cause } from '@/services/cache/queryClient';

/** Server data as a screen needs it. */
export interface Read<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  /** Present while a list has older pages. */
  loadMore?: () => void;
}

interface ReadOptions {
  key: QueryKey;
  refreshOn?: Cause[];
  offline?: boolean;
  enabled?: boolean;
  /** Skips the comparison that keeps unchanged parts identical, for data too large to walk on each change. */
  large?: boolean;
}

interface SharedOptions {
  queryKey: QueryKey;
  enabled: boolean;
  meta: Pick<ReadOptions, 'refreshOn' | 'offline'>;
  gcTime?: number;
  structuralSharing: boolean;
}

function sharedOptions({ key, refreshOn, offline, enabled = true, large }: ReadOptions): SharedOptions {
  return {
    queryKey: key,
    enabled,
    meta: { refreshOn, offline },
    ...(offline && { gcTime: Infinity }),
    structuralSharing: !large,
  };
}

export function useRead<Data>(options: ReadOptions & { fetch: () => Promise<Data> }): Read<Data> {
  const { data, error, refetch } = useQuery<unknown>({ ...sharedOptions(options), queryFn: options.fetch });
  return { data: data as Data | undefined, error, refetch };
}

/** Gives the first page's other fields with the items of all pages so far. */
export function usePagedRead<Page extends Paged<unknown>>(
  options: ReadOptions & { fetch: (cursor: string | undefined) => Promise<Page>; oldestFirst?: boolean },
): Read<Page> {
  const { oldestFirst } = options;
  const {
    data: paged,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = useInfiniteQuery({
    ...sharedOptions(options),
    queryFn: ({ pageParam }) => options.fetch(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
  });
  const pages = paged?.pages;
  const data = useMemo(() => {
    const ordered = oldestFirst ? pages?.slice().reverse() : pages;
    return pages?.[0] && { ...pages[0], items: ordered?.flatMap(({ items }) => items) };
  }, [pages, oldestFirst]);
  return {
    data,
    error,
    refetch,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** One read that is ready when both are. */
export function both<First, Second>(first: Read<First>, second: Read<Second>): Read<[First, Second]> {
  return {
    data: first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

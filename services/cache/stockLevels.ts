import type { StockLevel } from '@heartnote/domain/contracts/catalogue';
import { call } from '@/api/client';
import { queryClient } from './queryClient';

export type Level = Omit<StockLevel, 'productId'>;
export type Levels = Partial<Record<string, Level>>;

export const STOCK_KEY = 'stock';

/** For each read under way, the events since it began, which its answer may not include. */
const reads = new Set<StockLevel[]>();

function withNewer(levels: Levels, news: StockLevel[]): Levels {
  const merged = { ...levels };
  for (const { productId, available, version, onHand, reserved } of news) {
    if (version > (merged[productId]?.version ?? -1)) {
      merged[productId] = { available, version, onHand, reserved };
    }
  }
  return merged;
}

export async function fetchLevels(storeId: string): Promise<Levels> {
  const heard: StockLevel[] = [];
  reads.add(heard);
  try {
    const { items } = await call('GET /stock', { query: { storeId } });
    return withNewer({}, items.concat(heard));
  } finally {
    reads.delete(heard);
  }
}

export function applyLevel(storeId: string, level: StockLevel): void {
  for (const heard of reads) heard.push(level);
  queryClient.setQueriesData<Levels>(
    { predicate: ({ queryKey }) => queryKey[1] === STOCK_KEY && queryKey[2] === storeId },
    (levels) => levels && withNewer(levels, [level]),
  );
}

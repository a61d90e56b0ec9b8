import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useDevice';
import type { Read } from '@/hooks/useRead';

export type Source = Pick<Read<unknown>, 'refetch' | 'loadMore'>;

export function useScrolling(
  source: Source | undefined,
): Pick<ScrollViewProps, 'refreshControl' | 'keyboardShouldPersistTaps' | 'tabIndex'> {
  const [isRefreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  function refresh(): void {
    setRefreshing(true);
    void source?.refetch().finally(() => setRefreshing(false));
  }
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: source && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refresh}
        tintColor={colors.green}
        colors={[colors.green]}
      />
    ),
  };
}

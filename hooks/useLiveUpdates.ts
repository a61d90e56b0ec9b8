import { useEffect } from 'react';
import { LiveConnection } from '@/services/live';
import { useUser } from '@/stores/account';
import { useIsInForeground, useIsOnline } from './useDevice';
import { useStoreIfLoaded } from './useStores';

/** Phones suspend sockets in the background, so it connects afresh, and refetches, on each return. */
export function useLiveUpdates(): void {
  const storeId = useStoreIfLoaded()?.id;
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!storeId || !isOnline || !isInForeground) return undefined;
    const connection = new LiveConnection(storeId);
    return () => connection.stop();
  }, [storeId, userId, isOnline, isInForeground]);
}

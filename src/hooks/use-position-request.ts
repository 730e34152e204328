import { useEffect, useState } from 'react';

import { useAppStore } from '@/hooks/use-app-store';
import { isAccessBlocked } from '@/stores/location-access-store';

export type PositionRequestStatus = 'locating' | 'located' | 'failed';

export type PositionRequest = { status: PositionRequestStatus; refresh: () => void };

/**
 * Requests a position on mount, on `refresh`, and when the user lifts a location block.
 * The position itself arrives in the position store.
 */
export function usePositionRequest({ isForced }: { isForced: boolean }): PositionRequest {
  const refreshFix = useAppStore('position', (state) => state.refreshFix);
  const isBlocked = useAppStore('locationAccess', ({ access }) => isAccessBlocked(access));
  const [refreshCount, setRefreshCount] = useState(0);
  const [result, setResult] = useState<{ requestKey: string; isLocated: boolean } | null>(null);
  const requestKey = `${refreshCount}:${isBlocked}`;
  const isRequestForced = isForced || refreshCount > 0;

  useEffect(() => {
    let isCurrentRequest = true;
    void refreshFix({ isForced: isRequestForced }).then((isLocated) => {
      if (isCurrentRequest) setResult({ requestKey, isLocated });
    });
    return () => {
      isCurrentRequest = false;
    };
  }, [refreshFix, isRequestForced, requestKey]);

  const settledStatus = result?.isLocated ? 'located' : 'failed';
  return {
    status: result?.requestKey === requestKey ? settledStatus : 'locating',
    refresh: () => setRefreshCount(refreshCount + 1),
  };
}

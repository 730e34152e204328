import { useEffect, useState } from 'react';

import { useServices } from '@/providers/services-provider';

const TICK_INTERVAL_MS = 5_000;

/** Epoch milliseconds, updated often enough that a fix on screen is seen to become stale. */
export function useNow(): number {
  const { isForeground } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    // Timers are suspended in the background.
    const unsubscribe = isForeground.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isForeground]);

  return nowMs;
}

import { useEffect } from 'react';

import { TRANSITION_MS } from '@/constants/motion';

/** Runs `preload` once the screen has appeared, and before a user can have tapped or typed. */
export function usePreload(preload: () => void): void {
  useEffect(() => {
    const timer = setTimeout(preload, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [preload]);
}

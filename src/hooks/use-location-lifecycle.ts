import { useEffect } from 'react';

import { useAppStore } from '@/hooks/use-app-store';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { isAccessGranted } from '@/stores/location-access-store';

const SWITCH_POLL_INTERVAL_MS = 2_000;

/** Rechecks the permission on each return to the app, and tracks only in the foreground. */
export function useLocationLifecycle(hasAcceptedTerms: boolean): void {
  const isForeground = useIsForeground();
  const checkAccess = useAppStore('locationAccess', (state) => state.checkAccess);
  const isGranted = useAppStore('locationAccess', (state) => isAccessGranted(state.access));
  const isSwitchedOff = useAppStore('locationAccess', (state) => state.access === 'switchedOff');
  const isTrackingEnabled = useAppStore('settings', (state) => state.trackingEnabled);
  const startTracking = useAppStore('position', (state) => state.startTracking);
  const shouldTrack = hasAcceptedTerms && isForeground && isGranted && isTrackingEnabled;

  useEffect(() => {
    if (isForeground) void checkAccess();
  }, [isForeground, checkAccess]);

  // Android's quick settings switch location on while the app stays in the foreground.
  useEffect(() => {
    if (!isForeground || !isSwitchedOff) return;
    const timer = setInterval(checkAccess, SWITCH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, isSwitchedOff, checkAccess]);

  useEffect(() => (shouldTrack ? startTracking() : undefined), [shouldTrack, startTracking]);
}

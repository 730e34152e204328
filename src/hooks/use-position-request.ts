import { useEffect, useState } from 'react';

import { useAppStore } from '@/hooks/use-app-store';
import type { PositionFix } from '@/lib/position-fix';
import { useStores } from '@/providers/services-provider';
import { isAccessGranted } from '@/stores/location-access-store';

export type PositionRequestStatus = 'locating' | 'located' | 'failed';

export type PositionRequest = { status: PositionRequestStatus; refresh: () => void };

/** Compared by identity: each new object starts a request. */
type Attempt = { isForced: boolean };

/** `fix` is the store's fix at the moment `attempt` ended. */
type Outcome = { attempt: Attempt; isLocated: boolean; fix: PositionFix | null };

function getStatus(
  attempt: Attempt,
  outcome: Outcome | null,
  fix: PositionFix | null,
): PositionRequestStatus {
  if (outcome?.attempt !== attempt) return 'locating';
  // A position that arrives after the timeout, or from tracking, supersedes the failure.
  const hasLateFix = fix !== null && fix !== outcome.fix;
  return outcome.isLocated || hasLateFix ? 'located' : 'failed';
}

/**
 * Requests a position on mount, on `refresh`, and when access is granted after a failure.
 * The position itself arrives in the position store.
 */
export function usePositionRequest({ isForced }: { isForced: boolean }): PositionRequest {
  const { position, locationAccess } = useStores();
  const fix = useAppStore('position', (state) => state.fix);
  const [attempt, setAttempt] = useState<Attempt>({ isForced });
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const status = getStatus(attempt, outcome, fix);

  useEffect(() => {
    let isCurrentAttempt = true;
    const { refreshFix } = position.getState();
    void refreshFix(attempt).then((isLocated) => {
      if (isCurrentAttempt) setOutcome({ attempt, isLocated, fix: position.getState().fix });
    });
    return () => {
      isCurrentAttempt = false;
    };
  }, [position, attempt]);

  useEffect(() => {
    if (status !== 'failed') return;
    return locationAccess.subscribe((state, previousState) => {
      const isNewlyGranted =
        isAccessGranted(state.access) && !isAccessGranted(previousState.access);
      if (isNewlyGranted) setAttempt({ isForced });
    });
  }, [locationAccess, status, isForced]);

  return { status, refresh: () => setAttempt({ isForced: true }) };
}

import { useEffect, useRef, useState } from 'react';

import { TRANSLATIONS } from '@/constants/translations';
import { useHandoffs } from '@/hooks/use-handoffs';
import { useLanguage } from '@/hooks/use-language';
import { isFixFresh } from '@/lib/position-fix';
import { buildSosMessage } from '@/lib/sos-message';
import { tryWithTimeout } from '@/lib/timeout';
import { useStores } from '@/providers/services-provider';

const POSITION_WAIT_MS = 5_000;

export type LocationShare = {
  isWaiting: boolean;
  startShare: () => Promise<void>;
  skipWait: () => void;
  cancelShare: () => void;
};

/** Shares the SOS text, after a short wait for a fresh fix when there is none. */
export function useLocationShare(): LocationShare {
  const { position, locationAccess } = useStores();
  const { shareText } = useHandoffs();
  const phrases = TRANSLATIONS[useLanguage()].sosMessage;
  const [isWaiting, setIsWaiting] = useState(false);
  // Aborted by a skip, a cancel or an unmount, so that the wait's end does not share again.
  const waitRef = useRef<AbortController | null>(null);

  useEffect(() => () => waitRef.current?.abort(), []);

  function cancelShare(): void {
    waitRef.current?.abort();
    setIsWaiting(false);
  }

  function shareNow(): void {
    cancelShare();
    void shareText(buildSosMessage(position.getState().fix, Date.now(), phrases));
  }

  async function startShare(): Promise<void> {
    const { fix, refreshFix } = position.getState();
    if (fix && isFixFresh(fix, Date.now())) return shareNow();

    const wait = new AbortController();
    waitRef.current?.abort();
    waitRef.current = wait;
    setIsWaiting(true);
    // Time spent reading the permission prompt is not waiting, and must not open a sheet under it.
    if (locationAccess.getState().access === 'undetermined') {
      await locationAccess.getState().requestAccess();
    }
    await tryWithTimeout(() => refreshFix({ isForced: false }), POSITION_WAIT_MS);
    if (!wait.signal.aborted) shareNow();
  }

  return { isWaiting, startShare, skipWait: shareNow, cancelShare };
}

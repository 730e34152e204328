import { Platform } from 'react-native';

import { useAppStore } from '@/hooks/use-app-store';
import type { Facility } from '@/lib/catalog';
import { buildDialerUrl, buildNavigationUrl } from '@/lib/links';
import { tryWithTimeout } from '@/lib/timeout';
import { useServices, useStores } from '@/providers/services-provider';
import type { HandoffFailure } from '@/stores/overlay-store';

const HANDOFF_TIMEOUT_MS = 4_000;

type Handoffs = {
  openDialer: (phoneNumber: string) => Promise<void>;
  openNavigation: (facility: Facility) => Promise<void>;
  openSettings: (page: 'app' | 'location') => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
};

/** Hands over to other apps. None of these rejects: each failure shows a way to continue. */
export function useHandoffs(): Handoffs {
  const { linking, share, clipboard } = useServices();
  const { overlay } = useStores();
  const setHandoffFailure = useAppStore('overlay', (state) => state.setHandoffFailure);
  const showToast = useAppStore('overlay', (state) => state.showToast);

  async function openUrl(url: string, failure: HandoffFailure): Promise<void> {
    const isOpened = await tryWithTimeout(async () => {
      await linking.openUrl(url);
      // The other app can still open after the timeout, as it does behind the iOS call prompt.
      if (overlay.getState().handoffFailure === failure) setHandoffFailure(null);
    }, HANDOFF_TIMEOUT_MS);
    if (!isOpened) setHandoffFailure(failure);
  }

  return {
    openDialer: (phoneNumber) =>
      openUrl(buildDialerUrl(phoneNumber), { target: 'dialer', phoneNumber }),

    openNavigation: (facility) =>
      openUrl(buildNavigationUrl(facility, Platform.OS), {
        target: 'navigation',
        coordinates: facility,
      }),

    openSettings: async (page) => {
      const open = page === 'app' ? linking.openAppSettings : linking.openLocationSettings;
      const isOpened = await tryWithTimeout(open, HANDOFF_TIMEOUT_MS);
      if (!isOpened) showToast('error', 'settingsNotOpened');
    },

    // No timeout: on iOS the promise stays pending for as long as the share sheet is open.
    shareText: (text) =>
      share.shareText(text).catch(() => setHandoffFailure({ target: 'share', text })),

    copyText: async (text) => {
      const isCopied = await tryWithTimeout(() => clipboard.copyText(text), HANDOFF_TIMEOUT_MS);
      if (isCopied) showToast('success', 'copied');
      else showToast('error', 'notCopied');
    },
  };
}

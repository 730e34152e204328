import { useHandoffs } from '@/hooks/use-handoffs';
import { useStores } from '@/providers/services-provider';
import { isAccessGranted } from '@/stores/location-access-store';

/** Opens the system page that can lift the current location block. */
export function useLocationSettings(): () => Promise<void> {
  const { locationAccess } = useStores();
  const { openSettings } = useHandoffs();

  return async () => {
    const { access, requestAccess } = locationAccess.getState();
    if (access === 'switchedOff') return openSettings('location');
    // Android still reports `blocked` after the user picks "Ask every time", and only a request
    // corrects that. When access really is blocked, the request returns without a prompt.
    if (access === 'blocked') await requestAccess();
    if (!isAccessGranted(locationAccess.getState().access)) await openSettings('app');
  };
}

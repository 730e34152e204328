import { useSaveSetting } from '@/hooks/use-save-setting';
import { useStores } from '@/providers/services-provider';

export function useTrackingToggle(): (isEnabled: boolean) => void {
  const { settings, locationAccess } = useStores();
  const saveSetting = useSaveSetting();

  return (isEnabled) => {
    settings.getState().closeTrackingOffer();
    saveSetting('trackingEnabled', isEnabled);
    if (isEnabled) void locationAccess.getState().ensureAccessRequested();
  };
}

import { useAppStore } from '@/hooks/use-app-store';
import type { Settings } from '@/stores/settings-store';

type SaveSetting = <Name extends keyof Settings>(name: Name, value: Settings[Name]) => void;

export function useSaveSetting(): SaveSetting {
  const saveSetting = useAppStore('settings', (state) => state.saveSetting);
  const showToast = useAppStore('overlay', (state) => state.showToast);
  return (name, value) => {
    saveSetting(name, value).catch(() => showToast('error', 'settingNotSaved'));
  };
}

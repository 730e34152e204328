import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAppStore } from '@/hooks/use-app-store';
import { useLocationSettings } from '@/hooks/use-location-settings';
import { isAccessBlocked } from '@/stores/location-access-store';

/** Shown only while a permission or the location switch prevents a new position. */
export function EnableLocationButton(): ReactElement | null {
  const { t } = useTranslation();
  const openLocationSettings = useLocationSettings();
  const isBlocked = useAppStore('locationAccess', ({ access }) => isAccessBlocked(access));
  if (!isBlocked) return null;

  return (
    <Button
      variant="secondary"
      label={t('locationProblem.turnOn')}
      onPress={openLocationSettings}
    />
  );
}

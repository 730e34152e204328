import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAppStore } from '@/hooks/use-app-store';
import { useLocationSettings } from '@/hooks/use-location-settings';
import { isLocationUnavailable } from '@/stores/location-access-store';

/** Shown only while a permission or the location switch prevents a new position. */
export function EnableLocationButton(): ReactElement | null {
  const { t } = useTranslation();
  const openLocationSettings = useLocationSettings();
  const { access, requestAccess } = useAppStore('locationAccess', (state) => state);
  if (!isLocationUnavailable(access)) return null;

  return (
    <Button
      variant="secondary"
      label={t('locationProblem.turnOn')}
      // An expired one-time permission on Android also reads as `denied`.
      onPress={access === 'denied' ? requestAccess : openLocationSettings}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EnableLocationButton } from '@/components/location/enable-location-button';
import { FixAgeNotice, LowAccuracyNotice } from '@/components/location/position-notices';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAppStore } from '@/hooks/use-app-store';
import { useNow } from '@/hooks/use-now';
import type { PositionRequest } from '@/hooks/use-position-request';
import { hasLowAccuracy, isFixFresh } from '@/lib/position-fix';
import { isLocationUnavailable } from '@/stores/location-access-store';

type Props = { request: PositionRequest };

export function SosPositionStatus({ request }: Props): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow();
  const fix = useAppStore('position', (state) => state.fix);
  const access = useAppStore('locationAccess', (state) => state.access);
  if (request.status === 'locating') return null;

  const needsRefresh = !fix || !isFixFresh(fix, nowMs) || hasLowAccuracy(fix);
  return (
    <>
      {fix && <FixAgeNotice fix={fix} requestStatus={request.status} />}
      {fix && <LowAccuracyNotice fix={fix} />}
      {!fix && <Notice icon="locationOff" tone="warning" body={t('sos.noPosition')} />}
      <EnableLocationButton />
      {!isLocationUnavailable(access) && needsRefresh && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('sos.refreshPosition')}
          onPress={request.refresh}
        />
      )}
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { StatusCard } from '@/components/ui/status-card';
import { useAppStore } from '@/hooks/use-app-store';
import { useLocationSettings } from '@/hooks/use-location-settings';
import { isLocationUnavailable, type UnavailableAccess } from '@/stores/location-access-store';

type UnavailableCardProps = { access: UnavailableAccess; children?: ReactNode };

export function LocationUnavailableCard({ access, children }: UnavailableCardProps): ReactElement {
  const { t } = useTranslation();
  const openLocationSettings = useLocationSettings();
  const requestAccess = useAppStore('locationAccess', (state) => state.requestAccess);
  const cause = access === 'switchedOff' ? 'switchedOff' : 'refused';

  return (
    <StatusCard
      icon="locationOff"
      tone="warning"
      title={t(`locationProblem.${cause}.title`)}
      body={t(`locationProblem.${cause}.body`)}
    >
      {access === 'denied' && <Button label={t('locationProblem.allow')} onPress={requestAccess} />}
      <Button
        variant={access === 'denied' ? 'secondary' : 'primary'}
        label={t('common.openSettings')}
        onPress={openLocationSettings}
      />
      {children}
    </StatusCard>
  );
}

type NoPositionCardProps = { onRetry: () => void };

/** Says why a request produced no position, and what to try. */
export function NoPositionCard({ onRetry }: NoPositionCardProps): ReactElement {
  const { t } = useTranslation();
  const access = useAppStore('locationAccess', (state) => state.access);
  if (isLocationUnavailable(access)) return <LocationUnavailableCard access={access} />;

  return (
    <StatusCard
      icon="positionUnknown"
      tone="warning"
      title={t('locationProblem.notFound.title')}
      body={t('locationProblem.notFound.body')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </StatusCard>
  );
}

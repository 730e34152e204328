import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { TextSections } from '@/components/ui/text-sections';
import { useAppStore } from '@/hooks/use-app-store';
import { useTrackingToggle } from '@/hooks/use-tracking-toggle';

export function TrackingOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const isOpen = useAppStore('settings', (state) => state.isTrackingOfferOpen);
  const closeOffer = useAppStore('settings', (state) => state.closeTrackingOffer);
  const setTracking = useTrackingToggle();
  if (!isOpen) return null;

  return (
    <Card>
      <TextSections
        sections={{ offer: { title: t('trackingOffer.title'), body: t('trackingOffer.body') } }}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          className="grow"
          label={t('trackingOffer.decline')}
          onPress={closeOffer}
        />
        <Button
          className="grow"
          label={t('trackingOffer.accept')}
          onPress={() => setTracking(true)}
        />
      </ButtonRow>
    </Card>
  );
}

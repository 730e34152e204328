import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareWaitSheet } from '@/components/sos/share-wait-sheet';
import { Button } from '@/components/ui/button';
import { useLocationShare } from '@/hooks/use-location-share';

export function ShareLocationButton(): ReactElement {
  const { t } = useTranslation();
  const share = useLocationShare();
  return (
    <>
      <Button icon="shareLocation" label={t('share.action')} onPress={share.startShare} />
      <ShareWaitSheet share={share} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { LocationShare } from '@/hooks/use-location-share';

type Props = { share: LocationShare };

export function ShareWaitSheet({ share }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!share.isWaiting) return null;
  return (
    <Sheet
      icon="shareLocation"
      tone="info"
      title={t('position.locating')}
      body={t('share.waitBody')}
      onClose={share.cancelShare}
    >
      <Button icon="share" label={t('share.skip')} onPress={share.skipWait} />
      <Button variant="secondary" label={t('common.cancel')} onPress={share.cancelShare} />
    </Sheet>
  );
}

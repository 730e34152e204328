import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareWaitSheet } from '@/components/sos/share-wait-sheet';
import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { useLocationShare } from '@/hooks/use-location-share';

export function ShareLocationLink(): ReactElement {
  const { t } = useTranslation();
  const share = useLocationShare();
  return (
    <>
      <RowCard>
        <LinkRow
          icon="shareLocation"
          tone="info"
          title={t('share.action')}
          subtitle={t('share.hint')}
          onPress={share.startShare}
        />
      </RowCard>
      <ShareWaitSheet share={share} />
    </>
  );
}

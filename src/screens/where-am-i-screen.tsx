import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoordinatesReadout } from '@/components/location/coordinates-readout';
import { EnableLocationButton } from '@/components/location/enable-location-button';
import { ItalianPhrases } from '@/components/location/italian-phrases';
import { LocatingNotice } from '@/components/location/locating-notice';
import { NoPositionCard } from '@/components/location/location-problem-card';
import { OtherHelpNumbers } from '@/components/location/other-help-numbers';
import { FixAgeNotice, LowAccuracyNotice } from '@/components/location/position-notices';
import { PositionStatusRow } from '@/components/location/position-status-row';
import { TownSearchLink } from '@/components/search/town-search-link';
import { RowCard } from '@/components/ui/card';
import { Footnote } from '@/components/ui/footnote';
import { Notice } from '@/components/ui/notice';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import { useAppStore } from '@/hooks/use-app-store';
import { useLanguage } from '@/hooks/use-language';
import { usePositionRequest } from '@/hooks/use-position-request';

export function WhereAmIScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, refresh } = usePositionRequest({ isForced: false });
  const fix = useAppStore('position', (state) => state.fix);
  const isLocating = status === 'locating';

  return (
    <ScreenLayout header={<TitleBar title={t('whereAmI.title')} />}>
      {fix && (
        <>
          <PositionStatusRow fix={fix} isLocating={isLocating} onRefresh={refresh} />
          <FixAgeNotice fix={fix} requestStatus={status} />
          <EnableLocationButton />
          <LowAccuracyNotice fix={fix} />
          <CoordinatesReadout fix={fix} />
          <Footnote text={t('whereAmI.readNote')} />
        </>
      )}
      {!fix && (
        <>
          <Notice icon="speak" tone="info" body={t('whereAmI.noPositionNote')} />
          {isLocating ? (
            <LocatingNotice hint={t('position.locatingHint')} />
          ) : (
            <NoPositionCard onRetry={refresh} />
          )}
          <RowCard>
            <TownSearchLink />
          </RowCard>
        </>
      )}
      {language !== 'it' && <ItalianPhrases fix={fix} />}
      <OtherHelpNumbers />
    </ScreenLayout>
  );
}

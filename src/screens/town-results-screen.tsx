import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NearestFacilityList } from '@/components/facilities/nearest-facility-list';
import { ResultsLayout } from '@/components/facilities/results-layout';
import { BorderNotice } from '@/components/location/position-notices';
import { Notice } from '@/components/ui/notice';
import { formatTownName } from '@/lib/towns';
import type { ScreenProps } from '@/navigation/routes';

export function TownResultsScreen({ route }: ScreenProps<'TownResults'>): ReactElement {
  const { t } = useTranslation();
  const { town } = route.params;
  return (
    <ResultsLayout title={t('results.town.title', { town: town.name })}>
      <Notice
        icon="pin"
        tone="info"
        title={t('results.town.noticeTitle', { town: formatTownName(town) })}
        body={t('results.town.noticeBody')}
      />
      <BorderNotice origin={town} />
      <NearestFacilityList origin={{ type: 'town', town }} />
    </ResultsLayout>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionResults } from '@/components/facilities/position-results';
import { ResultsLayout } from '@/components/facilities/results-layout';
import { ResultsSkeleton } from '@/components/facilities/results-skeleton';
import { LocatingNotice } from '@/components/location/locating-notice';
import { NoPositionCard } from '@/components/location/location-problem-card';
import { TownSearchLink } from '@/components/search/town-search-link';
import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Pulse } from '@/components/ui/skeleton';
import { useAppStore } from '@/hooks/use-app-store';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { usePositionRequest } from '@/hooks/use-position-request';
import { isFixFresh } from '@/lib/position-fix';
import { isAccessRefused } from '@/stores/location-access-store';

export function NearestResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatFixAge } = useFormat();
  const nowMs = useNow();
  const request = usePositionRequest({ isForced: false });
  const fix = useAppStore('position', (state) => state.fix);
  const isRefused = useAppStore('locationAccess', ({ access }) => isAccessRefused(access));
  const [isStaleFixAccepted, setIsStaleFixAccepted] = useState(false);

  const isLocating = request.status === 'locating';
  const isWaitOver = !isLocating || isStaleFixAccepted;

  function refreshList(): void {
    setIsStaleFixAccepted(true);
    request.refresh();
  }

  function renderContent(): ReactElement {
    if (fix && !isRefused && (isWaitOver || isFixFresh(fix, nowMs))) {
      return <PositionResults fix={fix} requestStatus={request.status} onRefresh={refreshList} />;
    }
    if (isRefused || !isLocating) {
      return (
        <>
          <NoPositionCard onRetry={request.refresh} />
          <RowCard>
            <TownSearchLink />
          </RowCard>
        </>
      );
    }
    return (
      <>
        <LocatingNotice hint={t('position.locatingHint')} />
        <RowCard>
          {fix && (
            <LinkRow
              icon="history"
              tone="warning"
              title={t('position.useLastKnown')}
              subtitle={formatFixAge(fix, nowMs)}
              onPress={() => setIsStaleFixAccepted(true)}
            />
          )}
          <TownSearchLink />
        </RowCard>
        <Pulse>
          <ResultsSkeleton />
        </Pulse>
      </>
    );
  }

  return <ResultsLayout title={t('results.title')}>{renderContent()}</ResultsLayout>;
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { NearestFacilityList } from '@/components/facilities/nearest-facility-list';
import { ResultsSkeleton } from '@/components/facilities/results-skeleton';
import { AbroadListNotice, AbroadSheet } from '@/components/location/abroad-notices';
import { EnableLocationButton } from '@/components/location/enable-location-button';
import {
  BorderNotice,
  FixAgeNotice,
  LowAccuracyNotice,
} from '@/components/location/position-notices';
import { PositionStatusRow } from '@/components/location/position-status-row';
import { TownSearchLink } from '@/components/search/town-search-link';
import { RowCard } from '@/components/ui/card';
import { useAppStore } from '@/hooks/use-app-store';
import { useNow } from '@/hooks/use-now';
import type { PositionRequestStatus } from '@/hooks/use-position-request';
import { useRouteText } from '@/hooks/use-route-text';
import { getAbroadCase } from '@/lib/abroad';
import { hasLowAccuracy, isFixFresh, type PositionFix } from '@/lib/position-fix';

type Props = { fix: PositionFix; requestStatus: PositionRequestStatus; onRefresh: () => void };

export function PositionResults({ fix, requestStatus, onRefresh }: Props): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const nowMs = useNow();
  const isLocating = requestStatus === 'locating';
  const routeText = useRouteText(fix, isLocating);
  const [isAbroadNoticeDismissed, setIsAbroadNoticeDismissed] = useState(false);
  const abroadCase = getAbroadCase(fix, nowMs);

  const offerTrackingOnce = useAppStore('settings', (state) => state.offerTrackingOnce);
  const isSuccessful = requestStatus === 'located' && abroadCase === null;
  useEffect(() => {
    if (isSuccessful) offerTrackingOnce();
  }, [isSuccessful, offerTrackingOnce]);

  if (abroadCase && !isAbroadNoticeDismissed) {
    return (
      <>
        <ResultsSkeleton />
        {isFocused && (
          <AbroadSheet
            abroadCase={abroadCase}
            onDismiss={() => setIsAbroadNoticeDismissed(true)}
            onLeave={() => navigation.goBack()}
          />
        )}
      </>
    );
  }

  const isPositionDoubtful = abroadCase !== null || hasLowAccuracy(fix) || !isFixFresh(fix, nowMs);
  return (
    <>
      <PositionStatusRow fix={fix} isLocating={isLocating} onRefresh={onRefresh} />
      {abroadCase && <AbroadListNotice abroadCase={abroadCase} />}
      <FixAgeNotice fix={fix} requestStatus={requestStatus} />
      <EnableLocationButton />
      <LowAccuracyNotice fix={fix} />
      <BorderNotice origin={fix} />
      <NearestFacilityList origin={{ type: 'fix', fix }} routeText={routeText} />
      {isPositionDoubtful && (
        <RowCard>
          <TownSearchLink />
        </RowCard>
      )}
    </>
  );
}

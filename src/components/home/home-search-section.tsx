import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchPromptCard } from '@/components/home/search-prompt-card';
import { TrackedFacilityCard } from '@/components/home/tracked-facility-card';
import { AbroadCard } from '@/components/location/abroad-notices';
import { LocationUnavailableCard } from '@/components/location/location-problem-card';
import { TownSearchLink } from '@/components/search/town-search-link';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { useAppStore } from '@/hooks/use-app-store';
import { useNow } from '@/hooks/use-now';
import { getAbroadCase } from '@/lib/abroad';
import type { PositionFix } from '@/lib/position-fix';
import { isLocationUnavailable, isAccessRefused } from '@/stores/location-access-store';

type Props = { freshFix: PositionFix | null };

export function HomeSearchSection({ freshFix }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const access = useAppStore('locationAccess', (state) => state.access);
  const hasFix = useAppStore('position', (state) => state.fix !== null);
  const isTrackingEnabled = useAppStore('settings', (state) => state.trackingEnabled);
  const openResults = (): void => navigation.navigate('NearestResults');

  if (isLocationUnavailable(access)) {
    return (
      <>
        <LocationUnavailableCard access={access}>
          <Button
            variant="secondary"
            icon="nearby"
            label={t('home.findNearest')}
            // With location merely switched off, the last known position still gives an answer.
            isDisabled={isAccessRefused(access) || !hasFix}
            onPress={openResults}
          />
        </LocationUnavailableCard>
        <RowCard>
          <TownSearchLink />
        </RowCard>
      </>
    );
  }
  if (!isTrackingEnabled || freshFix === null) return <SearchPromptCard onSearch={openResults} />;

  const abroadCase = getAbroadCase(freshFix, nowMs);
  if (abroadCase) return <AbroadCard abroadCase={abroadCase} onSearch={openResults} />;
  return <TrackedFacilityCard fix={freshFix} onSearch={openResults} />;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFacilityTags } from '@/components/facilities/get-facility-tags';
import { PrimaryFacilityCard } from '@/components/facilities/primary-facility-card';
import { BorderNotice } from '@/components/location/position-notices';
import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { useFormat } from '@/hooks/use-format';
import { useAnnouncement } from '@/hooks/use-screen-reader';
import { getPrimaryReason } from '@/lib/facility-labels';
import { findNearestFacilities } from '@/lib/facility-search';
import type { PositionFix } from '@/lib/position-fix';

type Props = { fix: PositionFix; onSearch: () => void };

export function TrackedFacilityCard({ fix, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatKm } = useFormat();
  const { nearestMatches, primaryMatch } = findNearestFacilities(fix);
  const closerMatch = nearestMatches.find(({ distanceKm }) => distanceKm < primaryMatch.distanceKm);
  const heading = closerMatch
    ? t(`results.primary.${getPrimaryReason(primaryMatch, [closerMatch])}`)
    : t('home.nearestNow');
  useAnnouncement(`${heading}: ${primaryMatch.facility.name}`);

  function openDetail(): void {
    navigation.navigate('FacilityDetail', {
      facility: primaryMatch.facility,
      search: { origin: { type: 'fix', fix }, match: primaryMatch },
    });
  }

  return (
    <>
      <BorderNotice origin={fix} />
      <PrimaryFacilityCard match={primaryMatch} heading={heading} onOpen={openDetail}>
        {closerMatch && (
          <Typography variant="secondary" color="hero-muted-foreground">
            {t('home.closerFacility', {
              name: closerMatch.facility.name,
              distance: formatKm(closerMatch.distanceKm),
              limits: getFacilityTags(closerMatch, t)
                .map(({ label }) => label)
                .join(', '),
            })}
          </Typography>
        )}
        <Button variant="heroSecondary" label={t('home.findNearest')} onPress={onSearch} />
      </PrimaryFacilityCard>
    </>
  );
}

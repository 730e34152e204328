import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FacilityRow } from '@/components/facilities/facility-row';
import { PrimaryFacilityCard } from '@/components/facilities/primary-facility-card';
import { RowCard } from '@/components/ui/card';
import { Footnote } from '@/components/ui/footnote';
import { GroupHeading } from '@/components/ui/group-heading';
import { LinkRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { useAnnouncement } from '@/hooks/use-screen-reader';
import { getPrimaryReason } from '@/lib/facility-labels';
import {
  findDedicatedMatches,
  findNearestFacilities,
  type FacilityMatch,
} from '@/lib/facility-search';
import type { SearchOrigin } from '@/navigation/routes';

/** This many rows can push the primary facility's card off a small screen, so a link leads the list. */
const MIN_OBSCURING_ROW_COUNT = 3;

type Props = {
  origin: SearchOrigin;
  /** The road estimate, which belongs to rank 1 whether or not that is the primary facility. */
  routeText?: string | null;
};

export function NearestFacilityList({ origin, routeText }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormat();
  const navigation = useNavigation();
  const coordinates = origin.type === 'fix' ? origin.fix : origin.town;
  const { nearestMatches, primaryMatch } = findNearestFacilities(coordinates);
  const dedicatedMatches = findDedicatedMatches(coordinates, [...nearestMatches, primaryMatch]);

  const primaryIndex = nearestMatches.findIndex(
    ({ facility }) => facility.id === primaryMatch.facility.id,
  );
  const isPrimaryListed = primaryIndex !== -1;
  const closerMatches = isPrimaryListed ? nearestMatches.slice(0, primaryIndex) : nearestMatches;
  const fartherMatches = isPrimaryListed ? nearestMatches.slice(primaryIndex + 1) : [];
  const reason = t(`results.primary.${getPrimaryReason(primaryMatch, closerMatches)}`);
  useAnnouncement(`${reason}: ${primaryMatch.facility.name}`);

  function openDetail(match: FacilityMatch): void {
    navigation.navigate('FacilityDetail', { facility: match.facility, search: { origin, match } });
  }

  function renderRow(match: FacilityMatch): ReactElement {
    const index = nearestMatches.indexOf(match);
    return (
      <FacilityRow
        key={match.facility.id}
        match={match}
        rank={index === -1 ? undefined : index + 1}
        routeText={index === 0 ? routeText : null}
        onPress={() => openDetail(match)}
      />
    );
  }

  return (
    <>
      {closerMatches.length >= MIN_OBSCURING_ROW_COUNT && (
        <RowCard>
          <LinkRow
            icon="go"
            tone="success"
            title={reason}
            subtitle={`${primaryMatch.facility.name} · ${formatKm(primaryMatch.distanceKm)}`}
            onPress={() => openDetail(primaryMatch)}
          />
        </RowCard>
      )}
      <RowCard>{closerMatches.map(renderRow)}</RowCard>
      {!isPrimaryListed && <GroupHeading title={t('results.beyondList')} />}
      <PrimaryFacilityCard
        match={primaryMatch}
        heading={isPrimaryListed ? `${primaryIndex + 1} · ${reason}` : reason}
        routeText={primaryIndex === 0 ? routeText : null}
        onOpen={() => openDetail(primaryMatch)}
      />
      <RowCard>{fartherMatches.map(renderRow)}</RowCard>
      <Footnote text={t('results.distanceNote')} />
      {dedicatedMatches.length > 0 && (
        <>
          <GroupHeading title={t('results.dedicated.title')} />
          <RowCard>{dedicatedMatches.map(renderRow)}</RowCard>
          <Footnote text={t('results.dedicated.note')} />
        </>
      )}
    </>
  );
}

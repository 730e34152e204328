import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogDateRow } from '@/components/facilities/catalog-date-row';
import { FacilitySummaryCard } from '@/components/facilities/facility-summary-card';
import { AbroadListNotice } from '@/components/location/abroad-notices';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { RowCard } from '@/components/ui/card';
import { Footnote } from '@/components/ui/footnote';
import { IconButton } from '@/components/ui/icon-button';
import { InfoRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TitleBar } from '@/components/ui/title-bar';
import { useHandoffs } from '@/hooks/use-handoffs';
import { useNow } from '@/hooks/use-now';
import { getAbroadCase } from '@/lib/abroad';
import { formatCoordinates } from '@/lib/coordinates';
import { buildFacilityShareText, formatLocality, getFacilityLimit } from '@/lib/facility-labels';
import type { ScreenProps } from '@/navigation/routes';

export function FacilityDetailScreen({ route }: ScreenProps<'FacilityDetail'>): ReactElement {
  const { t } = useTranslation();
  const { openNavigation, shareText, copyText } = useHandoffs();
  const nowMs = useNow();
  const { facility, search } = route.params;
  const limit = getFacilityLimit(facility);
  const isAcrossWater = search?.match.isAcrossWater ?? false;
  const abroadCase = search?.origin.type === 'fix' ? getAbroadCase(search.origin.fix, nowMs) : null;
  const coordinates = formatCoordinates(facility);

  const footer = (
    <ButtonRow>
      <Button
        variant={isAcrossWater ? 'secondary' : 'primary'}
        className="min-w-24 grow"
        icon="go"
        label={t('facility.go')}
        spokenLabel={t('facility.goTo', { name: facility.name })}
        onPress={() => openNavigation(facility)}
      />
      <Button
        variant="secondary"
        className="grow"
        icon="share"
        label={t('detail.share')}
        onPress={() => shareText(buildFacilityShareText(facility))}
      />
    </ButtonRow>
  );

  return (
    <ScreenLayout
      isFooterAlwaysPinned
      header={<TitleBar title={t('detail.title')} />}
      footer={footer}
    >
      <FacilitySummaryCard facility={facility} search={search} />
      {abroadCase && <AbroadListNotice abroadCase={abroadCase} />}
      {isAcrossWater && (
        <Notice
          icon="water"
          tone="danger"
          title={`${t('facility.acrossWater')}.`}
          body={t('facility.noRoad')}
        />
      )}
      {limit && (
        <Notice
          icon="warning"
          tone="warning"
          title={`${t(`facility.limits.${limit}`)}.`}
          body={t(limit === 'first_aid' ? 'detail.firstAidNote' : 'detail.limitNote')}
        />
      )}
      <RowCard>
        <InfoRow
          icon="pin"
          title={facility.address || t('detail.noAddress')}
          subtitle={`${formatLocality(facility)}, ${facility.region}`}
        />
        <InfoRow
          icon="compass"
          title={coordinates}
          subtitle={t('detail.coordinates')}
          action={
            <IconButton
              icon="copy"
              label={t('common.copyCoordinates')}
              onPress={() => copyText(coordinates)}
            />
          }
        />
        <CatalogDateRow />
      </RowCard>
      {facility.positionPrecision === 'approximate' && (
        <Notice
          icon="positionUnknown"
          tone="info"
          title={t('detail.approximate.title')}
          body={t('detail.approximate.body')}
        />
      )}
      <Footnote text={t('detail.disclaimer')} />
    </ScreenLayout>
  );
}

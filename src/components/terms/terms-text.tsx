import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RowCard } from '@/components/ui/card';
import { InfoRow } from '@/components/ui/list-row';
import { TextSections } from '@/components/ui/text-sections';
import { Typography } from '@/components/ui/typography';
import { TERMS_VERSION } from '@/constants/terms';

export function TermsText(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowCard>
        <InfoRow
          icon="globe"
          tone="success"
          title={t('terms.italyOnly.title')}
          subtitle={t('terms.italyOnly.body')}
        />
        <InfoRow
          icon="emergency"
          tone="danger"
          title={t('terms.notAService.title')}
          subtitle={t('terms.notAService.body')}
        />
      </RowCard>
      <Card>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Typography role="heading" variant="header" className="max-w-full">
            {t('terms.title')}
          </Typography>
          <Typography variant="secondary" color="muted-foreground">
            {t('common.version', { version: TERMS_VERSION })}
          </Typography>
        </View>
        <TextSections sections={t('terms.sections', { returnObjects: true })} />
      </Card>
      <Card>
        <Typography role="heading" variant="header">
          {t('privacy.title')}
        </Typography>
        <TextSections sections={t('privacy.sections', { returnObjects: true })} />
      </Card>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { GroupHeading } from '@/components/ui/group-heading';
import { Typography } from '@/components/ui/typography';
import { TRANSLATIONS } from '@/constants/translations';
import { useNow } from '@/hooks/use-now';
import { formatCoordinates } from '@/lib/coordinates';
import { isFixFresh, type PositionFix } from '@/lib/position-fix';

type Props = { fix: PositionFix | null };

export function ItalianPhrases({ fix }: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const coordinatesId = fix && isFixFresh(fix, nowMs) ? 'coordinates' : 'lastCoordinates';
  const phrases = [
    { id: 'ambulance', suffix: '' },
    fix
      ? ({ id: coordinatesId, suffix: ` ${formatCoordinates(fix)}` } as const)
      : ({ id: 'lost', suffix: '' } as const),
    { id: 'noItalian', suffix: '' },
  ] as const;

  return (
    <>
      <GroupHeading title={t('whereAmI.phrasesTitle')} />
      <RowCard>
        {phrases.map(({ id, suffix }) => (
          <View key={id} className="gap-0.5 py-3">
            <Typography variant="rowTitle" accessibilityLanguage="it">
              {TRANSLATIONS.it.whereAmI.phrases[id] + suffix}
            </Typography>
            <Typography variant="secondary" color="muted-foreground">
              {t(`whereAmI.phrases.${id}`) + suffix}
            </Typography>
          </View>
        ))}
      </RowCard>
    </>
  );
}

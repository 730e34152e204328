import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { StatusCard } from '@/components/ui/status-card';
import type { AbroadCase } from '@/lib/abroad';

type Props = { abroadCase: AbroadCase };

export function AbroadSheet({
  abroadCase,
  onDismiss,
  onLeave,
}: Props & { onDismiss: () => void; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  // Rome's emergency rooms are the Vatican's nearest.
  const isListUseful = abroadCase === 'vaticanCity';
  return (
    <Sheet
      isBlocking
      icon="globe"
      tone="warning"
      title={t(`abroad.${abroadCase}.title`)}
      body={t(`abroad.${abroadCase}.body`)}
      callLabel={t('abroad.call')}
      onClose={onLeave}
    >
      <Button
        variant={isListUseful ? 'primary' : 'secondary'}
        label={t('abroad.dismiss')}
        onPress={onDismiss}
      />
    </Sheet>
  );
}

export function AbroadListNotice({ abroadCase }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="globe"
      tone="warning"
      title={t('abroad.listLabel')}
      body={t(`abroad.${abroadCase}.listNote`)}
    />
  );
}

export function AbroadCard({
  abroadCase,
  onSearch,
}: Props & { onSearch: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusCard
      icon="globe"
      tone="warning"
      title={t(`abroad.${abroadCase}.title`)}
      body={t(`abroad.${abroadCase}.body`)}
    >
      <Button variant="secondary" icon="nearby" label={t('home.findNearest')} onPress={onSearch} />
    </StatusCard>
  );
}

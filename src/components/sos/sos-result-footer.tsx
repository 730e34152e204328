import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { SosFlow } from '@/hooks/use-sos-flow';

type Props = { flow: SosFlow; isCancelled: boolean };

export function SosResultFooter({ flow, isCancelled }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (flow.hasBetterFix) {
    return <Button icon="send" label={t('sos.followUp.action')} onPress={flow.sendToRecipients} />;
  }
  return (
    <ButtonRow>
      <Button
        variant={isCancelled ? 'primary' : 'secondary'}
        className="grow"
        label={t(isCancelled ? 'common.retry' : 'sos.sendAgain')}
        onPress={flow.returnToPreview}
      />
      <Button
        variant={isCancelled ? 'secondary' : 'primary'}
        className="min-w-24 grow"
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
    </ButtonRow>
  );
}

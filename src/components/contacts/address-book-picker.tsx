import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useContactPicker } from '@/hooks/use-contact-picker';
import { useHandoffs } from '@/hooks/use-handoffs';
import { spellDigits } from '@/lib/spoken-text';

type Props = { onPick: (name: string, phone: string) => void };

export function AddressBookPicker({ onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useHandoffs();
  const { state, openPicker, chooseNumber, cancelChoice } = useContactPicker(onPick);

  return (
    <>
      <RowCard>
        <LinkRow icon="addressBook" tone="accent" title={t('picker.open')} onPress={openPicker} />
      </RowCard>
      {state.status !== 'idle' && state.status !== 'choosingNumber' && (
        <Notice icon="warning" tone="warning" body={t(`picker.${state.status}`)} />
      )}
      {state.status === 'denied' && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => openSettings('app')}
        />
      )}
      {state.status === 'choosingNumber' && (
        <Sheet
          icon="addressBook"
          tone="accent"
          title={t('picker.choice.title')}
          body={t('picker.choice.body', { name: state.name })}
          onClose={cancelChoice}
        >
          <View>
            {state.numbers.map(({ text, lineType }) => (
              <LinkRow
                key={text}
                icon={lineType === 'mobile' ? 'device' : 'call'}
                tone={lineType === 'mobile' ? 'success' : 'neutral'}
                title={text}
                subtitle={t(`phone.lineTypes.${lineType}`)}
                spokenTitle={spellDigits(text)}
                onPress={() => chooseNumber(state.name, text)}
              />
            ))}
          </View>
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelChoice} />
        </Sheet>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { GroupHeading } from '@/components/ui/group-heading';
import { LinkRow } from '@/components/ui/list-row';
import { OTHER_HELP_NUMBERS } from '@/constants/emergency-numbers';
import { useHandoffs } from '@/hooks/use-handoffs';
import { spellDigits } from '@/lib/spoken-text';

const TONES_BY_ID = { ambulance: 'danger', nonUrgent: 'success', deaf: 'info' } as const;

export function OtherHelpNumbers(): ReactElement {
  const { t } = useTranslation();
  const { openDialer } = useHandoffs();
  return (
    <>
      <GroupHeading title={t('whereAmI.numbersTitle')} />
      <RowCard>
        {OTHER_HELP_NUMBERS.map(({ id, phoneNumber }) => (
          <LinkRow
            key={id}
            icon={id}
            tone={TONES_BY_ID[id]}
            title={phoneNumber}
            subtitle={t(`whereAmI.numbers.${id}`)}
            spokenTitle={t('common.callName', { name: spellDigits(phoneNumber) })}
            trailingIcon="call"
            onPress={() => openDialer(phoneNumber)}
          />
        ))}
      </RowCard>
    </>
  );
}

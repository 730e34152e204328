import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { Footnote } from '@/components/ui/footnote';
import { InfoRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { OptionCard } from '@/components/ui/option-card';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { useLanguage } from '@/hooks/use-language';
import { getCountryName } from '@/lib/country-name';
import { formatPhoneNumber, parsePhoneInput, type PhoneReading } from '@/lib/phone-number';
import { selectReading } from '@/lib/sos-contact';
import { spellDigits } from '@/lib/spoken-text';

type Props = { phone: string; chosenNumber: string | null; onChoose: (e164: string) => void };

/** Shows the number that will be saved, and offers a choice when the digits have two readings. */
export function PhoneReadings({ phone, chosenNumber, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const input = parsePhoneInput(phone, useDeviceLocale().regionCode);
  if (input.status === 'invalid') return null;
  const selectedReading = selectReading(input, chosenNumber);

  function describeReading(reading: PhoneReading): {
    title: string;
    spokenTitle: string;
    subtitle: string;
  } {
    const country = reading.countryCode && getCountryName(reading.countryCode, language);
    const lineType = t(`phone.lineTypes.${reading.lineType}`);
    return {
      title: formatPhoneNumber(reading.e164),
      spokenTitle: spellDigits(reading.e164),
      subtitle: [country, lineType].filter(Boolean).join(' · '),
    };
  }

  return (
    <>
      {input.readings.length === 1 && selectedReading ? (
        <RowCard>
          <InfoRow icon="globe" tone="success" {...describeReading(selectedReading)} />
        </RowCard>
      ) : (
        <View role="radiogroup" aria-label={t('phone.whichCountry')} className="gap-2">
          <Footnote text={t('phone.whichCountry')} />
          {input.readings.map((reading) => (
            <OptionCard
              key={reading.e164}
              {...describeReading(reading)}
              isSelected={reading === selectedReading}
              onSelect={() => onChoose(reading.e164)}
            />
          ))}
        </View>
      )}
      {selectedReading?.lineType === 'landline' && (
        <Notice icon="warning" tone="warning" body={t('phone.landlineNote')} />
      )}
    </>
  );
}

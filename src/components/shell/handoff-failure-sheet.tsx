import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Typography } from '@/components/ui/typography';
import { EMERGENCY_NUMBER } from '@/constants/emergency-numbers';
import { useAppStore } from '@/hooks/use-app-store';
import { useHandoffs } from '@/hooks/use-handoffs';
import { formatCoordinates } from '@/lib/coordinates';
import { formatPhoneNumber } from '@/lib/phone-number';
import { spellDigits } from '@/lib/spoken-text';
import type { HandoffFailure } from '@/stores/overlay-store';

const APPEARANCES = {
  dialer: { icon: 'call', variant: 'headline' },
  navigation: { icon: 'go', variant: 'title' },
  share: { icon: 'share', variant: 'secondary' },
} as const;

function getFallbackText(failure: HandoffFailure): string {
  switch (failure.target) {
    case 'dialer':
      return formatPhoneNumber(failure.phoneNumber);
    case 'navigation':
      return formatCoordinates(failure.coordinates);
    case 'share':
      return failure.text;
  }
}

/** Shows the number, coordinates or text that another app should have received. */
export function HandoffFailureSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { copyText } = useHandoffs();
  const failure = useAppStore('overlay', (state) => state.handoffFailure);
  const setHandoffFailure = useAppStore('overlay', (state) => state.setHandoffFailure);
  if (failure === null) return null;

  const { target } = failure;
  const text = getFallbackText(failure);
  const closeSheet = (): void => setHandoffFailure(null);

  return (
    <Sheet
      icon={APPEARANCES[target].icon}
      tone="warning"
      title={t(`handoff.${target}.title`)}
      body={t(`handoff.${target}.body`)}
      onClose={closeSheet}
      highlight={
        <View className="rounded-control bg-background px-4 py-5">
          <Typography
            selectable
            variant={text === EMERGENCY_NUMBER ? 'numeral' : APPEARANCES[target].variant}
            aria-label={target === 'dialer' ? spellDigits(text) : undefined}
            className={target === 'share' ? '' : 'text-center'}
          >
            {text}
          </Typography>
        </View>
      }
    >
      {target !== 'dialer' && (
        <Button icon="copy" label={t(`handoff.${target}.copy`)} onPress={() => copyText(text)} />
      )}
      <Button variant="secondary" label={t('common.close')} onPress={closeSheet} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EMERGENCY_NUMBER } from '@/constants/emergency-numbers';
import { useHandoffs } from '@/hooks/use-handoffs';

const MIN_BOTTOM_PADDING_PX = 16;

type Props = { label?: string };

export function EmergencyCallButton({ label }: Props): ReactElement {
  const { t } = useTranslation();
  const { openDialer } = useHandoffs();
  return (
    <Button
      variant="emergency"
      icon="call"
      label={label ?? t('call.button')}
      onPress={() => openDialer(EMERGENCY_NUMBER)}
    />
  );
}

export function EmergencyCallBar({ label }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="px-5 pt-2.5"
      style={{ paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING_PX) }}
    >
      <EmergencyCallButton label={label} />
    </View>
  );
}

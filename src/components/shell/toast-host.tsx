import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import { TRANSITION_MS } from '@/constants/motion';
import { useAppStore } from '@/hooks/use-app-store';
import { useAnnouncement } from '@/hooks/use-screen-reader';

const DURATIONS_MS = { success: 2_500, error: 7_000 };

export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const toast = useAppStore('overlay', (state) => state.toast);
  const clearToast = useAppStore('overlay', (state) => state.clearToast);
  const message = toast && t(`toast.${toast.messageKey}`);
  useAnnouncement(message);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(clearToast, DURATIONS_MS[toast.type]);
    return () => clearTimeout(timer);
  }, [toast, clearToast]);

  if (toast === null) return null;
  return (
    <View className="absolute inset-x-5" style={{ top: top + 8, pointerEvents: 'none' }}>
      <Animated.View entering={FadeInUp.duration(TRANSITION_MS)}>
        <View className="min-h-12 flex-row items-center gap-2.5 rounded-control bg-foreground px-4 py-3">
          <Icon name={toast.type} size={20} color="background" />
          <Typography variant="label" color="background" className="flex-1">
            {message}
          </Typography>
        </View>
      </Animated.View>
    </View>
  );
}

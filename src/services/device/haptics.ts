import * as Haptics from 'expo-haptics';

import type { Services } from '@/services/types';

export const hapticsService: Services['haptics'] = {
  playConfirmation: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

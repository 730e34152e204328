import { AppState, Dimensions } from 'react-native';

import type { SystemValue } from '@/services/types';

export const isForeground: SystemValue<boolean> = {
  // iOS is `inactive` under a system prompt. Android has no such state: its permission prompt
  // pauses the activity, which React Native reports as `background`.
  getValue: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export const fontScale: SystemValue<number> = {
  getValue: () => Dimensions.get('window').fontScale,

  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '@/services/types';

export const screenReaderService: ScreenReaderService = {
  // Without `queue`, VoiceOver cuts off what it is reading, such as a title that just got focus.
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};

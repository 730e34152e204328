import { AccessibilityInfo, type HostInstance } from 'react-native';

import { screenReaderService } from '@/services/device/screen-reader';

it('queues an announcement behind current speech', () => {
  screenReaderService.announce('Contact saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Contact saved',
    { queue: true },
  );
});

it('moves focus to the element', () => {
  const element = {} as HostInstance;

  screenReaderService.moveFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});

import * as Haptics from 'expo-haptics';

import { hapticsService } from '@/services/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it("confirms with the system's success pattern", async () => {
  await hapticsService.playConfirmation();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

import * as SMS from 'expo-sms';

import type { SmsService } from '@/services/types';

export const smsService: SmsService = {
  // Reports only the hardware on Android: `openComposer` can still reject.
  isAvailable: () => SMS.isAvailableAsync(),

  async openComposer(recipients, body) {
    const { result } = await SMS.sendSMSAsync(recipients, body);
    return result;
  },
};

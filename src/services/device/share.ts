import { Share } from 'react-native';

import type { Services } from '@/services/types';

export const shareService: Services['share'] = {
  // Android drops `url`, and reports success as soon as the sheet opens, so the result is unused.
  async shareText(text) {
    await Share.share({ message: text });
  },
};

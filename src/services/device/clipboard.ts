import * as Clipboard from 'expo-clipboard';

import type { Services } from '@/services/types';

export const clipboardService: Services['clipboard'] = {
  async copyText(text) {
    const isCopied = await Clipboard.setStringAsync(text);
    if (!isCopied) throw new Error('Clipboard.setStringAsync returned false');
  },
};

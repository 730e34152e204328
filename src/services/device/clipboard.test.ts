import * as Clipboard from 'expo-clipboard';

import { clipboardService } from '@/services/device/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const setStringAsync = jest.mocked(Clipboard.setStringAsync);

it('writes the text', async () => {
  setStringAsync.mockResolvedValue(true);

  await clipboardService.copyText('45.46420, 9.19000');

  expect(setStringAsync).toHaveBeenLastCalledWith('45.46420, 9.19000');
});

it('rejects when the write returns false', async () => {
  setStringAsync.mockResolvedValue(false);

  await expect(clipboardService.copyText('45.46420, 9.19000')).rejects.toThrow('returned false');
});

import { Share } from 'react-native';

import { shareService } from '@/services/device/share';

const TEXT = 'Map: https://maps.google.com/?q=45.46420,9.19000';
const share = jest.spyOn(Share, 'share');

it('puts the whole text, link included, in the message', async () => {
  share.mockResolvedValue({ action: Share.sharedAction });

  await shareService.shareText(TEXT);

  expect(share).toHaveBeenLastCalledWith({ message: TEXT });
});

it('does not treat a dismissed sheet as a failure', async () => {
  share.mockResolvedValue({ action: Share.dismissedAction });

  await expect(shareService.shareText(TEXT)).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  share.mockRejectedValue(new Error('Failed to open share dialog'));

  await expect(shareService.shareText(TEXT)).rejects.toThrow('Failed to open');
});

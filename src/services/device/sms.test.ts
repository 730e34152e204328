import * as SMS from 'expo-sms';

import { smsService } from '@/services/device/sms';
import { SMS_RESULTS } from '@/services/types';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const mockedSms = jest.mocked(SMS);
const RECIPIENTS = ['+393331234567', '+393931234567'];
const BODY = 'I need help.';

beforeEach(() => jest.resetAllMocks());

it.each([true, false])('reports an availability of %s', async (isAvailable) => {
  mockedSms.isAvailableAsync.mockResolvedValue(isAvailable);

  await expect(smsService.isAvailable()).resolves.toBe(isAvailable);
});

it('opens one composer with every recipient and the body', async () => {
  mockedSms.sendSMSAsync.mockResolvedValue({ result: 'sent' });

  await smsService.openComposer(RECIPIENTS, BODY);

  expect(mockedSms.sendSMSAsync.mock.calls).toEqual([[RECIPIENTS, BODY]]);
});

it.each(SMS_RESULTS)('returns the composer result %s', async (result) => {
  mockedSms.sendSMSAsync.mockResolvedValue({ result });

  await expect(smsService.openComposer(RECIPIENTS, BODY)).resolves.toBe(result);
});

it('rejects when the composer cannot open', async () => {
  mockedSms.sendSMSAsync.mockRejectedValue(new Error('No messaging application'));

  await expect(smsService.openComposer(RECIPIENTS, BODY)).rejects.toThrow('No messaging');
});

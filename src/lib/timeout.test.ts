import { runWithTimeout, tryWithTimeout } from './timeout';

const hang = () => new Promise(() => undefined);

beforeEach(() => jest.useFakeTimers());

describe('runWithTimeout', () => {
  it('resolves to the result and leaves no timer', async () => {
    await expect(runWithTimeout(async () => 112, 1000)).resolves.toBe(112);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('passes a rejection through', async () => {
    const error = new Error('Refused');
    await expect(runWithTimeout(() => Promise.reject(error), 1000)).rejects.toBe(error);
  });

  it('rejects after timeoutMs', async () => {
    const result = runWithTimeout(hang, 1000);
    jest.advanceTimersByTime(1000);
    await expect(result).rejects.toThrow('Timed out after 1000 ms');
  });
});

describe('tryWithTimeout', () => {
  it('is true when the operation resolves, whatever its result', async () => {
    await expect(tryWithTimeout(async () => false, 1000)).resolves.toBe(true);
  });

  it('is false when the operation throws synchronously', async () => {
    const throwError = () => {
      throw new Error('Refused');
    };
    await expect(tryWithTimeout(throwError, 1000)).resolves.toBe(false);
  });

  it('is false after timeoutMs', async () => {
    const result = tryWithTimeout(hang, 1000);
    jest.advanceTimersByTime(1000);
    await expect(result).resolves.toBe(false);
  });
});

import { z } from 'zod';

import { readOrDefault } from './safe-read';

describe('readOrDefault', () => {
  it('returns a valid value', () => {
    expect(readOrDefault(() => 2, z.number(), 1)).toBe(2);
  });

  it('returns defaultValue for an invalid value', () => {
    expect(readOrDefault(() => 'large', z.number(), 1)).toBe(1);
  });

  it('returns defaultValue when read throws', () => {
    const throwError = () => {
      throw new Error('Unavailable');
    };
    expect(readOrDefault(throwError, z.number(), 1)).toBe(1);
  });
});

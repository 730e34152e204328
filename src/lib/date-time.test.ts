import { formatClockTime, formatIsoDate, getLargestTimeUnit } from './date-time';

// 00:05 on 9 January in the time zone that jest.config.js sets.
const AFTER_LOCAL_MIDNIGHT = new Date('2027-01-08T23:05:00Z');

describe('formatClockTime', () => {
  it('gives the local time, zero-padded', () => {
    expect(formatClockTime(AFTER_LOCAL_MIDNIGHT)).toBe('00:05');
  });
});

describe('formatIsoDate', () => {
  it('gives the local date, not the UTC one', () => {
    expect(formatIsoDate(AFTER_LOCAL_MIDNIGHT)).toBe('2027-01-09');
  });
});

describe('getLargestTimeUnit', () => {
  it.each([
    [59.9, 59, 'minutes'],
    [60, 1, 'hours'],
    [1439, 23, 'hours'],
    [1440, 1, 'days'],
  ])('rounds %d minutes down to %i %s', (minutes, count, unit) => {
    expect(getLargestTimeUnit(minutes * 60_000)).toEqual({ unit, count });
  });
});

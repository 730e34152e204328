import { SAMPLE_POSITIONS } from '../../dev/samples';
import { getAbroadCase } from './abroad';

const NOW_MS = Date.UTC(2027, 0, 10, 13, 32);
const FRESH_FIX = { accuracyM: 12, takenAt: '2027-01-10T13:32:00.000Z', isApproximate: false };

describe('getAbroadCase', () => {
  it.each([
    ['Munich', 'abroad'],
    ['San Marino', 'sanMarino'],
    ['Vatican', 'vaticanCity'],
  ])('in %s is %s', (positionName, expectedCase) => {
    const fix = { ...FRESH_FIX, ...SAMPLE_POSITIONS[positionName], coverage: 'outside' };
    expect(getAbroadCase(fix, NOW_MS)).toBe(expectedCase);
  });

  it.each([
    ['inaccurate', { accuracyM: 5000, coverage: 'unknown' }],
    ['approximate', { isApproximate: true }],
    ['stale', { takenAt: '2027-01-10T13:30:00.000Z' }],
  ])('is uncertain when a fix abroad is %s', (_defect, overrides) => {
    const fix = { ...FRESH_FIX, ...SAMPLE_POSITIONS.Vatican, coverage: 'outside', ...overrides };
    expect(getAbroadCase(fix, NOW_MS)).toBe('uncertain');
  });

  it('is null in Italy, even for an inaccurate fix', () => {
    const fix = { ...FRESH_FIX, ...SAMPLE_POSITIONS.Como, accuracyM: 5000, coverage: 'unknown' };
    expect(getAbroadCase(fix, NOW_MS)).toBeNull();
  });
});

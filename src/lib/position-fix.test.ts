import { hasLowAccuracy, isBetterFix, isFixFresh, selectLatestFix } from './position-fix';

const NOW_MS = Date.UTC(2027, 0, 10, 13, 32);

function createFix(ageS, overrides = {}) {
  const takenAt = new Date(NOW_MS - ageS * 1000).toISOString();
  const measurement = { lat: 45.4642, lon: 9.19, accuracyM: 12 };
  return { ...measurement, takenAt, coverage: 'inside', isApproximate: false, ...overrides };
}

describe('isFixFresh', () => {
  it.each([
    [119, true],
    [120, false],
    [-5, true],
    [-120, false],
  ])('at an age of %i s is %s', (ageS, expected) => {
    expect(isFixFresh(createFix(ageS), NOW_MS)).toBe(expected);
  });
});

describe('selectLatestFix', () => {
  const COARSE = { accuracyM: 3000, coverage: 'unknown' };

  it('keeps a fresh accurate fix over a newer inaccurate one around it', () => {
    const accurateFix = createFix(30);
    expect(selectLatestFix(accurateFix, createFix(0, COARSE), NOW_MS)).toBe(accurateFix);
  });

  it('takes a newer inaccurate fix that shows a move', () => {
    const distantFix = createFix(0, { ...COARSE, lat: 45.6 });
    expect(selectLatestFix(createFix(30), distantFix, NOW_MS)).toBe(distantFix);
  });

  it('takes a newer inaccurate fix over a stale accurate one', () => {
    const coarseFix = createFix(0, COARSE);
    expect(selectLatestFix(createFix(600), coarseFix, NOW_MS)).toBe(coarseFix);
  });

  it.each([
    ['replaces an older fix', 60, 10, 10],
    ['ignores an older candidate', 10, 60, 10],
    ['replaces a fix dated in the future', -3600, 10, 10],
  ])('%s', (_behaviour, currentAgeS, candidateAgeS, expectedAgeS) => {
    const fix = selectLatestFix(createFix(currentAgeS), createFix(candidateAgeS), NOW_MS);
    expect(fix).toEqual(createFix(expectedAgeS));
  });
});

describe('hasLowAccuracy', () => {
  it.each([
    [{ coverage: 'outside' }, false],
    [{ coverage: 'unknown' }, true],
    [{ isApproximate: true }, true],
  ])('for %j is %s', (overrides, expected) => {
    expect(hasLowAccuracy(createFix(0, overrides))).toBe(expected);
  });
});

describe('isBetterFix', () => {
  it.each([
    ['no position was sent', createFix(0), null],
    ['the sent fix was stale', createFix(0), createFix(600)],
    ['the user moved 100 m', createFix(0, { lat: 45.4651 }), createFix(10)],
    ['accuracy improved by 100 m', createFix(0), createFix(10, { accuracyM: 112 })],
  ])('is true when %s', (_reason, newFix, sentFix) => {
    expect(isBetterFix(newFix, sentFix, NOW_MS)).toBe(true);
  });

  it.each([
    ['the fix that was sent', createFix(600), createFix(600)],
    ['a movement of 10 m', createFix(0, { lat: 45.4643 }), createFix(10)],
    ['a movement within the accuracy', createFix(0, { lat: 45.47, accuracyM: 900 }), createFix(10)],
    ['a fix without accuracy', createFix(0, { lat: 46, accuracyM: null }), createFix(10)],
  ])('is false for %s', (_reason, newFix, sentFix) => {
    expect(isBetterFix(newFix, sentFix, NOW_MS)).toBe(false);
  });
});

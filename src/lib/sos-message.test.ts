import * as fc from 'fast-check';

import { positionOnEarth, SEEDED_RUNS } from '../../test/support/geo-arbitraries';
import { TRANSLATIONS } from '../constants/translations';
import { LANGUAGES } from './language';
import { buildSosMessage } from './sos-message';

const TAKEN_AT = '2027-01-10T13:32:00.000Z';
const MILAN_FIX = { lat: 45.4642, lon: 9.19, accuracyM: 12, takenAt: TAKEN_AT };
const MILAN_LINK = 'https://maps.google.com/?q=45.46420,9.19000';
const DAY_MS = 86_400_000;

function buildMessage(fix, { ageMs = 0, language = 'en' } = {}) {
  return buildSosMessage(fix, Date.parse(TAKEN_AT) + ageMs, TRANSLATIONS[language].sosMessage);
}

describe('buildSosMessage', () => {
  it('is the specified text, with a line break after the link', () => {
    expect(buildMessage(MILAN_FIX).split('\n')).toEqual([
      `I need help. My approximate position: 45.46420,9.19000 (±12 m, 14:32). Map: ${MILAN_LINK}`,
      'Sent from the app.',
      'Ho bisogno di aiuto.',
    ]);
  });

  it.each([
    ['en', /^I need help\. .*position unavailable.*\nHo bisogno di aiuto\.$/s],
    ['it', /^Ho bisogno di aiuto\. .*non disponibile.*\nI need help\.$/s],
    ['de', /^Ich brauche Hilfe\. .*nicht verfügbar.*\nHo bisogno di aiuto\.$/s],
  ])('asks for help in %s and a second language without a fix', (language, expected) => {
    expect(buildMessage(null, { language })).toMatch(expected);
  });

  it.each([
    ['en', /last known/],
    ['it', /ultima posizione nota/],
    ['de', /Letzter bekannter/],
  ])('labels a stale fix in %s', (language, expected) => {
    expect(buildMessage(MILAN_FIX, { ageMs: DAY_MS, language })).toMatch(expected);
  });

  it.each([
    [119_000, '(±12 m, 14:32)'],
    [121_000, '(±12 m, 2027-01-10 14:32)'],
    [-DAY_MS, '(±12 m, 2027-01-10 14:32)'],
  ])('describes a fix aged %i ms as %s', (ageMs, expected) => {
    expect(buildMessage(MILAN_FIX, { ageMs })).toContain(expected);
  });

  it('dates a fix in local time', () => {
    const fix = { ...MILAN_FIX, takenAt: '2027-01-08T23:05:00.000Z' };
    expect(buildMessage(fix)).toContain('2027-01-09 00:05');
  });

  it('rounds the accuracy up to whole metres', () => {
    expect(buildMessage({ ...MILAN_FIX, accuracyM: 4.123456 })).toContain('(±5 m, 14:32)');
  });

  it('omits an unknown accuracy', () => {
    expect(buildMessage({ ...MILAN_FIX, accuracyM: null })).toContain('9.19000 (14:32)');
  });

  it('fits 201 characters for any fix in any language', () => {
    const accuracy = fc.option(fc.double({ min: Number.MIN_VALUE, max: 20_000_000, noNaN: true }));
    const options = fc.record({
      ageMs: fc.oneof(fc.constant(0), fc.integer()),
      language: fc.constantFrom(...LANGUAGES),
    });
    fc.assert(
      fc.property(positionOnEarth, accuracy, options, (position, accuracyM, messageOptions) => {
        const fix = { ...MILAN_FIX, ...position, accuracyM };
        expect(buildMessage(fix, messageOptions).length).toBeLessThanOrEqual(201);
      }),
      SEEDED_RUNS,
    );
  });
});

import * as fc from 'fast-check';

import { positionOnEarth, SEEDED_RUNS } from '../../test/support/geo-arbitraries';
import { buildDialerUrl, buildMapUrl, buildNavigationUrl } from './links';

const DESTINATION = { lat: 44.9101, lon: 8.6214, name: "Ss. Antonio & Biagio (AL) d'Oro" };

/** Group 1 holds the coordinates; the label admits no delimiter of either URL form. */
const URL_PATTERNS = {
  ios: /^https:\/\/maps\.apple\.com\/\?ll=([-\d.,]+)&q=(?:[\w.!~*-]|%[\dA-F]{2})*$/,
  android: /^geo:0,0\?q=([-\d.,]+)\((?:[\w.!~*-]|%[\dA-F]{2})*\)$/,
};

const anyName = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'()&?#=%+,\'"/ \n', '\ud83c', '\udfe5'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
});

describe('buildNavigationUrl', () => {
  it.each([
    [
      'ios',
      'https://maps.apple.com/?ll=44.91010,8.62140&q=Ss.%20Antonio%20%26%20Biagio%20AL%20d%27Oro',
    ],
    ['android', 'geo:0,0?q=44.91010,8.62140(Ss.%20Antonio%20%26%20Biagio%20AL%20d%27Oro)'],
  ])('uses the name only as a label on %s', (platform, expectedUrl) => {
    expect(buildNavigationUrl(DESTINATION, platform)).toBe(expectedUrl);
  });

  it.each(['ios', 'android'])('is well formed for any name on %s', (platform) => {
    fc.assert(
      fc.property(positionOnEarth, anyName, ({ lat, lon }, name) => {
        const url = buildNavigationUrl({ lat, lon, name }, platform);
        expect(url.match(URL_PATTERNS[platform])?.[1]).toBe(`${lat.toFixed(5)},${lon.toFixed(5)}`);
      }),
      SEEDED_RUNS,
    );
  });
});

describe('buildMapUrl', () => {
  it('is an https link with five decimals', () => {
    expect(buildMapUrl(DESTINATION)).toBe('https://maps.google.com/?q=44.91010,8.62140');
  });
});

describe('buildDialerUrl', () => {
  it('removes spaces and keeps the plus sign', () => {
    expect(buildDialerUrl('+39 333 123 4567')).toBe('tel:+393331234567');
  });
});

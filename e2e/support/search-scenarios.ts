import { SAMPLE_CONTACTS, SAMPLE_POSITIONS as POSITIONS } from '../../dev/samples';
import { defineScenario as define, type Scenario } from './scenario';

const STALE_AND_FAILING = { cachedPositionAgeS: 840, faults: { getCurrentPosition: 'reject' } };
const TRACKING = {
  access: 'precise',
  stored: { trackingEnabled: true, contacts: SAMPLE_CONTACTS.slice(0, 2) },
};
const ROUTING = { stored: { routeEstimateEnabled: true } };

const search = (app) => app.tap(app.text.home.findNearest);
const searchAndReturn = (app) => app.tap(app.text.home.findNearest, app.text.common.back);
const openWhereAmI = (app) => app.tap(app.text.whereAmI.title);

function typeQuery(query, ...taps) {
  return async (app) => {
    await app.tap(app.text.search.link);
    await app.getField(app.text.search.field).fill(query);
    await app.tap(...taps);
  };
}

function searchAndTap(name) {
  return (app) => app.tap(app.text.home.findNearest, name);
}

export const SEARCH_SCENARIOS: Scenario[] = [
  define('welcome', (text) => text.welcome.title, { settingsStorage: {} }),
  define('welcome-terms-changed', (text) => text.welcome.termsChanged, {
    stored: { termsAcceptedVersion: '0' },
  }),
  {
    ...define('crash', (text) => text.crash.title, { shouldCrash: true }),
    isCrashExpected: true,
  },
  define(
    'dialer-failure',
    (text) => text.handoff.dialer.title,
    { faults: { openUrl: 'reject' } },
    (app) => app.tap(app.text.call.button),
  ),

  define('launch', (text) => text.call.button, { faults: { readSettingsStorage: 'hang' } }),
  define('home', (text) => text.home.findNearest),
  define('home-after-search', (text) => text.trackingOffer.title, {}, searchAndReturn),
  define('home-stale', (text) => text.position.stale.title, STALE_AND_FAILING, searchAndReturn),
  define('home-blocked', (text) => text.locationProblem.refused.title, { access: 'blocked' }),
  define('home-denied', (text) => text.locationProblem.allow, { access: 'denied' }),
  define('home-switched-off', (text) => text.locationProblem.switchedOff.title, {
    access: 'switchedOff',
  }),
  define('home-tracking', (text) => text.home.nearestNow, TRACKING),
  define('home-tracking-restricted', (text) => text.results.primary.nearestGeneral, {
    ...TRACKING,
    position: POSITIONS.Rome,
  }),
  define('home-tracking-abroad', (text) => text.abroad.abroad.body, {
    ...TRACKING,
    position: POSITIONS.Munich,
  }),

  define('results', (text) => text.results.distanceNote, {}, search),
  define('results-route', (text) => text.route.ok, ROUTING, search),
  define(
    'results-route-unavailable',
    (text) => text.route.unavailable,
    { ...ROUTING, isOnline: false },
    search,
  ),
  define(
    'results-restricted',
    (text) => text.route.ok,
    { ...ROUTING, position: POSITIONS.Rome },
    search,
  ),
  define(
    'results-border-stale',
    (text) => text.position.stale.failed,
    { ...STALE_AND_FAILING, position: POSITIONS.Como },
    search,
  ),
  define(
    'results-low-accuracy',
    (text) => text.position.lowAccuracy.signal,
    { accuracyM: 5000 },
    search,
  ),
  define(
    'results-strait',
    (text) => text.facility.acrossWater,
    { position: POSITIONS['Villa San Giovanni'] },
    search,
  ),
  define(
    'results-first-aid',
    (text) => text.facility.limits.first_aid,
    { position: POSITIONS.Lampedusa },
    search,
  ),
  define('results-island', (text) => text.facility.noRoad, { position: POSITIONS.Giglio }, search),
  define(
    'results-locating',
    (text) => text.position.useLastKnown,
    { cachedPositionAgeS: 840, faults: { getCurrentPosition: 'hang' } },
    search,
  ),
  define(
    'results-no-position',
    (text) => text.locationProblem.notFound.title,
    { faults: { getCurrentPosition: 'reject' } },
    search,
  ),
  define(
    'results-denied',
    (text) => text.locationProblem.refused.title,
    { promptAnswer: 'blocked' },
    search,
  ),
  define(
    'results-abroad',
    (text) => text.abroad.abroad.body,
    { position: POSITIONS.Munich },
    search,
  ),
  define(
    'results-abroad-uncertain',
    (text) => text.abroad.uncertain.body,
    { position: POSITIONS.Munich, accuracyM: 5000 },
    search,
  ),
  define(
    'results-san-marino',
    (text) => text.abroad.sanMarino.body,
    { position: POSITIONS['San Marino'] },
    search,
  ),
  define(
    'results-vatican',
    (text) => text.abroad.vaticanCity.body,
    { position: POSITIONS.Vatican },
    search,
  ),
  define(
    'results-abroad-dismissed',
    (text) => text.abroad.listLabel,
    { position: POSITIONS.Munich },
    (app) => app.tap(app.text.home.findNearest, app.text.abroad.dismiss),
  ),

  define('detail', (text) => text.detail.disclaimer, {}, searchAndTap('Policlinico')),
  define(
    'detail-first-aid',
    (text) => text.detail.approximate.body,
    { position: POSITIONS.Lampedusa },
    searchAndTap('Lampedusa'),
  ),
  define(
    'navigation-failure',
    (text) => text.handoff.navigation.title,
    { faults: { openUrl: 'reject' } },
    (app) =>
      app.tap(app.text.home.findNearest, app.text.facility.goTo.replace('{{name}}', 'Ospedale')),
  ),

  define('search-empty', (text) => text.search.empty.title, {}, typeQuery('')),
  define('search-matches', (text) => text.search.groups.hospitals, {}, typeQuery('Bozen')),
  define('search-many-matches', (text) => text.search.groups.towns, {}, typeQuery('s. giov')),
  define('search-no-match', (text) => text.search.noMatch.title, {}, typeQuery('xyzzy')),
  define(
    'results-town',
    (text) => text.results.town.noticeBody,
    {},
    typeQuery('Florence', 'Firenze (FI)'),
  ),

  define(
    'where-am-i',
    (text) => text.whereAmI.readNote,
    { position: POSITIONS.Ostia },
    openWhereAmI,
  ),
  define(
    'where-am-i-no-position',
    (text) => text.locationProblem.notFound.title,
    { faults: { getCurrentPosition: 'reject' } },
    openWhereAmI,
  ),
];

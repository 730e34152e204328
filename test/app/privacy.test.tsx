import { inspect } from 'node:util';

import { advanceTime, launchApp, press } from '../support/render-app';
import { ANNA, deleteMyData, pressRole, submitContact } from '../support/sos-actions';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const CONSOLE_METHODS = ['log', 'info', 'debug', 'warn', 'trace', 'table', 'dir'];
const CONTACT_PATTERN = /Anna|Sara|333.?123.?4567|348.?765.?4321/;

/** Adds, picks, texts and deletes contacts, through a failed write and a failed read. */
async function exerciseContacts(app) {
  await press(/^SOS contacts/, 'Add contact');
  await app.changeDevice({ faults: { writeSecureStorage: 'reject' } });
  await submitContact('Anna', ANNA.phone);
  await app.changeDevice({ faults: {} });
  await press('Save contact', 'Add contact', 'Choose from address book', 'Save contact');
  await press('Back', 'Ask my contacts for help', 'Send to 2 contacts', 'Text Anna', 'Done');
  await press(/^SOS contacts/, 'Delete Sara', 'Delete');
  await app.changeDevice({ faults: { readSecureStorage: 'garbage' } });
  await app.restart();
}

describe('network', () => {
  const descriptors = NETWORK_GLOBALS.map((name) => Object.getOwnPropertyDescriptor(global, name));
  const startRequest = jest.fn();

  beforeEach(() => {
    startRequest.mockClear();
    for (const name of NETWORK_GLOBALS) {
      Object.defineProperty(global, name, { value: startRequest, configurable: true });
    }
  });

  afterEach(() => {
    NETWORK_GLOBALS.forEach((name, index) => {
      if (descriptors[index]) Object.defineProperty(global, name, descriptors[index]);
      else delete global[name];
    });
  });

  it('gets no request from any flow while the route estimate is off', async () => {
    const app = await launchApp({ stored: { contacts: [ANNA], trackingEnabled: true } });
    await press('Find nearest ER', /^1[ ,]/, 'Back', 'Back', 'Share my location');
    await press('Ask my contacts for help', 'Send to 1 contact', 'Done');
    await advanceTime(60_000);
    await deleteMyData();

    expect(app.getDevice().routeRequests).toEqual([]);
    expect(startRequest).not.toHaveBeenCalled();
  });

  it('gets no route request after the estimate is switched off', async () => {
    const app = await launchApp({ stored: { routeEstimateEnabled: true } });
    await press('Settings');
    await pressRole('switch', /^Route estimate/);
    await press('Back', 'Find nearest ER');
    expect(app.getDevice().routeRequests).toEqual([]);
  });
});

describe('a contact', () => {
  it('is never written to unencrypted storage', async () => {
    const app = await launchApp();
    const setItem = jest.spyOn(app.services.settingsStorage, 'setItem');
    await exerciseContacts(app);
    expect(setItem).toHaveBeenCalled();
    expect(JSON.stringify(setItem.mock.calls)).not.toMatch(CONTACT_PATTERN);
  });

  // `console.error` is absent from CONSOLE_METHODS because any call to it fails every app test.
  it('is never logged', async () => {
    const spies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
    await exerciseContacts(await launchApp());
    const calls = spies.flatMap(({ mock }) => mock.calls);
    spies.forEach((spy) => spy.mockRestore());
    expect(inspect(calls, { depth: null })).not.toMatch(CONTACT_PATTERN);
  });
});

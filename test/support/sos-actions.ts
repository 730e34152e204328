import { screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS, SAMPLE_POSITIONS } from '../../dev/samples';
import { advanceTime, launchApp, press, pressElement, typeText } from './render-app';

export const [ANNA, MARCO, GIULIA] = SAMPLE_CONTACTS;

export const STORAGE_TIMEOUT_MS = 3_000;

export const YESTERDAY_FIX = {
  ...SAMPLE_POSITIONS.Como,
  accuracyM: 30,
  takenAt: '2027-01-09T17:05:00.000Z',
  coverage: 'inside',
  isApproximate: false,
};

export async function launchContactList(setup = {}) {
  const app = await launchApp(setup);
  await press(/^SOS contacts/);
  return app;
}

export async function launchContactForm(setup = {}) {
  const app = await launchContactList(setup);
  await press('Add contact');
  return app;
}

/** Opens the SOS preview, with Anna and Marco saved unless `stored.contacts` replaces them. */
export async function launchSosPreview({ stored = {}, ...setup } = {}) {
  const app = await launchApp({ stored: { contacts: [ANNA, MARCO], ...stored }, ...setup });
  await press('Ask my contacts for help');
  return app;
}

export async function submitContact(name, phone) {
  await typeText('Name', name);
  await typeText('Phone number', phone);
  await press('Save contact');
  await advanceTime(STORAGE_TIMEOUT_MS);
}

export async function deleteMyData() {
  await press('Settings', 'Delete my data', 'Delete everything');
  await advanceTime(STORAGE_TIMEOUT_MS);
}

export async function pressRole(role, name) {
  await pressElement(screen.getByRole(role, { name }));
}

/** The names in the contact list on screen, in order. */
export function getListedNames() {
  return screen
    .queryAllByRole('button', { name: /^Edit / })
    .map(({ props }) => props.accessibilityLabel.replace('Edit ', ''));
}

export async function expectEmergencyCallToOpenDialer(app) {
  await press('CALL 112');
  expect(app.getDevice().handoffs.at(-1)).toEqual({ type: 'url', url: 'tel:112' });
}

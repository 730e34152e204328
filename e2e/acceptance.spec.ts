import { expect } from '@playwright/test';

import { SAMPLE_CONTACTS, SAMPLE_POSITIONS } from '../dev/samples';
import { test } from './support/app-driver';

test('main flow: accept the terms, search, and open navigation', async ({ app }) => {
  await app.launch({ settingsStorage: {} });
  await app.tap('Accept', 'Find nearest ER', 'GO to');
  await app.expectHandoffs([
    { type: 'url', url: 'geo:0,0?q=45.45990,9.19560(Ospedale%20Maggiore%20Policlinico)' },
  ]);
});

test('1. lists five Milan facilities by distance while offline', async ({ app, context }) => {
  await app.launch({ isOnline: false });
  await expect(app.getButton('Find nearest ER')).toBeVisible();
  await app.page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.tap('Find nearest ER');
  await expect(app.getResults()).toContainText([
    'Maggiore Policlinico',
    'Gaetano Pini',
    'San Giuseppe',
    'Fatebenefratelli',
    'Macedonio Melloni',
  ]);
});

test('2. blocks the list in Munich until the notice is dismissed', async ({ app }) => {
  await app.launch({ position: SAMPLE_POSITIONS.Munich });
  await app.tap('Find nearest ER');
  await expect(app.root.getByRole('dialog', { name: 'You are outside Italy' })).toBeVisible();
  await expect(app.root.getByText('Ospedale')).toHaveCount(0);

  await app.tap('Show the Italian list anyway');
  await expect(app.getResults()).toHaveCount(5);
  await expect(app.getText('Not relevant abroad.')).toBeVisible();
});

test('3. shows coverage as outside in San Marino', async ({ app }) => {
  await app.launch({ position: SAMPLE_POSITIONS['San Marino'] });
  await app.tap('Find nearest ER', 'Show the Italian list anyway', 'Back');
  await expect(app.getText('You are outside Italy.')).toBeVisible();
});

test('4. shows the border warning in Como', async ({ app }) => {
  await app.launch({ position: SAMPLE_POSITIONS.Como });
  await app.tap('Find nearest ER');
  await expect(app.getText('Close to the border.')).toBeVisible();
});

test('5. makes no routing request with fresh settings', async ({ app }) => {
  await app.launch({ isOnline: true });
  await app.tap('Find nearest ER');
  await expect(app.getResults()).toHaveCount(5);
  await expect(app.getButton('Refresh')).toBeEnabled();
  expect((await app.readDevice()).routeRequests).toEqual([]);
});

test('6. shows "estimate unavailable" and the list when routing fails', async ({ app }) => {
  await app.launch({ faults: { estimateRoute: 'reject' } });
  await app.tap('Settings');
  await app.root.getByRole('switch', { name: 'Route estimate' }).click();
  await app.tap('Back', 'Find nearest ER');
  await expect(app.getText('estimate unavailable')).toBeVisible();
  await expect(app.getResults()).toHaveCount(5);
});

test('7. opens the dialer with 112 before the terms are accepted', async ({ app }) => {
  await app.launch({ settingsStorage: {} });
  await expect(app.getButton('Accept')).toBeVisible();
  await app.tap('CALL 112');
  await app.expectHandoffs([{ type: 'url', url: 'tel:112' }]);
});

test('8. disables Add at five contacts and enables it after a deletion', async ({ app }) => {
  await app.launch({ stored: { contacts: SAMPLE_CONTACTS } });
  await app.tap('SOS contacts');
  await expect(app.getButton('Add contact')).toBeDisabled();

  await app.tap('Delete Anna');
  await app.root.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.getButton('Add contact')).toBeEnabled();
});

test('9. saves 3331234567 as +393331234567 and rejects it the second time', async ({ app }) => {
  await app.launch();
  await app.tap('SOS contacts', 'Add contact');
  await app.fillContact('Anna', '3331234567');
  await app.tap('Save contact');
  await expect(app.getButton('Edit Anna')).toBeVisible();
  expect((await app.readDevice()).secureStorage.sosContacts).toContain('"+393331234567"');

  await app.tap('Add contact');
  await app.fillContact('Anna', '3331234567');
  await app.tap('Save contact');
  await expect(app.getText('This number is already saved for Anna.')).toBeVisible();
});

test('10. opens the composer with both numbers and the coordinates', async ({ app }) => {
  await app.launch({ stored: { contacts: SAMPLE_CONTACTS.slice(0, 2) } });
  await app.tap('Ask my contacts for help');
  await expect(app.getText('45.46420,9.19000')).toBeVisible();
  await app.tap('Send to 2 contacts');
  await app.expectHandoffs([
    {
      type: 'sms',
      recipients: ['+393331234567', '+393477654321'],
      body: expect.stringContaining('45.46420,9.19000'),
    },
  ]);
});

test('11. has no contacts and no fix after Delete my data and a restart', async ({ app, page }) => {
  await app.launch({ stored: { contacts: SAMPLE_CONTACTS } });
  await app.tap('Find nearest ER', 'Back');
  await expect(app.getText('45.46420')).toBeVisible();

  await app.tap('Settings', 'Delete my data', 'Delete everything');
  await expect(app.getText('Your data has been deleted')).toBeVisible();
  await page.reload();

  await expect(app.getText('Add up to 5 people')).toBeVisible();
  await expect(app.root.getByText('45.46420')).toHaveCount(0);
});

import { expect } from '@playwright/test';

import { test } from './support/app-driver';

test.use({ viewport: { width: 1280, height: 900 } });

function chooseOption(page, groupName, optionName) {
  const group = page.getByRole('radiogroup', { name: groupName });
  return group.getByRole('radio', { name: optionName, exact: true }).click();
}

test('applies a new position to the next search', async ({ app, page }) => {
  await app.launch();
  await app.tap('Find nearest ER', 'Back');
  await chooseOption(page, 'Position', 'Como');
  await app.tap('Find nearest ER');
  await expect(app.getResults().first()).toContainText('Valduce');
});

test('accepts a typed position with decimal commas', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('textbox', { name: 'Typed position' }).fill('45,8081; 9,0852');
  await app.tap('Find nearest ER');
  await expect(app.getResults().first()).toContainText('Valduce');
});

test('reaches the stale position state', async ({ app, page }) => {
  await app.launch();
  await app.tap('Find nearest ER');
  await chooseOption(page, 'Age', '14 min');
  await chooseOption(page, 'GPS', 'fails');
  await app.tap('Find nearest ER');
  await expect(app.getText('Last known position, 14 minutes ago.')).toBeVisible();
});

test('applies a permission change as a return from system settings', async ({ app, page }) => {
  await app.launch({ access: 'blocked' });
  await expect(app.getButton('Find nearest ER')).toBeDisabled();
  await chooseOption(page, /^Permission/, 'precise');
  await expect(app.getButton('Find nearest ER')).toBeEnabled();
});

test('shows a hand-off', async ({ app, page }) => {
  await app.launch();
  await app.tap('CALL 112');
  await expect(page.getByText('Dialer: tel:112')).toBeVisible();
});

test('resets to a first launch', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'Reset everything' }).click();
  await expect(app.getButton('Accept')).toBeVisible();
});

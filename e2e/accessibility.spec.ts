import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { test } from './support/app-driver';
import { reachScenario } from './support/scenario';
import { DISPLAYS, SCENARIOS } from './support/scenarios';

async function findSeriousViolations() {
  const { violations } = await globalThis.axe.run('[data-testid="app"]');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html.slice(0, 160)) }));
}

/** Texts that reach past the window's side, or past the control or field that holds them. */
function findClippedTexts() {
  const clippedTexts = [];
  const walker = document.createTreeWalker(
    document.querySelector('[data-testid="app"]'),
    NodeFilter.SHOW_TEXT,
  );
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const textBox = element.getBoundingClientRect();
    const container = element.closest('[role="button"]') ?? document.body;
    const { left, right } = container.getBoundingClientRect();
    const isOutside = textBox.left < left - 1 || textBox.right > right + 1;
    if (isOutside || element.scrollWidth > element.clientWidth + 1)
      clippedTexts.push(element.textContent);
  }
  return clippedTexts;
}

function defineScenarioTests(title, { viewport, colorScheme, device }, check) {
  for (const scenario of SCENARIOS) {
    test.describe(title, () => {
      test.use({ viewport, colorScheme, isCrashExpected: scenario.isCrashExpected });
      test(scenario.name, async ({ app }) => {
        await reachScenario(app, scenario, device);
        await check(app);
      });
    });
  }
}

defineScenarioTests('axe-core finds nothing serious', DISPLAYS['light-en'], async ({ page }) => {
  await page.evaluate(axeSource);
  expect(await page.evaluate(findSeriousViolations)).toEqual([]);
});

defineScenarioTests(
  'fits 320 × 568 at 200% text in German',
  DISPLAYS['large-text-de'],
  async (app) => {
    expect(await app.page.evaluate(findClippedTexts)).toEqual([]);
    await expect(app.root.getByRole('button').last()).toBeInViewport({ ratio: 1 });
  },
);

test.describe('with large text on a small screen', () => {
  test.use({ viewport: DISPLAYS['large-text-de'].viewport });

  test('shows Accept and CALL 112 without scrolling', async ({ app }) => {
    await app.launch({ settingsStorage: {}, fontScale: 2 });
    await expect(app.getButton('Accept')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('CALL 112')).toBeInViewport({ ratio: 1 });
  });

  test('scrolls a tall sheet to its last action', async ({ app }) => {
    await app.launch({ position: { lat: 48.1372, lon: 11.5756 }, fontScale: 2 });
    await app.tap('Find nearest ER', 'Show the Italian list anyway');
    await expect(app.getResults()).toHaveCount(5);
  });
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('does not pulse the skeleton', async ({ app, page }) => {
    await app.launch({ faults: { getCurrentPosition: 'hang' } });
    await app.tap('Find nearest ER');
    await expect(app.getText('Finding your position')).toBeVisible();
    await page.waitForTimeout(500);
    const firstFrame = await page.screenshot();
    await page.waitForTimeout(300);
    expect((await page.screenshot()).equals(firstFrame)).toBe(true);
  });

  test('still opens a sheet', async ({ app }) => {
    await app.launch();
    await app.tap('Settings', 'Delete my data');
    await expect(app.getButton('Delete everything')).toBeInViewport({ ratio: 1 });
  });
});

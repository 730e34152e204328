import { test } from './support/app-driver';
import { reachScenario } from './support/scenario';
import { DISPLAYS, SCENARIOS } from './support/scenarios';

/** The height of the tallest content that is scrolled out of sight. */
function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

const MAX_PAGE_HEIGHT = 3000;

for (const [displayName, { viewport, colorScheme, device }] of Object.entries(DISPLAYS)) {
  for (const scenario of SCENARIOS) {
    test.describe(() => {
      test.use({ viewport, colorScheme, isCrashExpected: scenario.isCrashExpected });

      test(`${displayName} ${scenario.name}`, async ({ app, page }) => {
        await reachScenario(app, scenario, device);
        await page.screenshot({ path: `screenshots/${displayName}/${scenario.name}.png` });

        const hiddenHeight = await page.evaluate(measureHiddenHeight);
        if (hiddenHeight === 0) return;
        const height = Math.min(viewport.height + hiddenHeight, MAX_PAGE_HEIGHT);
        await page.setViewportSize({ ...viewport, height });
        await page.waitForTimeout(400);
        await page.screenshot({ path: `screenshots/${displayName}/full/${scenario.name}.png` });
      });
    });
  }
}

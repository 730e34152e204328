import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';

/** One screen in one state, reachable in any language. */
export type Scenario = {
  name: string;
  setup?: object;
  reach?: (app: AppDriver) => Promise<unknown>;
  /** A text that proves that the state was reached. */
  getExpectedText: (text: AppDriver['text']) => string;
  isCrashExpected?: boolean;
};

export function defineScenario(name, getExpectedText, setup = {}, reach = undefined): Scenario {
  return { name, getExpectedText, setup, reach };
}

/** Longer than any transition. */
const SETTLE_MS = 500;

export async function reachScenario(app: AppDriver, scenario: Scenario, deviceSetup: object) {
  await app.launch({ ...scenario.setup, ...deviceSetup });
  await scenario.reach?.(app);
  // The longest part without a placeholder is the same whatever is interpolated.
  const [expectedText] = scenario
    .getExpectedText(app.text)
    .split(/{{.*?}}/)
    .sort((first, second) => second.length - first.length);
  await expect(app.getText(expectedText)).toBeVisible();
  await app.page.evaluate(() => document.fonts.ready);
  await app.page.waitForTimeout(SETTLE_MS);
}

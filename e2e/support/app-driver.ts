import { test as base, expect, type Page } from '@playwright/test';

import { createStorageContents } from '../../dev/stand-ins/storage-stand-in';
import { TERMS_VERSION } from '../../src/constants/terms';
import { TRANSLATIONS } from '../../src/constants/translations';
import { spellEmergencyNumbers } from '../../src/lib/spoken-text';

/** Drives the dev entry as a user does, and reads the simulated phone. */
export class AppDriver {
  text = TRANSLATIONS.en;

  constructor(readonly page: Page) {}

  /** `stored` holds values that the app saved earlier; the rest sets up the simulated phone. */
  async launch({ stored = {}, ...setup } = {}) {
    const storage = createStorageContents({ termsAcceptedVersion: TERMS_VERSION, ...stored });
    const state = { languageCode: 'en', ...storage, ...setup };
    this.text = TRANSLATIONS[state.languageCode];
    // A file of the same origin gives access to localStorage before the app starts.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (text) => localStorage.setItem('simulatedDevice', text),
      JSON.stringify(state),
    );
    await this.page.goto('/');
    await this.page.addStyleTag({ content: '[data-testid="dev-overlay"] { display: none }' });
    await expect(this.getButton(this.text.call.button)).toBeVisible();
  }

  get root() {
    return this.page.getByTestId('app');
  }

  getButton(name) {
    return this.root.getByRole('button', { name: spellEmergencyNumbers(name) }).first();
  }

  getText(text) {
    return this.root.getByText(text).filter({ visible: true }).first();
  }

  getField(name) {
    return this.root.getByRole('textbox', { name });
  }

  /** The result rows, whose labels start with their rank. */
  getResults() {
    return this.root.getByRole('button', { name: /^\d[ ,]/ });
  }

  async tap(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  async fillContact(name, phone) {
    await this.getField(this.text.contactForm.name).fill(name);
    await this.getField(this.text.contactForm.phone).fill(phone);
  }

  readDevice() {
    return this.page.evaluate(() => globalThis.simulatedDevice.getState());
  }

  changeDevice(change) {
    return this.page.evaluate((state) => globalThis.simulatedDevice.setState(state), change);
  }

  async expectHandoffs(handoffs) {
    await expect.poll(async () => (await this.readDevice()).handoffs).toEqual(handoffs);
  }
}

/** Every test also fails on a console error, an exception or a request to another origin. */
export const test = base.extend<{ app: AppDriver; isCrashExpected: boolean }>({
  isCrashExpected: [false, { option: true }],
  app: async ({ page, baseURL, isCrashExpected }, provide) => {
    const errors = [];
    const outsideRequests = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        outsideRequests.push(route.request().url());
        return route.abort();
      },
    );

    await provide(new AppDriver(page));

    expect(outsideRequests).toEqual([]);
    if (!isCrashExpected) expect(errors).toEqual([]);
  },
});

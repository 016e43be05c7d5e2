import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceState } from '../../dev/device/createSimulatedDevice';
import { DEVICE_STATE_KEY } from '../../dev/preview/previewContract';

/** The app in one browser page, and the simulated device around it. */
export interface Phone {
  page: Page;
  /** Starts the app. `state` applies to the first launch only. */
  launch(state?: Partial<DeviceState>): Promise<void>;
  /** Ends the app's process and starts it again. Stored data stays. */
  restart(): Promise<void>;
  /** Opens `oulfa://` followed by `path`. */
  openLink(path: string): Promise<void>;
  openTab(name: string): Promise<void>;
  pressButton(name: string | RegExp): Promise<void>;
  /** Scrolls down until a virtualized list has rendered `target`. */
  scrollTo(target: Locator): Promise<void>;
  /** Waits until a stored entry holds `text`, so that a restart finds it. */
  waitUntilStored(text: string | RegExp): Promise<void>;
  getState(): Promise<DeviceState>;
  setState(state: Partial<DeviceState>): Promise<void>;
}

export function createPhone(page: Page, previewUrl: string): Phone {
  async function waitUntilReady(): Promise<void> {
    await expect(page.getByRole('heading').first()).toBeVisible();
  }

  return {
    page,
    async launch(state = {}) {
      await page.addInitScript(
        ({ key, value }) => {
          const isFirstLaunch = window === top && !localStorage.getItem(key);
          if (isFirstLaunch) localStorage.setItem(key, value);
        },
        { key: DEVICE_STATE_KEY, value: JSON.stringify(state) },
      );
      await page.goto(`${previewUrl}/app.html`);
      await waitUntilReady();
    },
    async restart() {
      await page.reload();
      await waitUntilReady();
    },
    openLink: (path) =>
      page.evaluate(
        (incomingLink) => window.preview.device.setState({ incomingLink }),
        `oulfa://${path}`,
      ),
    // A tab's name continues after a comma when something waits behind it.
    openTab: (name) =>
      page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }).click(),
    pressButton: (name) => page.getByRole('button', { name }).click(),
    async scrollTo(target) {
      await page.mouse.move(195, 500);
      await expect(async () => {
        if (!(await target.isVisible())) await page.mouse.wheel(0, 500);
        expect(await target.isVisible()).toBe(true);
      }).toPass({ intervals: [100], timeout: 30_000 });
    },
    waitUntilStored: (text) =>
      expect
        .poll(() => page.evaluate(() => window.preview.readStorage()))
        .toMatch(text),
    getState: () => page.evaluate(() => window.preview.device.getState()),
    setState: (state) =>
      page.evaluate((update) => window.preview.device.setState(update), state),
  };
}

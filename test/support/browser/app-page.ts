import { expect, type Page } from '@playwright/test';

import type { PhoneOutcomes } from '@/dev/fakes/phone-outcomes';
import { createViewport, projectPosition, type Camera } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { buildStoredItems, HOME } from '@/test/support/stored-items';

interface LaunchOptions {
  path?: string;
  /** null is a fresh install. */
  home?: typeof HOME | null;
  settings?: Partial<Settings>;
  outcomes?: Partial<PhoneOutcomes>;
}

/** Drives the app in the browser preview. Its locators exclude the dev panel and hidden screens. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  /** Installs the stored data, unless an earlier launch has, and opens the app. Wind is off by default. */
  async launch({ path = '/', home = HOME, settings, outcomes = {} }: LaunchOptions = {}) {
    const items = {
      ...buildStoredItems({ home, settings: { ...createDefaultSettings('km'), windOn: false, ...settings } }),
      'dev-phone-outcomes': JSON.stringify({ state: outcomes, version: 0 }),
    };
    await this.page.addInitScript((storedItems) => {
      if (location.protocol === 'http:' && localStorage.length === 0)
        Object.assign(localStorage, storedItems);
    }, items);
    await this.page.goto(new URL(path, this.url).href);
  }

  async terminate() {
    await this.page.goto('about:blank');
  }

  getText(text: string | RegExp) {
    return this.page.locator('#root').getByText(text).filter({ visible: true });
  }

  getRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.locator('#root').getByRole(role, { name });
  }

  getLabel(label: string | RegExp) {
    return this.page.locator('#root').getByLabel(label).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    const button = this.getRole('button', name);
    await button.waitFor();
    await this.waitForStableLayout();
    await button.click();
  }

  async readCamera(): Promise<Camera> {
    return JSON.parse((await this.getBaseMap().getAttribute('data-camera'))!);
  }

  /** Where `position` is on the screen. */
  async locatePosition(position: Position) {
    const bounds = (await this.getBaseMap().boundingBox())!;
    const { x, y } = projectPosition(createViewport(await this.readCamera(), bounds), position);
    return { x: bounds.x + x, y: bounds.y + y };
  }

  async tapPosition(position: Position) {
    const { x, y } = await this.locatePosition(position);
    await this.page.mouse.click(x, y);
  }

  async dragPointer(from: { x: number; y: number }, to: { x: number; y: number }) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: 4 });
    await this.page.mouse.up();
  }

  /** Waits until the base map and the last hour of strikes have loaded. */
  async waitForMap() {
    await expect(this.getBaseMap()).toBeVisible();
    await expect(this.getText(/^[\d.,]+ \/ min$|Strike data incomplete/)).toBeVisible();
  }

  /** Waits until no control has moved for three frames, as at the end of a sheet's animation. */
  async waitForStableLayout() {
    await this.page.evaluate(async () => {
      const readLayout = () =>
        [...document.querySelectorAll('[role=button]')]
          .map((control) => control.getBoundingClientRect().top)
          .join();
      for (let stableFrameCount = 0; stableFrameCount < 3;) {
        const layout = readLayout();
        await new Promise(requestAnimationFrame);
        stableFrameCount = layout === readLayout() ? stableFrameCount + 1 : 0;
      }
    });
  }

  /** Requires the Settings screen. */
  async optInToWarnings(choice = 'Follow this phone') {
    await this.getRole('switch', 'Storm and tornado warnings').click();
    await this.pressButton(choice);
  }

  /** Cold-starts the app from the newest notification in the dev panel. */
  async openNotification() {
    await this.page.getByTestId('notification').last().dispatchEvent('click');
  }

  /** The newest URL that the app has shared or opened. */
  async readOutgoingUrl() {
    return (await this.page.getByTestId('outgoing-url').last().textContent())!;
  }

  private getBaseMap() {
    return this.page.getByTestId('base-map').filter({ visible: true }).first();
  }
}

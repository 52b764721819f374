import { test as base } from './fixtures';

const FLIGHT_DURATION_MS = 1600;
const INSETS_WITH_NOTCH = { top: 47, bottom: 34 };
const INSETS_WITH_HOME_BUTTON = { top: 20, bottom: 0 };

/** Runs in the page. A browser has no system text size, so this scales each Text as a phone would. */
function emulateTextScale(textScale: number) {
  function findMaxMultiplier(element: any) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
    let fiber = element[fiberKey];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? textScale;
  }
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '#root [style*="font-size"]:not([data-scaled])',
    )) {
      const scale = Math.min(textScale, findMaxMultiplier(element));
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(element.style.fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(element.style.lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** `saveScreenshot` writes screenshots/<project>/<name>.png. */
export const test = base.extend<{
  textScale: number;
  saveScreenshot: (name: string, delayMs?: number) => Promise<void>;
}>({
  scenarioName: 'storm',
  textScale: [1, { option: true }],
  saveScreenshot: async ({ app, page, viewport, textScale }, provide, { project }) => {
    const session = await page.context().newCDPSession(page);
    const insets = viewport!.height < 700 ? INSETS_WITH_HOME_BUTTON : INSETS_WITH_NOTCH;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (textScale !== 1) await page.addInitScript(emulateTextScale, textScale);
    await provide(async (name, delayMs = FLIGHT_DURATION_MS) => {
      // Removes the hover state, which a phone does not have.
      await page.mouse.move(0, 0);
      await page.waitForTimeout(delayMs);
      await app.waitForStableLayout();
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    });
  },
});

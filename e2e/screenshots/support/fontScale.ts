import type { Page } from '@playwright/test';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the browser. Scales each text element as it is mounted. */
function observeTextElements(fontScale: number) {
  // react-native-web drops the props that limit scaling, so they are read from the element's React fiber.
  function getScale(element: HTMLElement) {
    const hostFiber: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let fiber = hostFiber.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    const selector = ':is([dir="auto"], [dir="auto"] span, input, textarea)[class]:not([data-scaled])';
    const measurements = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
    for (const { element, fontSize, lineHeight, scale } of measurements) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** A browser has no text size setting, so both the text and the bundle's constant `fontScale` are changed. */
export async function simulateFontScale(page: Page, fontScale: number) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(observeTextElements, fontScale);
}

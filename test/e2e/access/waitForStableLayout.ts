import type { Page } from '@playwright/test';

/** Resolves after two idle frames with no DOM mutation. A resize takes several, as each `onLayout` renders again. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = -1));
    observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    for (; stableFrameCount < 2; stableFrameCount += 1) {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }));
    }
    observer.disconnect();
  });
}

import { expect, test } from '../fixtures';
import { findLayoutDefects } from './findLayoutDefects';
import { waitForStableLayout } from './waitForStableLayout';

test('reports each kind of planted defect, and none without it', async ({ app: { page } }) => {
  const heading = page.getByRole('heading', { name: 'Your first workout' });
  const button = page.getByRole('button', { name: 'Find my devices' });
  const scrollView = page.getByRole('main').locator('div[tabindex="0"]');
  const plantedDefects = [
    [heading, 'height: 10px; overflow: hidden', 'clipped: "Your first workout"'],
    [
      heading,
      'width: 90px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis',
      'clipped: "Your first workout"',
    ],
    [
      heading,
      'width: 90px; overflow: clip; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1',
      'clipped: "Your first workout"',
    ],
    [heading, 'margin-left: -24px', 'overflowing: "Your first workout"'],
    [heading, 'width: 50px', 'broken word: "workout"'],
    [heading, 'margin-bottom: -36px', 'overlap: "Your first workout" and "Connect your treadmill"'],
    [button, 'margin-top: -30px', 'overlap: <button> "Find my devices" and "Your workout is saved on this phone as y"'],
    [button, 'min-height: 0', 'target too small: <button> "Find my devices" is 254x42'],
    [scrollView, 'overflow: hidden', 'clipped: <button> "Find my devices"'],
    [scrollView, 'max-height: 40px', 'scroll viewport too short: 40 px'],
  ] as const;

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(heading).toBeVisible();
  await waitForStableLayout(page);
  for (const [locator, cssText, expectedDefect] of plantedDefects) {
    expect(await page.evaluate(findLayoutDefects)).toEqual([]);
    await locator.evaluate((element, style) => element.setAttribute('style', style), cssText);
    expect(await page.evaluate(findLayoutDefects)).toContain(expectedDefect);
    await locator.evaluate((element) => element.removeAttribute('style'));
  }
});

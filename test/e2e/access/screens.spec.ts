import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { type AppDriver, expect, test } from '../fixtures';
import { swipeFirstCard } from '../historyActions';
import { getVisibleText } from '../settingsActions';
import { findLayoutDefects } from './findLayoutDefects';
import { SCENARIOS } from './scenarios';
import { waitForStableLayout } from './waitForStableLayout';

/** When set, every variant of every entry is saved there as a PNG. */
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

/** Axe runs where `colorScheme` changes. The last variant is the default, in which the next entry's steps run. */
const VARIANTS = [
  { name: 'dark', width: 390, height: 844, fontScale: 1, colorScheme: 'dark' },
  { name: 'small', width: 320, height: 568, fontScale: 1 },
  { name: 'small-landscape', width: 568, height: 320, fontScale: 1 },
  { name: 'landscape', width: 844, height: 390, fontScale: 1 },
  { name: 'landscape-200', width: 844, height: 390, fontScale: 2 },
  { name: 'small-200', width: 320, height: 568, fontScale: 2 },
  { name: 'portrait-200', width: 390, height: 844, fontScale: 2 },
  { name: 'light', width: 390, height: 844, fontScale: 1, colorScheme: 'light' },
];

function listAppRoutes() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

function findRoute(url: string) {
  const { pathname } = new URL(url);
  const isMatch = (route: string) => new RegExp(`^${route.replace(/\[\w+]/g, '[^/]+')}$`).test(pathname);
  return listAppRoutes().find(isMatch) ?? '/+not-found';
}

/** The entries with a progress bar lock the database, so their queries cannot finish. */
function waitForQueries({ page }: AppDriver) {
  return page.waitForFunction(
    () =>
      simulator.runtime.queryClient.isFetching() === 0 || document.querySelector('[role=dialog] [role=progressbar]'),
  );
}

async function findAxeViolations({ page }: AppDriver) {
  // The default mode opens a page for each run, to merge the results of frames, which the app does not have.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}

async function findDefectsInVariants(app: AppDriver, entryName: string) {
  const { page } = app;
  const defects: string[] = [];
  for (const { name, width, height, fontScale, colorScheme } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await app.setFontScale(fontScale);
    await waitForStableLayout(page);
    const variantDefects = await page.evaluate(findLayoutDefects);
    if (colorScheme) variantDefects.push(...(await findAxeViolations(app)));
    defects.push(...variantDefects.map((defect) => `${entryName} (${name}): ${defect}`));
    if (SCREENSHOT_DIRECTORY) await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, name, `${entryName}.png`) });
  }
  return defects;
}

test('the scenarios cover every route in app/', () => {
  const coveredRoutes = Object.values(SCENARIOS).flatMap((entries) => entries.map(([, route]) => route));
  expect(new Set(coveredRoutes)).toEqual(new Set(listAppRoutes()));
});

// Not an entry of the table, because a swipe moves the card past the edge of the screen by design.
test('no axe violation: a swiped History row', async ({ app, page }) => {
  await app.insertWorkout();
  await app.openTab('History');
  await swipeFirstCard(app);
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    expect(await findAxeViolations(app)).toEqual([]);
  }
});

for (const [scenarioName, entries] of Object.entries(SCENARIOS)) {
  test(`no axe violation or layout defect: ${scenarioName}`, async ({ app, page }) => {
    test.slow();
    for (const [name, route, expectedText, steps] of entries) {
      await test.step(name, async () => {
        for (const step of steps) await (typeof step === 'function' ? step(app) : app.pressButton(step));
        await expect(getVisibleText(app, expectedText).first()).toBeVisible();
        await expect.poll(() => findRoute(page.url())).toBe(route);
        await waitForQueries(app);
        expect.soft(await findDefectsInVariants(app, name)).toEqual([]);
        await expect(getVisibleText(app, expectedText).first()).toBeVisible();
      });
    }
  });
}

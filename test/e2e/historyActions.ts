import AxeBuilder from '@axe-core/playwright';

import { type AppDriver, expect } from './fixtures';

/** Makes each statement that contains `sqlFragment` fail; null restores the database. */
export function setFailingStatement({ page }: AppDriver, sqlFragment: string | null) {
  return page.evaluate((fragment) => {
    const { database } = simulator.runtime;
    for (const method of ['runAsync', 'getAllAsync']) {
      database[method] = (sql, parameters) =>
        fragment !== null && sql.includes(fragment)
          ? Promise.reject(new Error('disk I/O error'))
          : Object.getPrototypeOf(database)[method].call(database, sql, parameters);
    }
  }, sqlFragment);
}

export async function countRows(app: AppDriver, table: string) {
  const [{ rowCount }] = await app.queryDatabase(`SELECT count(*) AS rowCount FROM ${table}`);
  return rowCount;
}

export async function expectNoAxeViolations({ page }: AppDriver) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // CSS colours change on the next frame, and palette colours one React render later.
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))));
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
}

export function pressDialogButton({ page }: AppDriver, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

import type { AppDriver } from './fixtures';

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

export function pressDialogButton({ page }: AppDriver, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

/** Opens a transaction that every other statement waits for, until `unlockDatabase`. */
export function lockDatabase({ page }: AppDriver) {
  return page.evaluate(() => {
    void simulator.runtime.database.runTransaction(() => new Promise((resolve) => (window.endTransaction = resolve)));
  });
}

export function unlockDatabase({ page }: AppDriver) {
  return page.evaluate(() => window.endTransaction());
}

/** Leaves the mouse button down. */
export async function dragFirstCard({ page }: AppDriver) {
  const card = page.getByRole('button', { name: /Avg heart rate/ }).first();
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 10 });
}

export async function swipeFirstCard(app: AppDriver) {
  await dragFirstCard(app);
  await app.page.mouse.up();
}

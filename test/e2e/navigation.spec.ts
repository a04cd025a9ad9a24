import { expect, test } from './fixtures';

test('leads from an unknown link to Home', async ({ app, page }) => {
  await app.launchApp('/unknown');
  await app.pressButton('Go to Home');
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

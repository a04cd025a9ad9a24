import type { AppDriver } from './fixtures';

/** Skips the screens that are mounted under the current one. */
export function getVisibleText({ page }: AppDriver, text: string) {
  return page.getByText(text).filter({ visible: true });
}

export async function submitZoneBounds(app: AppDriver, bounds: number[]) {
  for (const [index, bound] of bounds.entries()) {
    await app.page.getByRole('textbox', { name: `Zone ${index + 1}` }).fill(String(bound));
  }
  await app.pressButton('Save');
}

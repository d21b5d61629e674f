import type { Locator, Page } from '@playwright/test';

export function getCelebration(page: Page): Locator {
  return page.getByRole('dialog').filter({ has: page.getByTestId('celebration') });
}

/** From now on, closes any celebration of a badge, medal or rank before an action or assertion. */
export async function dismissCelebrations(page: Page): Promise<void> {
  const celebration = getCelebration(page);
  await page.addLocatorHandler(page.getByTestId('celebration'), async (picture) => {
    while (await picture.isVisible()) await celebration.getByRole('button').click();
  });
}

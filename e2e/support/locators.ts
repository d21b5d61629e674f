import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
/** A string matches the whole accessible name. */
type Name = string | RegExp;

export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Scope, name: Name): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getTab(scope: Scope, name: Name): Locator {
  return scope.getByRole('tab', { name, exact: true });
}

/** Excludes the earlier screens of the stack, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function goBack(page: Page, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) await getButton(page, 'Geri').click();
}

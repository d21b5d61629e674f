import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// Only the rules that carry over to a phone: text contrast and a name for every control and image.
const RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/** Returns one line for each element of `page` that violates a rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each analysis, to support cross-origin frames.
    .setLegacyMode()
    .options({ runOnly: RULES, resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.replace(/ class=".*?"/g, '')}`),
  );
}

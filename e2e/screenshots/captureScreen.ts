import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import { findAccessibilityViolations } from './findAccessibilityViolations';

interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  language: 'tr' | 'en';
}

interface CaptureOptions {
  /** Replaces the phone's height, to show more of a screen that scrolls. */
  height?: number;
  /**
   * The control that opens a confirmation or validates a form. It is pressed again in each
   * variant, because such text keeps the language in which it was created.
   */
  trigger?: Locator;
}

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.resolve(__dirname, '../../screenshots');
const MAX_SCREENSHOT_ATTEMPTS = 5;

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 693 };

const ALL_VARIANTS: Variant[] = [REGULAR_VIEWPORT, NARROW_VIEWPORT].flatMap((viewport) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    (['tr', 'en'] as const).map((language) => ({
      name: `${viewport.width}-${colorScheme}-${language}`,
      viewport,
      colorScheme,
      language,
    })),
  ),
);

function getVariant(name: string): Variant {
  const variant = ALL_VARIANTS.find((candidate) => candidate.name === name);
  if (variant === undefined) {
    const validNames = ALL_VARIANTS.map((candidate) => candidate.name).join(', ');
    throw new Error(`SCREENSHOT_VARIANTS contains "${name}". Expected "all" or: ${validNames}`);
  }
  return variant;
}

/** `list` is "all" or comma-separated variant names. */
function parseVariants(list: string): Variant[] {
  return list === 'all' ? ALL_VARIANTS : list.split(',').map(getVariant);
}

const DEFAULT_VARIANT = getVariant('390-light-tr');
const VARIANTS = parseVariants(process.env.SCREENSHOT_VARIANTS ?? '390-light-tr,320-dark-en');

async function applyVariant(page: Page, variant: Variant, height = variant.viewport.height) {
  await page.setViewportSize({ width: variant.viewport.width, height });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  // The media query's change event fires on the next frame, and is lost if the app renders first.
  await page.evaluate('new Promise(requestAnimationFrame)');
  await page.evaluate(`setPreviewLanguage('${variant.language}')`);
}

function getHiddenSelectors({ language }: Variant): string[] {
  // A toast keeps the language of the action that caused it.
  const toastSelectors = language === DEFAULT_VARIANT.language ? [] : ['[data-testid="toast"]'];
  return ['#system-banner', ...toastSelectors];
}

// A spinner or a level meter never stops changing, so the number of attempts is limited.
async function saveStableScreenshot(page: Page, variant: Variant, fileName: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      animations: 'disabled',
      style: `${getHiddenSelectors(variant).join()} { display: none }`,
    });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/**
 * Saves the current screen as `NAME.WIDTH-SCHEME-LANGUAGE.png` in each variant. An unlabelled
 * control or low contrast fails the test once all of its screens have been captured.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height, trigger }: CaptureOptions = {},
): Promise<void> {
  // A locator would stop matching once the language changes or a dialog hides the control.
  const triggerElement = await trigger?.elementHandle();

  for (const variant of VARIANTS) {
    const fileName = `${name}.${variant.name}.png`;
    await applyVariant(page, variant, height);
    await triggerElement?.dispatchEvent('click');
    await saveStableScreenshot(page, variant, fileName);
    expect
      .soft(await findAccessibilityViolations(page), `accessibility of ${fileName}`)
      .toEqual([]);
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await triggerElement?.dispatchEvent('click');
}

import { darkTheme, lightTheme, type Theme } from '.';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance of a '#RRGGBB' colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(text: string, background: string): number {
  const luminances = [text, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(texts: string[], backgrounds: readonly string[]) {
  return texts.flatMap((text) => backgrounds.map((background) => ({ text, background })));
}

function listColorPairs({ colors, tones, gradients, header, recite }: Theme) {
  const surfaces = [
    colors.background,
    colors.surface,
    colors.surfaceMuted,
    colors.paper,
    colors.brandSurface,
  ];
  const texts = [colors.text, colors.textSecondary, colors.textMuted];
  return [
    ...combineColors([...texts, colors.accent], surfaces),
    ...combineColors(texts, [...gradients.inner, colors.track, colors.disabled]),
    ...combineColors([colors.accent], [colors.surfaceRaised]),
    ...Object.values(tones).flatMap(({ tint, foreground }) => [
      ...combineColors([foreground], [tint, colors.surfaceRaised, ...surfaces]),
      ...combineColors(texts, [tint]),
    ]),
    ...combineColors([colors.onPrimary], [colors.primary, colors.danger, ...gradients.kumbara]),
    ...combineColors([colors.onInverseSurface], [colors.inverseSurface]),
    ...combineColors([header.text], [gradients.home[0]]),
    ...combineColors([header.onSelectedControl], [header.selectedControl]),
    ...combineColors(
      [recite.text, recite.textSecondary, recite.textMuted],
      [...gradients.recite, recite.control],
    ),
    ...combineColors([recite.statusText], [recite.statusTint]),
  ];
}

it('measures white on the brand orange as 2.8:1', () => {
  expect(getContrastRatio('#FFFFFF', '#F97316')).toBeCloseTo(2.8, 1);
});

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('gives every text colour of the %s theme 4.5:1 on its backgrounds', (_name, theme) => {
  const failingPairs = listColorPairs(theme)
    .map((pair) => ({ ...pair, ratio: getContrastRatio(pair.text, pair.background) }))
    .filter(({ ratio }) => Number.isNaN(ratio) || ratio < MIN_CONTRAST_RATIO);

  expect(failingPairs).toEqual([]);
});

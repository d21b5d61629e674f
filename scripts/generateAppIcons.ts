/** Renders the app icons and the splash image in assets/ from the logo. */
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { lightTheme } from '../src/theme';
import { logoGeometry } from '../src/theme/logo';

const CANVAS_SIZE = 1024;

interface IconDefinition {
  fileName: string;
  pixelSize: number;
  /** The logo's width as a fraction of the image's width. */
  logoScale: number;
  hasBackground: boolean;
}

// Android masks adaptive icons to a circle of 61% of their width, so their logo is smaller.
const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', pixelSize: 1024, logoScale: 0.6, hasBackground: true },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, logoScale: 0.42, hasBackground: false },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, logoScale: 0.42, hasBackground: false },
  { fileName: 'notification-icon.png', pixelSize: 96, logoScale: 0.9, hasBackground: false },
  { fileName: 'splash-icon.png', pixelSize: 1024, logoScale: 0.66, hasBackground: false },
];

function buildBackground(): string {
  const { gradients, header } = lightTheme;
  const stops = gradients.home.map(
    (color, index, colors) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="brand" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#brand)"/>
    <circle cx="920" cy="70" r="330" fill="${header.circle}"/>
    <circle cx="1040" cy="560" r="200" fill="${header.circle}"/>`;
}

function buildLogo(logoScale: number): string {
  const { viewBoxSize, pagesPath, standPath, standStrokeWidth } = logoGeometry;
  const color = lightTheme.colors.onPrimary;
  const offset = (CANVAS_SIZE * (1 - logoScale)) / 2;
  return `
    <g transform="translate(${offset} ${offset}) scale(${(CANVAS_SIZE * logoScale) / viewBoxSize})">
      <path d="${pagesPath}" fill="${color}"/>
      <path d="${standPath}" stroke="${color}" stroke-width="${standStrokeWidth}"
        stroke-linecap="round"/>
    </g>`;
}

for (const { fileName, pixelSize, logoScale, hasBackground } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    ${hasBackground ? buildBackground() : ''}${buildLogo(logoScale)}
  </svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render();
  writeFileSync(`assets/${fileName}`, image.asPng());
}

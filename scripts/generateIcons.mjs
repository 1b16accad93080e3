// Renders the PNG files in assets/ from the SVG files in assets/source/.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '../e2e/support/chromiumPath.js';

const ASSET_DIRECTORY = new URL('../assets/', import.meta.url);
const ICON_SIZE = 1024;
const FONT_FILES = { 400: '400Regular/Inter_400Regular', 600: '600SemiBold/Inter_600SemiBold' };

// A launcher shows the central 72 of an adaptive icon's 108 dp, and may mask that to a circle.
const ADAPTIVE_STYLE = 'scale: 0.6';
// Android 12 and later mask the splash image to a circle.
const SPLASH_STYLE = 'border-radius: 50%; &:last-of-type { scale: 0.9 }';

const IMAGES = [
  { name: 'icon', layers: ['background', 'mark'], isOpaque: true },
  { name: 'adaptive-background', layers: ['background'], isOpaque: true },
  { name: 'adaptive-foreground', layers: ['mark'], style: ADAPTIVE_STYLE },
  {
    name: 'adaptive-monochrome',
    layers: ['mark'],
    style: `${ADAPTIVE_STYLE}; filter: brightness(0)`,
  },
  { name: 'splash-light', layers: ['background', 'mark'], style: SPLASH_STYLE },
  { name: 'splash-dark', layers: ['mark'], style: SPLASH_STYLE },
  { name: 'widget-preview-small', layers: ['widget-small'], width: 480, height: 480 },
  { name: 'widget-preview-medium', layers: ['widget-medium'], width: 1020, height: 480 },
];

function createFontFace([weight, fileName]) {
  const fontUrl = new URL(import.meta.resolve(`@expo-google-fonts/inter/${fileName}.ttf`));
  const source = `url(data:font/ttf;base64,${readFileSync(fontUrl, 'base64')})`;
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: ${source} }`;
}

function readLayer(layerName) {
  return readFileSync(new URL(`source/${layerName}.svg`, ASSET_DIRECTORY), 'utf8');
}

async function renderImage(page, image) {
  const { name, layers, style = '', isOpaque, width = ICON_SIZE, height = ICON_SIZE } = image;
  await page.setViewportSize({ width, height });
  await page.setContent(`
    <style>
      ${Object.entries(FONT_FILES).map(createFontFace).join('')}
      svg { position: fixed; inset: 0; ${style} }
    </style>
    ${layers.map(readLayer).join('')}`);
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, ASSET_DIRECTORY)),
    omitBackground: !isOpaque,
  });
}

const browser = await chromium.launch({ executablePath: findChromiumPath() });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) await renderImage(page, image);
} finally {
  await browser.close();
}

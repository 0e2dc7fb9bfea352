// Draws every picture that the app ships. Run it after changing a drawing or a brand colour:
//   node scripts/draw-assets.mjs
import { mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from './lib/chromium.js';

const app = new URL('../apps/manager/', import.meta.url);
const require = createRequire(app);
const brand = require('./theme/brand.json');
const colors = require('./theme/markers.json');

/** Keep equal to the list in platform/map/native/marker-images.ts. */
const NUMBERED_STOPS = 30;
/** Google Maps draws an image pixel for pixel: this is 28 dp on the commonest screens. */
const MARKER_PIXELS = 80;

const white = colors.ring;

/** A route that winds from its start to a pin, in a box of 100. */
const mark = `
  <path d="M29 77H62a8.5 8.5 0 0 0 0-17H36a9 9 0 0 1 0-18h2" fill="none" stroke="${white}" stroke-width="4.5"
    stroke-linecap="round" opacity=".62"/>
  <circle cx="28" cy="77" r="5.2" fill="${brand.blue}" stroke="${white}" stroke-width="4"/>
  <path d="M60 53c-4-5-14.5-13-14.5-22.5a14.5 14.5 0 0 1 29 0C74.5 40 64 48 60 53z" fill="${white}"/>
  <path d="m54 30.5 4.3 4.3 8-8.3" fill="none" stroke="${brand.blue}" stroke-width="3.6" stroke-linecap="round"
    stroke-linejoin="round"/>`;

const scaled = (share) => `<g transform="translate(50 50) scale(${share}) translate(-50 -50)">${mark}</g>`;
const tile = (corner, share) =>
  `<rect width="100" height="100" rx="${corner}" fill="${brand.blue}"/>${scaled(share)}`;

const disc = (color, radius, inside = '') =>
  `<circle cx="50" cy="50" r="${radius}" fill="${color}" stroke="${white}" stroke-width="8"/>${inside}`;
const numeral = (number) =>
  `<text x="50" y="66" text-anchor="middle" font-family="Numerals" font-size="45" fill="${white}">${number}</text>`;
const bust = `<circle cx="50" cy="38" r="11" fill="${white}"/><path d="M30 70a20 17 0 0 1 40 0z" fill="${white}"/>`;

const markers = {
  start: disc(colors.start, 38, `<path d="M42 34v32l26-16z" fill="${white}"/>`),
  end: disc(colors.end, 38, `<rect x="37" y="37" width="26" height="26" rx="4" fill="${white}"/>`),
  current: `<circle cx="50" cy="50" r="50" fill="${colors.current}" opacity=".25"/>${disc(colors.current, 26)}`,
  focus: `<circle cx="50" cy="50" r="44" fill="${colors.focus}" fill-opacity=".2" stroke="${colors.focus}" stroke-width="8"/>`,
  pin: disc(colors.pin, 40, `<circle cx="50" cy="50" r="12" fill="${white}"/>`),
  stop: disc(colors.stop, 30),
};
for (const status of ['moving', 'stationary', 'offline', 'not_started', 'ended'])
  markers[status.replace('_', '-')] = disc(colors[status], 45, bust);
for (let number = 1; number <= NUMBERED_STOPS; number++)
  markers[`stop-${number}`] = disc(colors.stop, 45, numeral(number));

const pictures = [
  ['icon', 1024, tile(0, 0.92)],
  // Android may crop all but the middle two thirds.
  ['adaptive-icon', 1024, scaled(0.64)],
  ['splash', 512, `<g transform="translate(20 20) scale(.6)">${tile(23, 0.92)}</g>`],
  ['logo', 192, tile(23, 0.92)],
  ['favicon', 48, tile(20, 1.12)],
  ...Object.entries(markers).map(([name, drawing]) => [`markers/${name}`, MARKER_PIXELS, drawing]),
];

const font = await readFile(require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'));
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
await page.addStyleTag({
  content: `@font-face { font-family: Numerals; src: url(data:font/ttf;base64,${font.toString('base64')}) }`,
});
await page.evaluate('document.fonts.load("16px Numerals")');
await mkdir(new URL('assets/markers/', app), { recursive: true });

for (const [name, pixels, drawing] of pictures) {
  const svg = `<svg viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${drawing}</svg>`;
  await page.locator('body').evaluate((body, markup) => (body.innerHTML = markup), svg);
  const path = fileURLToPath(new URL(`assets/${name}.png`, app));
  await page.locator('svg').screenshot({ path, omitBackground: true });
}
await browser.close();

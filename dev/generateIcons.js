// Draws the app icon, the splash image and the shortcut icons into assets/.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('../e2e/support/chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const TICK =
  '<path d="M334 572l86 86 152-172" fill="none" stroke-width="62" stroke-linecap="round" stroke-linejoin="round"';
const REAR_CARD = '<rect x="352" y="212" width="460" height="460" rx="128"';
const FRONT_CARD = '<rect x="212" y="342" width="470" height="470" rx="128"';

const BACKGROUND = `<linearGradient id="gradient" x2="1" y2="1"><stop stop-color="#4338CA"/><stop offset="1" stop-color="#7440E0"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#gradient)"/>`;
const SYMBOL = `${REAR_CARD} fill="#fff" opacity="0.42"/>${FRONT_CARD} fill="#fff"/>${TICK} stroke="#5B3FDB"/>`;
const MONOCHROME_SYMBOL = `<mask id="tick"><rect width="1024" height="1024" fill="#fff"/>${TICK} stroke="#000"/></mask>
  <g mask="url(#tick)" fill="#fff">${REAR_CARD} opacity="0.42"/>${FRONT_CARD}/></g>`;
const ROUNDED_ICON = `<clipPath id="corners"><rect width="1024" height="1024" rx="266"/></clipPath><g clip-path="url(#corners)">${BACKGROUND}${SYMBOL}</g>`;

/** Scales `content` into the central area that Android's icon and splash masks leave visible. */
const fitSafeZone = (content) => `<g transform="translate(512 512) scale(0.68) translate(-512 -512)">${content}</g>`;
const drawGlyph = (pathData) =>
  `<path d="${pathData}" fill="none" stroke="#fff" stroke-width="48" stroke-linecap="round" stroke-linejoin="round"/>`;

const IMAGES = [
  { name: 'icon', size: 1024, content: BACKGROUND + SYMBOL },
  { name: 'logo', size: 144, content: ROUNDED_ICON },
  { name: 'splash', size: 768, content: fitSafeZone(ROUNDED_ICON) },
  { name: 'adaptive-background', size: 432, content: BACKGROUND },
  { name: 'adaptive-foreground', size: 1024, content: fitSafeZone(SYMBOL) },
  { name: 'adaptive-monochrome', size: 1024, content: fitSafeZone(MONOCHROME_SYMBOL) },
  { name: 'shortcut-new-item', size: 432, content: drawGlyph('M512 362v300M362 512h300') },
  { name: 'shortcut-open-primary', size: 432, content: drawGlyph('M392 672V362h260l-60 90 60 90H392') },
  { name: 'shortcut-search', size: 432, content: drawGlyph('M662 662l-92-92a122 122 0 1 0-1 1') },
];

async function generateIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { name, size, content } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${content}</svg>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

generateIcons();

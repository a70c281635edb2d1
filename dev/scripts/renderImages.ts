/** Renders the app icons from the logo, and the sample photos from their SVG sources. */
import { readdirSync, readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { brandColors } from '../../src/config/colors';
import { findChromium } from './chromium';

const GRADIENT = `linear-gradient(135deg, ${brandColors.gradient.join(', ')})`;
const ICONS = [
  { path: 'assets/icon.png', background: GRADIENT, logoWidth: '66%' },
  // Android masks an adaptive icon, and shows only its central 61% for certain.
  { path: 'assets/adaptive-icon.png', background: 'none', logoWidth: '46%' },
  { path: 'assets/splash-icon.png', background: 'none', logoWidth: '72%' },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const logo = readFileSync('server/candeia/static/logo.svg', 'utf8');
  for (const { path, background, logoWidth } of ICONS) {
    const bodyStyle = `margin:0;height:100vh;display:grid;place-items:center;background:${background}`;
    await page.setContent(
      `<body style="${bodyStyle}"><div style="width:${logoWidth}">${logo}</div></body>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }

  await page.setViewportSize({ width: 1200, height: 750 });
  for (const fileName of readdirSync('dev/photos').filter((name) => name.endsWith('.svg'))) {
    const svg = readFileSync(`dev/photos/${fileName}`, 'utf8');
    await page.setContent(`<body style="margin:0;display:grid">${svg}</body>`);
    await page.screenshot({ path: `dev/photos/${fileName.replace('.svg', '.jpg')}`, quality: 85 });
  }
  await browser.close();
}

void renderImages();

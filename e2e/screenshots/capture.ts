import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/app';
import { findBrokenWords } from './brokenWords';
import { setDeviceFontScale, setDeviceLanguage } from './deviceSettings';

const SETTLE_DURATION_MS = 450;
const OUTPUT_DIRECTORY = '.build/screenshots';

async function saveScreenshot(page, variant, name) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
  expect.soft(await page.evaluate(findBrokenWords), `words in ${variant}/${name}`).toEqual([]);
}

/** Saves the screen as it is, and checks it with axe. */
export async function captureVariant(page, variant, name) {
  await saveScreenshot(page, variant, name);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousFindings, `axe findings on ${variant}/${name}`).toEqual([]);
}

/** Saves the screen in English, then in Portuguese: at 200% text, and dark at 320 points. */
export async function captureScreen(page, name) {
  await captureVariant(page, 'light', name);
  const viewport = page.viewportSize();
  const languageTag = await page.evaluate(() => navigator.languages[0]);

  await setDeviceLanguage(page, 'pt-BR');
  await setDeviceFontScale(page, 2);
  await saveScreenshot(page, 'large-text', name);
  await setDeviceFontScale(page, 1);

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await saveScreenshot(page, 'dark-narrow', name);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(viewport);
  await setDeviceLanguage(page, languageTag);
}

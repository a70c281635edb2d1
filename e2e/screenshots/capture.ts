import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/app';
import { findBrokenWords } from './brokenWords';
import { findControlFaults } from './controlFaults';
import { setDeviceFontScale, setDeviceLanguage, setSafeAreaInsets } from './deviceSettings';

const SETTLE_DURATION_MS = 450;
const OUTPUT_DIRECTORY = '.build/screenshots';
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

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
  await setSafeAreaInsets(page, NOTCHED_PHONE_INSETS);
  await captureVariant(page, 'light', name);
  const controlFaults = await page.evaluate(findControlFaults, NOTCHED_PHONE_INSETS);
  expect.soft(controlFaults, `controls in ${name}`).toEqual([]);
  const viewport = page.viewportSize();
  const languageTag = await page.evaluate(() => navigator.languages[0]);

  await setDeviceLanguage(page, 'pt-BR');
  await setDeviceFontScale(page, 2);
  await saveScreenshot(page, 'large-text', name);
  await setDeviceFontScale(page, 1);

  await page.emulateMedia({ colorScheme: 'dark' });
  await setSafeAreaInsets(page, SMALL_PHONE_INSETS);
  await page.setViewportSize({ width: 320, height: 640 });
  await saveScreenshot(page, 'dark-narrow', name);

  await page.emulateMedia({ colorScheme: 'light' });
  await setSafeAreaInsets(page, NOTCHED_PHONE_INSETS);
  await page.setViewportSize(viewport);
  await setDeviceLanguage(page, languageTag);
}

import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/app';

const SETTLE_DURATION_MS = 450;
const OUTPUT_DIRECTORY = '.build/screenshots';

export async function saveScreenshot(page, variant, name) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

/** Saves the screen in the light theme, then dark at 320 points, and checks it with axe. */
export async function captureScreen(page, name) {
  await saveScreenshot(page, 'light', name);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousFindings, `axe findings on ${name}`).toEqual([]);

  const viewport = page.viewportSize();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await saveScreenshot(page, 'dark-narrow', name);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(viewport);
}

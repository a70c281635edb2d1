import { test as base, expect } from '@playwright/test';
import { API_URL, PASSWORD } from './api';

export { expect };

/** Fails a test whose page throws. `openSecondDevice()` gives a page with its own storage. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
  openSecondDevice: async ({ browser }, use) => {
    const contexts = [];
    await use(async () => {
      contexts.push(await browser.newContext());
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Opens the app, already signed in as `member` if one is given. */
export async function openApp(page, member?) {
  await page.goto('/metadata.json');
  await page.evaluate(
    ([apiUrl, tokens]) => {
      localStorage.setItem('apiUrl', apiUrl);
      if (tokens) localStorage.setItem('tokens', JSON.stringify(tokens));
    },
    [API_URL, member?.tokens],
  );
  await page.goto('/');
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens under the current one stay in the DOM, so text lookups exclude hidden elements. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function signIn(page, email, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

export async function chooseOption(page, fieldLabel, optionLabel) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
}

export async function chooseDate(page, fieldLabel, date) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.locator('input[type=date]').fill(date);
  await pressButton(page, 'Done');
}

export async function choosePhoto(page, path = 'dev/photos/beans.jpg') {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await chooser).setFiles(path);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
}

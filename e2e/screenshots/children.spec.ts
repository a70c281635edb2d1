import { createMember, getSeedMember } from '../support/api';
import { expect, getText, openApp, openTab, pressButton, test } from '../support/app';
import { fillChild } from '../support/children';
import { createFamily } from '../support/plan';
import { captureScreen } from './capture';

async function openChildren(page, member) {
  await openApp(page, member);
  await openTab(page, 'More');
  await pressButton(page, 'See all');
}

test('children', async ({ page }) => {
  await openChildren(page, await getSeedMember('member'));
  await expect(page.getByRole('button', { name: 'Clara' })).toBeVisible();
  await captureScreen(page, 'children');
  await page.getByRole('button', { name: 'Bento' }).click();
  await captureScreen(page, 'child-editor');
  await pressButton(page, 'Delete child');
  await captureScreen(page, 'child-delete');
});

test('a first child, added offline', async ({ page, context }) => {
  await openChildren(page, await createMember());
  await expect(getText(page, 'Who are you teaching?')).toBeVisible();
  await captureScreen(page, 'children-empty');
  await context.setOffline(true);
  await pressButton(page, 'Add a child');
  await pressButton(page, 'Save child');
  await captureScreen(page, 'child-editor-invalid');
  await fillChild(page, { name: 'Clara', birthDate: '2020-05-02', stage: 'Literacy' });
  await pressButton(page, 'Save child');
  await captureScreen(page, 'children-offline');
});

test('a child who is deleted on another device', async ({ page }) => {
  const { member, child } = await createFamily();
  await openChildren(page, member);
  await page.getByRole('button', { name: 'Bento' }).click();
  await member.request('DELETE', `/children/${child.id}`);
  await expect(getText(page, 'This is no longer available')).toBeVisible();
  await captureScreen(page, 'child-not-found');
});

import { createMember, getSeedMember } from '../support/api';
import { expect, getText, pressButton, test } from '../support/app';
import { getVillaCard, openVillas } from '../support/villas';
import { captureScreen } from './capture';

test('finding a villa', async ({ page }) => {
  await openVillas(page, await getSeedMember('member'));
  await expect(getVillaCard(page, 'Villa Sabiá')).toBeVisible();
  await captureScreen(page, 'villas');
  await getVillaCard(page, 'Ipê Amarelo').click();
  await captureScreen(page, 'villa-member');
  await pressButton(page, 'Back');
  await getVillaCard(page, 'Araucária').click();
  await captureScreen(page, 'villa-pending');
  await pressButton(page, 'Back');
  await getVillaCard(page, 'Sabiá').click();
  await pressButton(page, 'Request to join');
  await captureScreen(page, 'villa-join-request');
});

test('no villa to show', async ({ page }) => {
  await openVillas(page, await createMember({ regionId: null }));
  await expect(getText(page, 'Where do you live?')).toBeVisible();
  await captureScreen(page, 'villas-no-region');
  await page.addInitScript(() => localStorage.setItem('locationDenied', 'true'));
  await openVillas(page, await createMember({ regionId: '1200401' }));
  await expect(getText(page, 'No villa within 50 km yet')).toBeVisible();
  await captureScreen(page, 'villas-empty');
  await page.getByRole('button', { name: 'Apply to coordinate' }).click();
  await captureScreen(page, 'coordinator-application');
});

test('coordinating', async ({ page }) => {
  await openVillas(page, await getSeedMember('coordinator'));
  await getVillaCard(page, 'Ipê Amarelo').click();
  await pressButton(page, 'Coordinator panel');
  await captureScreen(page, 'coordinator-requests');
  await page.getByRole('tab', { name: 'Families' }).click();
  await captureScreen(page, 'coordinator-families');
  await page.getByRole('tab', { name: 'Meetings' }).click();
  await captureScreen(page, 'coordinator-meetings');
  await page.getByRole('button', { name: 'More options' }).first().click();
  await pressButton(page, 'Change meeting');
  await captureScreen(page, 'meeting-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Villa settings');
  await pressButton(page, 'Edit villa');
  await captureScreen(page, 'villa-editor');
});

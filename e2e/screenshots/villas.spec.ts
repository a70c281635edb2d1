import { createMember, getSeedMember } from '../support/api';
import { expect, getField, getText, openTab, pressButton, test } from '../support/app';
import { pressCard } from '../support/library';
import { approveApplication, createVilla, getVillaCard, openVillas } from '../support/villas';
import { captureScreen } from './capture';
import { captureDialog, captureLoadStates, captureOffline } from './requestStates';

test('finding a villa', async ({ page }) => {
  await openVillas(page, await getSeedMember('member'));
  await expect(getVillaCard(page, 'Villa Sabiá')).toBeVisible();
  await captureScreen(page, 'villas');
  await captureOffline(page, 'villas');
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
  await captureDialog(page, 'coordinator-decline', () => pressButton(page, 'Decline'));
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

test('villa states', async ({ page }) => {
  const member = await getSeedMember('member');
  await captureLoadStates(page, 'villas', '/villas', () => openVillas(page, member));
  await expect(getVillaCard(page, 'Ipê Amarelo')).toBeVisible();
  await captureLoadStates(page, 'villa', '/villas/.+', () =>
    getVillaCard(page, 'Ipê Amarelo').click(),
  );
  await captureDialog(page, 'villa-leave', () => pressButton(page, 'Leave this villa'));
});

test('an application', async ({ page }) => {
  const member = await createMember({ regionId: '2704302' });
  await openVillas(page, member);
  await pressCard(page, 'Apply to coordinate');
  await pressButton(page, 'Send application');
  await captureScreen(page, 'coordinator-application-invalid');
  await getField(page, 'Proposed name').fill('Villa Jangada');
  await getField(page, 'Description').fill('Saturday mornings by the sea.');
  await getField(page, 'Your experience').fill('Four years of teaching at home.');
  await pressButton(page, 'Send application');
  await pressCard(page, 'Application pending');
  await captureScreen(page, 'coordinator-application-pending');
  await approveApplication(member);
  await captureScreen(page, 'coordinator-application-approved');
});

test('a new villa', async ({ page }) => {
  const coordinator = await createMember({ regionId: '2408102' });
  const villa = await createVilla(coordinator, '2408102', 'Villa Dunas');
  await openVillas(page, coordinator);
  await getVillaCard(page, 'Villa Dunas').click();
  await pressButton(page, 'Coordinator panel');
  await captureScreen(page, 'coordinator-requests-empty');
  await openTab(page, 'Meetings');
  await captureScreen(page, 'coordinator-meetings-empty');
  await pressButton(page, 'Add a meeting');
  await pressButton(page, 'Save meeting');
  await captureScreen(page, 'meeting-editor-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Villa settings');
  await captureDialog(page, 'villa-close', () => pressButton(page, 'Close villa'));
  await coordinator.request('POST', `/villas/${villa.id}/close`);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await getVillaCard(page, 'Villa Dunas').click();
  await captureScreen(page, 'villa-closed');
});

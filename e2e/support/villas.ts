import { getSeedMember } from './api';
import { openApp, openTab } from './app';

export async function openVillas(page, member) {
  await openApp(page, member);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Villas/ }).click();
}

export function getVillaCard(page, name) {
  return page.getByTestId(/villa-card/).filter({ hasText: name, visible: true });
}

export async function approveApplication(member) {
  const { application } = await member.request('GET', '/me/villas');
  const staff = await getSeedMember('staff');
  return staff.request('POST', `/staff/coordinator-applications/${application.id}/approve`);
}

/** Tests run in parallel, so each uses a `regionId` far from the others'. */
export async function createVilla(coordinator, regionId, proposedName) {
  const texts = { description: 'We meet in the park.', experience: 'Four years.' };
  await coordinator.request('POST', '/coordinator-applications', {
    regionId,
    proposedName,
    ...texts,
  });
  return approveApplication(coordinator);
}

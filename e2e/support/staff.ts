import { getSeedMember } from './api';
import { openApp, openTab } from './app';

export async function openMoreRow(page, member, name) {
  await openApp(page, member);
  await openTab(page, 'More');
  await page.getByRole('button', { name }).click();
}

export function openConsoleSection(page, name) {
  return page.getByRole('radio', { name }).click();
}

export async function openStaffConsole(page, sectionName) {
  await openMoreRow(page, await getSeedMember('staff'), 'Staff console');
  await openConsoleSection(page, sectionName);
}

export async function openStaffMember(page, email) {
  await openStaffConsole(page, 'Members');
  await page.getByRole('searchbox', { name: 'Search by name or email' }).fill(email);
  await page.getByRole('button', { name: email }).click();
}

export function getQueueEntry(page, text) {
  return page.getByTestId('queue-entry').filter({ hasText: text, visible: true });
}

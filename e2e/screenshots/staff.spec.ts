import accounts from '../../dev/accounts.json';
import { API_URL, createMember } from '../support/api';
import { expect, pressButton, test } from '../support/app';
import { pressCard } from '../support/library';
import { openConsoleSection, openStaffConsole, openStaffMember } from '../support/staff';
import { captureScreen } from './capture';
import { captureDialog, captureLoadStates, captureOffline } from './requestStates';

test('staff queues', async ({ page }) => {
  await openStaffConsole(page, 'Tickets');
  await captureScreen(page, 'staff-tickets');
  await page.getByRole('button', { name: 'App problem' }).click();
  await captureScreen(page, 'staff-ticket');
  await pressButton(page, 'Back');
  for (const name of ['Applications', 'Reports', 'Deletions', 'Members', 'Log']) {
    await openConsoleSection(page, name);
    await captureScreen(page, `staff-${name.toLowerCase()}`);
  }
});

test('staff queue states', async ({ page }) => {
  await captureLoadStates(page, 'staff', '/staff/reports', () => openStaffConsole(page, 'Reports'));
  await expect(page.getByTestId('queue-entry').first()).toBeVisible();
  await captureOffline(page, 'staff');
  await page.route(`${API_URL}/staff/deletion-requests*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openConsoleSection(page, 'Deletions');
  await captureScreen(page, 'staff-empty');
  await openConsoleSection(page, 'Members');
  await page.getByRole('searchbox').fill('nobody');
  await captureScreen(page, 'staff-members-no-match');
});

test('staff decisions', async ({ page }) => {
  await openStaffConsole(page, 'Reports');
  await captureDialog(page, 'staff-report-remove', () => pressCard(page, 'Remove post'));
  await captureDialog(page, 'staff-suspend', () => pressCard(page, 'Suspend the author'));
  await openConsoleSection(page, 'Deletions');
  await captureDialog(page, 'staff-deletion-complete', () => pressCard(page, 'Complete deletion'));
  await openConsoleSection(page, 'Applications');
  await pressCard(page, 'Reject');
  await pressButton(page, 'Reject application');
  await captureScreen(page, 'staff-rejection-invalid');
});

test('a suspended member', async ({ page }) => {
  await openStaffMember(page, (await createMember({ displayName: 'Paulo Prado' })).email);
  await pressButton(page, 'Suspend account');
  await pressButton(page, 'Suspend');
  await captureScreen(page, 'staff-member-suspended');
});

test('a member as staff see them', async ({ page }) => {
  await openStaffMember(page, accounts.member.email);
  await captureScreen(page, 'staff-member');
  await page.getByRole('button', { name: 'Plan Active' }).click();
  await captureScreen(page, 'staff-member-plan');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Library access' }).click();
  await page.getByRole('button', { name: 'Lessons of' }).first().click();
  await captureScreen(page, 'staff-member-library');
});

import accounts from '../../dev/accounts.json';
import { API_URL } from '../support/api';
import { pressButton, test } from '../support/app';
import { openConsoleSection, openStaffConsole, openStaffMember } from '../support/staff';
import { captureScreen } from './capture';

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

test('staff queue while loading', async ({ page }) => {
  await page.route(`${API_URL}/staff/reports*`, () => {});
  await openStaffConsole(page, 'Reports');
  await captureScreen(page, 'staff-loading');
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

import { randomUUID } from 'node:crypto';
import { createMember, createTokens, getSeedMember, PASSWORD } from './support/api';
import {
  expect,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  signIn,
  test,
} from './support/app';
import { getQueueEntry, openMoreRow, openStaffConsole, openStaffMember } from './support/staff';

async function createReportedPost(text) {
  const author = await createMember();
  const targetId = randomUUID();
  await author.request('POST', '/posts', { id: targetId, text });
  for (let index = 0; index < 3; index++) {
    await (
      await createMember()
    ).request('POST', '/reports', { targetType: 'post', targetId, reason: 'spam' });
  }
  return { author, targetId };
}

test('from sign-up to reading a lesson that staff granted', async ({ page, openSecondDevice }) => {
  const email = `${randomUUID()}@example.com`;
  await openApp(page);
  await pressButton(page, 'Create an account');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
  await expect(getText(page, 'Plan inactive')).toBeVisible();

  const staffPage = await openSecondDevice();
  await openStaffMember(staffPage, email);
  await staffPage.getByRole('button', { name: 'Plan No plan' }).click();
  await staffPage.getByRole('radio', { name: 'Active' }).click();
  await pressButton(staffPage, 'In one year');
  await pressButton(staffPage, 'Save');
  await staffPage.getByRole('button', { name: 'Library access' }).click();
  await staffPage.getByRole('checkbox', { name: /^Plants/ }).click();
  await pressButton(staffPage, 'Save');
  await expect(getText(staffPage, 'Library access saved')).toBeVisible();

  await pressButton(page, 'Refresh');
  await pressButton(page, 'Skip');
  await openTab(page, 'Library');
  await expect(getText(page, '1 module · 3 lessons')).toBeVisible();
  await page.getByRole('button', { name: 'Start reading' }).click();
  await expect(page.getByRole('heading', { name: 'The parts of a plant' })).toBeVisible();
});

test('a ticket gets a reply, which its member sees live', async ({ page, openSecondDevice }) => {
  await openMoreRow(page, await createMember(), 'Support');
  await pressButton(page, 'Write to support');
  await page.getByRole('radio', { name: 'Other' }).click();
  await getField(page, 'How can we help?').fill('Is there a printed edition?');
  await pressButton(page, 'Send message');
  await page.getByRole('button', { name: 'printed edition' }).click();

  const staffPage = await openSecondDevice();
  await openStaffConsole(staffPage, 'Tickets');
  await staffPage.getByRole('button', { name: 'printed edition' }).click();
  await expect(getText(staffPage, 'App 1.0.0 · no unsent changes')).toBeVisible();
  await getField(staffPage, 'Write a reply…').fill('Yes, from March.');
  await pressButton(staffPage, 'Send');

  await expect(getText(page, 'Yes, from March.')).toBeVisible();
  await expect(getText(page, 'Answered')).toBeVisible();
});

test('staff suspend the author of a hidden post and remove it', async ({ page }) => {
  const { author, targetId } = await createReportedPost('Selling photocopies');
  await openStaffConsole(page, 'Reports');
  const entry = getQueueEntry(page, 'Selling photocopies');
  await expect(entry).toContainText('Hidden · 3 reports');

  await entry.getByRole('button', { name: 'Suspend the author' }).click();
  await pressButton(page, 'Suspend');
  await entry.getByRole('button', { name: 'Remove post' }).click();
  await pressButton(page, 'Remove');

  await expect(entry).toHaveCount(0);
  await expect(createTokens(author)).rejects.toThrow('account_suspended');
  await expect((await getSeedMember('staff')).request('GET', `/posts/${targetId}`)).rejects.toThrow(
    'not_found',
  );
});

test("acting after a colleague's decision says so and refreshes the queue", async ({ page }) => {
  const { targetId } = await createReportedPost('Decided elsewhere');
  await openStaffConsole(page, 'Reports');
  const entry = getQueueEntry(page, 'Decided elsewhere');
  await expect(entry).toBeVisible();
  await (await getSeedMember('staff')).request('POST', `/staff/reports/post/${targetId}/remove`);

  await entry.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('This has already been decided')).toBeVisible();
  await expect(entry).toHaveCount(0);
});

test('a rejected applicant reads the reason', async ({ page, openSecondDevice }) => {
  const member = await createMember({ regionId: '2800308' });
  const texts = {
    proposedName: 'Villa Atalaia',
    description: 'Saturdays.',
    experience: 'One year.',
  };
  await member.request('POST', '/coordinator-applications', { regionId: '2800308', ...texts });
  await openStaffConsole(page, 'Applications');

  await getQueueEntry(page, 'Villa Atalaia').getByRole('button', { name: 'Reject' }).click();
  await getField(page, 'Reason').fill('Tell us more about your plans.');
  await pressButton(page, 'Reject application');
  await expect(getText(page, 'Application rejected')).toBeVisible();

  const memberPage = await openSecondDevice();
  await openMoreRow(memberPage, member, /^Villas/);
  await memberPage.getByRole('button', { name: 'Application not approved' }).click();
  await expect(memberPage.getByText('Tell us more about your plans.')).toBeVisible();
});

test('a requested deletion is completed by staff', async ({ page, openSecondDevice }) => {
  const member = await createMember();
  await openMoreRow(page, member, 'Settings');
  await pressButton(page, 'Request data deletion');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Request deletion');
  await expect(page.getByText('Your account will be deleted by')).toBeVisible();

  const staffPage = await openSecondDevice();
  await openStaffConsole(staffPage, 'Deletions');
  const entry = getQueueEntry(staffPage, member.email);
  await expect(entry).toContainText('30 days left');
  await entry.getByRole('button', { name: 'Complete deletion' }).click();
  await pressButton(staffPage, 'Delete account');

  await expect(getText(page, 'Welcome back')).toBeVisible();
  await signIn(page, member.email);
  await expect(getText(page, 'The email or the password is not right.')).toBeVisible();
});

test('a member has no staff console', async ({ page }) => {
  await openApp(page, await createMember());

  await openTab(page, 'More');

  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Staff console' })).toHaveCount(0);
});

import { API_URL } from './support/api';
import { expect, getText, openApp, openTab, pressButton, test } from './support/app';
import {
  createLibraryMember,
  openPlantsModule,
  pressCard,
  setEntitlements,
} from './support/library';

/** The preview's own files must still load, so only the API is cut off during the reload. */
async function restartOffline(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Library' }).waitFor();
  await page.context().setOffline(true);
}

async function expectBeansImage(page) {
  await expect(page.getByRole('img', { name: /Three bean plants/ })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
}

test('a lesson opened before is read offline, with its image, after a restart', async ({
  page,
}) => {
  await openApp(page, await createLibraryMember());
  await openPlantsModule(page);
  await pressCard(page, 'How seeds grow');
  await expect(getText(page, 'Available offline')).toBeVisible();

  await restartOffline(page);
  await openTab(page, 'Library');
  await pressCard(page, 'Continue reading');

  await expect(page.getByText('A seed holds a tiny sleeping plant.')).toBeVisible();
  await expectBeansImage(page);
});

test('a downloaded module is read offline, with its attachment', async ({ page }) => {
  await openApp(page, await createLibraryMember());
  await openPlantsModule(page);
  await pressCard(page, 'Download module');
  await expect(getText(page, 'Module downloaded')).toBeVisible();

  await restartOffline(page);
  await openPlantsModule(page);
  await pressCard(page, 'The parts of a plant');
  await pressButton(page, 'Next lesson');
  await expectBeansImage(page);
  const popup = page.waitForEvent('popup');
  await pressCard(page, 'Growth chart');

  expect(await popup).toBeTruthy();
});

test('search finds a lesson by a word of its text', async ({ page }) => {
  await openApp(page, await createLibraryMember());
  await openTab(page, 'Library');

  await page.getByRole('searchbox', { name: 'Search lessons' }).fill('germin');
  await pressCard(page, 'This is called germination');

  await expect(getText(page, 'Lesson 2 of 3')).toBeVisible();
});

test('a revoked lesson leaves the phone', async ({ page }) => {
  const member = await createLibraryMember();
  await openApp(page, member);
  await openPlantsModule(page);
  await pressCard(page, 'How seeds grow');
  await expect(getText(page, 'Available offline')).toBeVisible();

  await setEntitlements(member, []);
  await page.reload();
  await openTab(page, 'Library');

  await expect(getText(page, 'Your shelf is waiting')).toBeVisible();
});

test('a module added to the plan is scheduled, and its item opens the lesson', async ({ page }) => {
  const member = await createLibraryMember();
  await openApp(page, member);
  await openPlantsModule(page);

  await pressButton(page, 'Add to plan');
  await pressCard(page, 'Bento');
  await pressButton(page, 'Add to the plan');
  await expect.poll(async () => (await member.request('GET', '/plan-items')).items).not.toEqual([]);
  const { items } = await member.request('GET', '/plan-items');
  const [firstDate] = items.map(({ dueDate }) => dueDate).sort();
  await page.clock.setFixedTime(new Date(`${firstDate}T15:00:00Z`));
  await page.reload();
  await openTab(page, 'Plan');
  await pressCard(page, 'Open lesson: The parts of a plant');

  await expect(page.getByText('Each part of a plant has a job.')).toBeVisible();
});

test('a family with one child is not asked whom a module is for', async ({ page }) => {
  const member = await createLibraryMember();
  await member.request('DELETE', `/children/${member.clara.id}`);
  await openApp(page, member);
  await expect(getText(page, 'Your year starts here')).toBeVisible();
  await openPlantsModule(page);

  await pressButton(page, 'Add to plan');

  await expect(getText(page, 'Science · Bento')).toBeVisible();
});

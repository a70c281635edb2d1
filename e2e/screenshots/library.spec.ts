import { createMember } from '../support/api';
import { expect, getText, openApp, openTab, pressButton, test } from '../support/app';
import {
  createLibraryMember,
  openPlantsModule,
  pressCard,
  setEntitlements,
} from '../support/library';
import { captureScreen } from './capture';
import { captureDialog, captureLoadStates, captureOffline, holdRequests } from './requestStates';

test('library', async ({ page }) => {
  await openApp(page, await createLibraryMember());
  await openPlantsModule(page);
  await captureScreen(page, 'library-module');
  await pressCard(page, 'How seeds grow');
  await captureScreen(page, 'library-lesson');
  await pressButton(page, 'Add to plan');
  await captureScreen(page, 'library-add-to-plan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressCard(page, 'Download module');
  await expect(getText(page, 'Module downloaded')).toBeVisible();
  await captureScreen(page, 'library-module-downloaded');
  await pressButton(page, 'Back');
  await captureScreen(page, 'library-subject');
  await pressButton(page, 'Back');
  await captureScreen(page, 'library');
  await page.getByRole('searchbox').fill('noun');
  await pressCard(page, 'Nouns, adjectives and verbs');
  await captureScreen(page, 'library-lesson-table');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('fraction');
  await captureScreen(page, 'library-search');
  await page.context().setOffline(true);
  await pressCard(page, 'Adding fractions');
  await captureScreen(page, 'library-lesson-offline');
});

test('library without lessons', async ({ page }) => {
  await openApp(page, await createMember());
  await captureLoadStates(page, 'library', '/library/items', () => openTab(page, 'Library'));
  await captureScreen(page, 'library-empty');
});

test('library states', async ({ page }) => {
  const member = await createLibraryMember();
  await openApp(page, member);
  await openTab(page, 'Library');
  await page.getByRole('searchbox', { name: 'Search lessons' }).fill('oboe');
  await captureScreen(page, 'library-no-match');
  await pressButton(page, 'Clear filters');
  await captureOffline(page, 'library');
  await openPlantsModule(page);
  await captureLoadStates(page, 'library-lesson', '/library/items/.+', () =>
    pressCard(page, 'How seeds grow'),
  );
  await pressButton(page, 'Back');
  const abortRequests = await holdRequests(page, '/library/items/.+');
  await pressCard(page, 'Download module');
  await captureScreen(page, 'library-module-downloading');
  await abortRequests();
  await pressCard(page, 'Download module');
  await captureDialog(page, 'library-download-remove', () => pressButton(page, 'Remove download'));
  await setEntitlements(member, []);
  await pressCard(page, 'How seeds grow');
  await captureScreen(page, 'library-lesson-not-found');
});

import { API_URL, createMember } from '../support/api';
import { expect, getText, openApp, openTab, pressButton, test } from '../support/app';
import { createLibraryMember, openPlantsModule, pressCard } from '../support/library';
import { captureScreen } from './capture';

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
  await page.route(`${API_URL}/library/items*`, (route) => route.abort(), { times: 1 });
  await openApp(page, await createMember());
  await openTab(page, 'Library');
  await captureScreen(page, 'library-error');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'library-empty');
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('library and assistant', async ({ page }) => {
    await openApp(page, await createLibraryMember());
    await openTab(page, 'Biblioteca');
    await captureScreen(page, 'library-pt');
    await pressCard(page, /Outra 1 módulo/);
    await pressCard(page, /^The home method/);
    await pressCard(page, 'The five steps');
    await captureScreen(page, 'library-lesson-pt');
    for (let count = 0; count < 3; count++) await pressButton(page, 'Voltar');
    await pressButton(page, 'Abrir assistente');
    await captureScreen(page, 'assistant-pt');
  });
});

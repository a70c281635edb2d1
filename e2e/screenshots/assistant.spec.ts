import { createMember } from '../support/api';
import { expect, getText, openApp, openTab, pressButton, test } from '../support/app';
import { createLibraryMember, sendMessage } from '../support/library';
import { captureScreen } from './capture';
import { captureDialog, captureLoadStates, captureOffline, holdRequests } from './requestStates';

const QUESTION_FIELD = 'Ask about teaching…';

test('assistant', async ({ page }) => {
  await openApp(page, await createLibraryMember());
  await pressButton(page, 'Open assistant');
  await captureScreen(page, 'assistant-welcome');
  await sendMessage(
    page,
    'Describe your day…',
    'so today bento measured the beans we planted, the one by the window is 9 cm already!! then he drew each stage and named the root and the stem',
  );
  await expect(page.getByTestId('draft-card')).toBeVisible();
  await captureScreen(page, 'assistant-draft');
  await openTab(page, 'Question');
  await captureScreen(page, 'assistant-question-welcome');
  await pressButton(page, 'How do I teach fractions?');
  const quotaLabel = getText(page, '48 requests left today');
  // A long answer first scrolls to its start.
  await expect(quotaLabel).toBeVisible();
  await expect(quotaLabel).not.toBeInViewport();
  await captureScreen(page, 'assistant-answer');
  await quotaLabel.scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant-answer-sources');
  await sendMessage(page, QUESTION_FIELD, 'How do I teach the violin?');
  await expect(getText(page, '47 requests left today')).toBeVisible();
  await captureScreen(page, 'assistant-no-lesson');
  await captureOffline(page, 'assistant');
  await captureDialog(page, 'assistant-clear', () => pressButton(page, 'Clear conversation'));
});

test('assistant without a reply', async ({ page }) => {
  const member = await createLibraryMember();
  await openApp(page, member);
  await pressButton(page, 'Open assistant');
  await openTab(page, 'Question');
  const abortRequests = await holdRequests(page, '/assistant');
  await sendMessage(page, QUESTION_FIELD, 'Why does the Moon change shape?');
  await captureScreen(page, 'assistant-typing');
  await abortRequests();
  await captureScreen(page, 'assistant-error');
  for (let count = 0; count < 50; count++) {
    await member.request('POST', '/assistant', { mode: 'record', text: 'We read a fable' });
  }
  await pressButton(page, 'Try again');
  await captureScreen(page, 'assistant-limit');
});

test('assistant history states', async ({ page }) => {
  await openApp(page, await createMember());
  await captureLoadStates(page, 'assistant-history', '/assistant/history', () =>
    pressButton(page, 'Open assistant'),
  );
});

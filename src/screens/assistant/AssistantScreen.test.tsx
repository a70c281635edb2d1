import { screen } from '@testing-library/react-native';
import { addCannedAssistant, CANNED_DRAFT } from '../../../dev/fakes/memory/assistant';
import { runAndSettle } from '../../../dev/testing/communityScreen';
import { buildChildFields } from '../../../dev/testing/fields';
import { createTestApp, pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';

const DAY_FIELD = 'Describe your day…';

async function renderFamily() {
  const app = await createTestApp();
  addCannedAssistant(app.api);
  app.api.syncServer.addEntity('children', buildChildFields({ name: 'Bento' }));
  app.api.syncServer.addEntity('children', buildChildFields({ name: 'Clara' }));
  renderApp(app);
  return app;
}

async function sendAccount(text = 'we measured the beans') {
  await pressControl('Open assistant');
  await typeText(DAY_FIELD, text);
  await pressControl('Send');
}

async function fillEditorWithDraft() {
  await pressControl('New record');
  await typeText('What happened', 'yesterday clara measured the beans');
  await pressControl('Draft with assistant');
  await pressControl('Send');
  await pressControl('Use this draft');
}

test('a draft fills the open editor, with the child that the text names, and saves nothing', async () => {
  const { api } = await renderFamily();

  await fillEditorWithDraft();

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(CANNED_DRAFT.title);
  expect(screen.getByRole('checkbox', { name: 'Clara' })).toBeChecked();
  expect(screen.getByRole('button', { name: /^Date: Yesterday/ })).toBeOnTheScreen();
  expect(api.findRequests('POST /sync')).toEqual([]);
});

test('Undo restores what the editor held before the draft', async () => {
  await renderFamily();
  await fillEditorWithDraft();

  await pressControl('Undo');

  expect(screen.getByLabelText('What happened')).toHaveDisplayValue(
    'yesterday clara measured the beans',
  );
});

test('a failure keeps the text, and Try again repeats the request with its id', async () => {
  const { api } = await renderFamily();
  api.failRoute('POST /assistant', 504, 'assistant_timeout');
  await sendAccount();
  await screen.findByText(/took too long/);
  expect(screen.getByLabelText(DAY_FIELD)).toHaveDisplayValue('we measured the beans');

  addCannedAssistant(api);
  await pressControl('Try again');

  expect(await screen.findByText(CANNED_DRAFT.title)).toBeOnTheScreen();
  const [first, second] = api.findRequests('POST /assistant');
  expect(second.body).toEqual(first.body);
  expect(screen.getByLabelText(DAY_FIELD)).toHaveDisplayValue('');
});

test('the limit shows "Daily limit reached" and keeps the text', async () => {
  const { api } = await renderFamily();
  api.failRoute('POST /assistant', 429, 'daily_limit_reached');

  await sendAccount();

  expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
  expect(screen.getByLabelText(DAY_FIELD)).toHaveDisplayValue('we measured the beans');
});

test('a message over 2,000 characters is not sent', async () => {
  const { api } = await renderFamily();

  await sendAccount('a'.repeat(2001));

  expect(screen.getByText('This is too long. Please shorten it.')).toBeOnTheScreen();
  expect(api.findRequests('POST /assistant')).toEqual([]);
});

test('clearing the conversation returns to the suggestions', async () => {
  const { api } = await renderFamily();
  await sendAccount();
  api.on('DELETE /assistant/history', () => addCannedAssistant(api) ?? null);

  await pressControl('Clear conversation');
  await pressControl('Clear');

  expect(await screen.findByText('How was the day?')).toBeOnTheScreen();
});

test('offline, the text stays and cannot be sent', async () => {
  const { services } = await renderFamily();
  await pressControl('Open assistant');
  await typeText(DAY_FIELD, 'we measured the beans');

  await runAndSettle(() => services.connectivity.setOnline(false));

  expect(screen.getByLabelText(DAY_FIELD)).toHaveDisplayValue('we measured the beans');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a draft whose text was edited before saving offers its record, not a second save', async () => {
  await renderFamily();
  await sendAccount('bento measured the beans');
  await pressControl('Edit and save');
  await typeText('What happened', 'The tallest is 9 cm.');

  await pressControl('Save record');

  expect(await screen.findByRole('button', { name: 'Open record' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createFamilyApp, deleteElsewhere } from '../../../dev/testing/family';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';

test('the list does not claim to be empty before the first pull', async () => {
  const app = await createFamilyApp();
  app.api.failRoute('GET /sync', 0, 'network');
  renderApp(app);

  await pressControl('More', 'tab');
  await pressControl('See all');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Who are you teaching?')).toBeNull();
});

test('the editor of a child who is deleted on another device says so', async () => {
  const app = await createFamilyApp();
  renderApp(app);
  await pressControl('More', 'tab');
  await pressControl(/Bento/);

  await deleteElsewhere(app, 'children', app.childId);

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});

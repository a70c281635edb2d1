import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildChildFields } from '../../dev/testing/fields';
import { createTestApp, pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

const MARKED_FIELDS_MESSAGE = 'Check the marked fields, then try again.';

beforeEach(async () => {
  const app = await createTestApp();
  app.api.syncServer.addEntity('children', buildChildFields());
  renderApp(app);
  await screen.findByText('Your year starts here');
  await pressControl('New record');
});

test('an error that no text field shows closes the keyboard and is announced', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await typeText('Title', 'The beans sprouted');
  await typeText('What happened', 'Measured all three cups.');

  await pressControl('Save record');

  expect(await screen.findByText(MARKED_FIELDS_MESSAGE)).toBeOnTheScreen();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('an error in a text field needs no announcement', async () => {
  await pressControl('Save record');

  await screen.findAllByText('Fill in this field.');
  expect(screen.queryByText(MARKED_FIELDS_MESSAGE)).toBeNull();
});

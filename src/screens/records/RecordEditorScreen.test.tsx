import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFamilyApp } from '../../../dev/testing/family';
import { buildRecordFields } from '../../../dev/testing/fields';
import {
  advanceTime,
  pressControl,
  pressElement,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';

async function fillNewRecord(title = 'The beans sprouted') {
  await pressControl('New record');
  await pressControl('Subject: Choose');
  await pressControl('Science', 'radio');
  await typeText('Title', title);
  await typeText('What happened', 'Measured all three cups.');
}

/** Ends the app with its storage as it is now, as the system does. */
async function killApp({ services }) {
  await advanceTime(10);
  const { items } = services.keyValueStorage;
  const storedItems = new Map(items);
  await screen.unmountAsync();
  await advanceTime(10);
  items.clear();
  storedItems.forEach((value, key) => items.set(key, value));
}

test('an empty form names each missing field', async () => {
  renderApp(await createFamilyApp());
  await pressControl('New record');

  await pressControl('Save record');

  expect(await screen.findByText('Choose a subject.')).toBeOnTheScreen();
  expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
});

test('a title over the limit is refused and stays as typed', async () => {
  renderApp(await createFamilyApp());
  await fillNewRecord('x'.repeat(121));

  await pressControl('Save record');

  expect(await screen.findByText('This is too long. Please shorten it.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(121));
});

test('tapping Save twice saves one record', async () => {
  renderApp(await createFamilyApp());
  await fillNewRecord();
  const saveButton = screen.getByRole('button', { name: 'Save record' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findAllByTestId('record-card')).toHaveLength(1);
});

test('a failed write shows an error and keeps the text', async () => {
  const app = await createFamilyApp();
  renderApp(app);
  await fillNewRecord();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  app.services.keyValueStorage.failsWrites = true;

  await pressControl('Save record');

  expect(await screen.findByText(/Your phone could not store this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('The beans sprouted');
  expect(app.api.findRequests('POST /sync')).toEqual([]);
  app.services.keyValueStorage.failsWrites = false;
  consoleError.mockRestore();
});

test('a draft and its photo are restored after the app is killed with the camera open', async () => {
  const app = await createFamilyApp();
  const { photoPicker } = app.services;
  const photo = await photoPicker.pickPhoto('camera');
  photoPicker.pickPhoto = () => new Promise(() => {});
  photoPicker.recoverInterruptedPick = async () => photo;
  renderApp(app);
  await fillNewRecord();
  await pressControl('Take a photo');

  await killApp(app);
  renderApp(app);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('The beans sprouted');
  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('a discarded draft is not restored', async () => {
  const app = await createFamilyApp();
  renderApp(app);
  await fillNewRecord();
  await pressControl('Close');
  await pressControl('Discard');
  await screen.findByText('Your year starts here');

  await killApp(app);
  renderApp(app);

  expect(await screen.findByText('Your year starts here')).toBeOnTheScreen();
});

test('Save waits for a photo that is still being prepared', async () => {
  const app = await createFamilyApp();
  app.services.photoPicker.pickPhoto = () => new Promise(() => {});
  renderApp(app);
  await fillNewRecord();

  await pressControl('Take a photo');

  expect(screen.getByRole('button', { name: 'Save record' })).toBeDisabled();
});

test('a denied camera offers the gallery', async () => {
  const app = await createFamilyApp();
  const { photoPicker } = app.services;
  const photo = await photoPicker.pickPhoto('gallery');
  photoPicker.pickPhoto = async (source) => (source === 'camera' ? { status: 'denied' } : photo);
  renderApp(app);
  await pressControl('New record');

  await pressControl('Take a photo');
  await screen.findByText('The camera is off for Candeia');
  await pressElement(screen.getAllByRole('button', { name: 'Choose a photo' }).at(-1));

  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const app = await createFamilyApp();
  app.api.syncServer.addEntity('records', buildRecordFields(app.childId));
  renderApp(app);
  await pressControl(/The beans sprouted/);
  await pressControl('Edit record');

  await typeText('Title', 'Taller beans');
  await pressControl('Save record');

  await waitFor(() => expect(app.api.findRequests('POST /sync')).toHaveLength(1));
  expect(app.api.findRequests('POST /sync')[0].body.mutations[0].fields).toEqual({
    title: 'Taller beans',
  });
});

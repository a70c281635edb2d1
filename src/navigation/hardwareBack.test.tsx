/** Android's Back button. Jest runs this file as Android only. */
import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { buildChildFields } from '../../dev/testing/fields';
import { createTestApp, pressControl, renderApp, typeText } from '../../dev/testing/renderApp';

/** An open modal takes the press, as on a phone. */
function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'exitApp').mockReset();
  const app = await createTestApp();
  app.api.syncServer.addEntity('children', buildChildFields());
  renderApp(app);
  await screen.findByText('Your year starts here');
});

test('Back on the first tab leaves the app', async () => {
  await pressHardwareBack();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test('Back on another tab returns to the first', async () => {
  await pressControl('More', 'tab');

  await pressHardwareBack();

  expect(screen.getByRole('tab', { name: 'Record' })).toBeSelected();
});

test('Back closes an untouched editor', async () => {
  await pressControl('New record');

  await pressHardwareBack();

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('Back asks before it discards typed text', async () => {
  await pressControl('New record');
  await typeText('Title', 'Half written');

  await pressHardwareBack();

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('Back on that question keeps the text', async () => {
  await pressControl('New record');
  await typeText('Title', 'Half written');
  await pressHardwareBack();

  await pressHardwareBack();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half written');
});

test('Back closes a sheet and leaves its screen open', async () => {
  await pressControl('New record');
  await pressControl('Subject: Choose');

  await pressHardwareBack();

  expect(screen.queryByRole('radio', { name: 'Science' })).toBeNull();
  expect(screen.getByLabelText('Title')).toBeVisible();
});

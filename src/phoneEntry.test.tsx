/** The production entry with its native adapters. Jest runs this file as iOS and as Android. */
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { Appearance, Platform } from 'react-native';
import { FakeApi } from '../dev/fakes/memory/api';
import { buildTokens, FIXED_USERS } from '../dev/fakes/memory/users';
import { loadSqliteEngine } from '../dev/testing/expoSqlite';
import { buildChildFields } from '../dev/testing/fields';
import { pressControl, typeText } from '../dev/testing/renderApp';
import { tokenStorage } from './services/native/tokenStorage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => jest.requireActual('../dev/testing/expoSqlite'));
jest.mock('expo-secure-store', () => jest.requireActual('../dev/testing/expoSecureStore'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../dev/testing/expoImageManipulator'),
);
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///cache/a.jpg' }] }),
  getPendingResultAsync: async () => null,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('socket.io-client', () => {
  const socket = new Proxy({}, { get: () => () => socket });
  return { io: () => socket };
});

const api = new FakeApi(FIXED_USERS.active);

async function chooseSubject(subject) {
  const selectValue = () =>
    act(async () => screen.UNSAFE_getByType(Picker).props.onValueChange(subject));
  if (Platform.OS === 'ios') {
    await pressControl('Subject: Choose');
    await selectValue();
    await pressControl('Done');
  } else {
    const openDialog = jest.spyOn(screen.UNSAFE_getByType(Picker).instance, 'focus');
    openDialog.mockImplementation();
    await pressControl('Subject: Choose');
    expect(openDialog).toHaveBeenCalledTimes(1);
    await selectValue();
  }
}

async function chooseDate(date) {
  await pressControl('Date: Today');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await pressControl('Done');
  } else {
    const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  }
}

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  axios.defaults.adapter = api.adapter;
  api.syncServer.addEntity('children', buildChildFields());
  await loadSqliteEngine();
  await tokenStorage.save(buildTokens(api.account));
  jest.requireActual('../index');
});

beforeEach(async () => {
  const [Root] = registerRootComponent.mock.lastCall;
  await renderAsync(<Root />);
});

test('a record with a camera photo is saved and synced', async () => {
  await screen.findByText('Your year starts here');
  await pressControl('New record');
  await chooseSubject('science');
  await chooseDate(new Date(2027, 2, 8, 23, 30));
  await typeText('Title', 'The beans sprouted');
  await typeText('What happened', 'Measured all three cups.');
  await pressControl('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo' });

  await pressControl('Save record');

  await waitFor(() =>
    expect(api.syncServer.listEntities('records')).toMatchObject([
      { subject: 'science', date: '2027-03-08', photoPath: 'uploaded.jpg' },
    ]),
  );
});

test('the chosen theme also applies to what the system draws', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await pressControl('More', 'tab');
  await pressControl(/Settings/);
  await pressControl(/Theme/);

  await pressControl('Dark', 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileViewer } from './fileViewer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.contentUri = uri.replace('file://', 'content://provider');
  },
}));

const FILE = { uri: 'file:///a.pdf', title: 'Chart', mediaType: 'application/pdf' };

afterEach(() => jest.resetAllMocks());

test('on iOS a file goes to the system sheet with its media type and title', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await fileViewer.openFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    dialogTitle: 'Chart',
    mimeType: 'application/pdf',
  });
});

test('on Android a viewer gets read access to the file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await fileViewer.openFile(FILE);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://provider/a.pdf',
    type: 'application/pdf',
    flags: 1,
  });
  expect(shareAsync).not.toHaveBeenCalled();
});

test('on Android a file that no app can show goes to the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(console, 'warn').mockImplementation();
  startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await fileViewer.openFile(FILE);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

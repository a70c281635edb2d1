import { shareAsync } from 'expo-sharing';
import { fileViewer } from './fileViewer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file goes to the system sheet with its media type and title', async () => {
  await fileViewer.openFile({ uri: 'file:///a.pdf', title: 'Chart', mediaType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    dialogTitle: 'Chart',
    mimeType: 'application/pdf',
  });
});

import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { unreleasedObjects } from '../../../dev/testing/expoImageManipulator';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../dev/testing/expoImageManipulator'),
);

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/a.heic', width: 0, height: 0 }] };

test('a photo is resized to 1600 pixels, as a JPEG at 0.8', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  const { jpegBytes } = await photoPicker.pickPhoto('gallery');

  expect(JSON.parse(Buffer.from(jpegBytes))).toEqual({
    width: 1200,
    height: 1600,
    format: 'jpeg',
    compress: 0.8,
  });
});

test('resizing leaves no bitmap in memory', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  await photoPicker.pickPhoto('gallery');

  expect(unreleasedObjects.size).toBe(0);
});

test("the picker's full-size copy is deleted", async () => {
  const pickerCopy = new File(PICKED.assets[0].uri);
  pickerCopy.create({ intermediates: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  await photoPicker.pickPhoto('gallery');

  expect(pickerCopy.exists).toBe(false);
});

test('a denied camera is reported, and not opened', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('closing the picker cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
});

test("Android's pending result is recovered", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED);

  expect((await photoPicker.recoverInterruptedPick()).status).toBe('picked');
});
